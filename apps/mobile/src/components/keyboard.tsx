import type { PropsWithChildren, ReactNode, Ref } from "react";
import { type ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardProvider,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";

export function InputRoot({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Scrolls the focused field, and the error under it, above the keyboard. */
export function KeyboardScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={spacing.xxxl}
      {...props}
    />
  );
}

/** Fills the window and shrinks above the keyboard. Its content pads for the home bar. */
export function KeyboardAvoider({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar, so that padding may slide under it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
