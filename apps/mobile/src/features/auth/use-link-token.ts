import { useLocalSearchParams } from "expo-router";

/** The token of an e-mailed link, without the punctuation that copying a link can add. */
export function useLinkToken(): string {
  const { token = "" } = useLocalSearchParams();
  return /[\w-]+/.exec(String(token))?.[0] ?? "";
}
