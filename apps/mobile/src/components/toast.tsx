import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { colors, radii, shadow, sizes, spacing, type Tone } from "@/constants/theme";

import { Banner } from "./banner";

const BASE_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

const useToast = create<{ message: string; tone: Tone } | null>(() => null);

/** A passing note that outlives a change of screen. It sits under any open sheet. */
export function showToast(message: string, tone: Tone = "success"): void {
  useToast.setState({ message, tone }, true);
}

export function useIsToastShown(): boolean {
  return useToast((toast) => toast !== null);
}

export function ToastHost(): ReactNode {
  const toast = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const hide = (): void => useToast.setState(null, true);
    const timer = setTimeout(hide, BASE_MS + toast.message.length * READING_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.stage, { top: insets.top + sizes.header + spacing.sm }]}>
      <View style={styles.toast}>
        <Banner {...toast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: sizes.narrowContent,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
});
