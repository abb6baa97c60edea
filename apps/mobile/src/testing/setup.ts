import "./hermes";
import "@/lib/intl-polyfills";
// Loaded before `renderRouter` starts its fake timers, which would otherwise wrap the wrong `Intl` and `Date`.
import "@tabletop/domain";
import "@shopify/flash-list/jestSetup";

process.env.EXPO_PUBLIC_SERVER_URL = "http://stand-in.test";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count) => new Uint8Array(require("node:crypto").randomBytes(count)),
  getRandomValues: (array) => require("node:crypto").webcrypto.getRandomValues(array),
}));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ timeZone: "Europe/Berlin" }]),
}));
// Android's date and time dialogs are native modules, which the package looks up on import.
for (const dialog of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
}
