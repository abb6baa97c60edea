import { Platform } from "react-native";

const origin = process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === "web" && location.origin);
if (!origin) throw new Error("Set EXPO_PUBLIC_SERVER_URL to the address of the server.");

const base = origin.replace(/\/+$/, "");

/** The full address of a path on the server, such as an image's. */
export function serverUrl(path = ""): string {
  return base + path;
}
