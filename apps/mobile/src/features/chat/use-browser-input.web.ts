import { type RefObject, useLayoutEffect } from "react";
import type { TextInput, TextInputProps } from "react-native";

/** The key that confirms a word in an input method. Safari reports it only this way. */
const COMPOSING_KEY_CODE = 229;

function fitToText(area: HTMLElement): void {
  const box = area.parentElement ?? area;
  // Holding the box open while measuring keeps the list above it from scrolling.
  box.style.minHeight = `${box.offsetHeight}px`;
  area.style.height = "auto";
  area.style.height = `${area.scrollHeight}px`;
  box.style.minHeight = "";
}

/** Makes the field grow with its text, and Enter send. Shift+Enter starts a new line. */
export function useBrowserInput(
  input: RefObject<TextInput | null>,
  text: string,
  submit: () => void,
): TextInputProps {
  useLayoutEffect(() => fitToText(input.current as unknown as HTMLElement), [input, text]);
  return {
    numberOfLines: 1,
    enterKeyHint: "send",
    onKeyPress(event) {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
      if (key !== "Enter" || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
      event.preventDefault();
      submit();
    },
  };
}
