import type { TextInputProps } from "react-native";

export const emailInput = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;

/** Return moves on to the next field and leaves the keyboard up. */
export function leadsTo(
  focusNext: () => void,
): Pick<TextInputProps, "enterKeyHint" | "blurOnSubmit" | "onSubmitEditing"> {
  return { enterKeyHint: "next", blurOnSubmit: false, onSubmitEditing: focusNext };
}
