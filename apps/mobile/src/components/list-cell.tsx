// A phone's screen reader goes by position on the screen; see the web twin.
export { View as ListCell } from "react-native";
