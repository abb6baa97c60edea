// A browser resizes the page for its keyboard, so the web build needs none of the native libraries.
export { Fragment as InputRoot, Fragment as KeyboardAvoider } from "react";
export { ScrollView as KeyboardScrollView } from "react-native";
