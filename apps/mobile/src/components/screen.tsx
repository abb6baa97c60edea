import type { ReactNode, Ref } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "@/constants/theme";

import { KeyboardAvoider, KeyboardScrollView } from "./keyboard";
import { OfflineBanner } from "./offline-banner";
import { type HeaderProps, ScreenHeader } from "./screen-header";
import { Column } from "./stack";

type Props = Partial<HeaderProps> & {
  children: ReactNode;
  /** Actions that stay in view at the bottom. */
  footer?: ReactNode;
};

/** Safe areas, the header (given a title), the offline banner and the width cap. For lists. */
export function Screen({ title, children, footer, ...header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar.
  const paddingBottom = header.tab ? 0 : insets.bottom;
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      <OfflineBanner />
      <View style={styles.content}>
        {children}
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </View>
  );
}

/** A padded, scrolling screen that keeps the focused field above the keyboard. For details and forms. */
export function ScrollScreen({
  children,
  scrollRef,
  ...screen
}: Props & { scrollRef?: Ref<ScrollView> }): ReactNode {
  return (
    <Screen {...screen}>
      <KeyboardScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
      >
        {children}
      </KeyboardScrollView>
    </Screen>
  );
}

/** A screen whose last child, such as a composer, stays on top of the keyboard. */
export function KeyboardScreen(props: Props): ReactNode {
  return (
    <KeyboardAvoider>
      <Screen {...props} />
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flex: 1, width: "100%", maxWidth: sizes.content, alignSelf: "center" },
  scrolled: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
