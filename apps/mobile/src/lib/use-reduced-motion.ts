import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const useReducedMotion = create<boolean>(() => false);

function remember(reduced: boolean): void {
  useReducedMotion.setState(reduced);
}

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);
