import type { RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";

/** A phone's field grows by itself, and its Enter starts a new line; see the web twin. */
export function useBrowserInput(
  _input: RefObject<TextInput | null>,
  _text: string,
  _submit: () => void,
): TextInputProps {
  return {};
}
