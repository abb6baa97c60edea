import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  Modal,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, motion, radii, sizes, spacing } from "@/constants/theme";
import { useReducedMotion } from "@/lib/use-reduced-motion";

import { IconButton } from "./icon-button";
import { KeyboardAvoider } from "./keyboard";
import { Column, Row } from "./stack";
import { Text } from "./text";

const DISMISS_DISTANCE = 120;
const DISMISS_POINTS_PER_MS = 0.5;
const ENTRY_OFFSET = 160;

export type SheetContent = {
  title: string;
  children?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
};

type Props = SheetContent & { visible: boolean; onClose: () => void };

/**
 * Children unmount when it closes, so keep typed text in the parent.
 * Change its content rather than opening a second one: on iOS, two that close together can leave one stuck.
 */
export function Sheet({ visible, ...panel }: Props): ReactNode {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <View style={styles.backdrop} />
      <KeyboardAvoider>
        <Panel {...panel} />
      </KeyboardAvoider>
    </Modal>
  );
}

function Panel({ title, onClose, children, footer }: Omit<Props, "visible">): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(reducedMotion ? 0 : ENTRY_OFFSET));
  useEffect(() => settle(offset), [offset]);

  const drag = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy, vy }) => {
      if (dy > DISMISS_DISTANCE || vy > DISMISS_POINTS_PER_MS) onClose();
      settle(offset);
    },
    onPanResponderTerminate: () => settle(offset),
  });

  return (
    <View style={[styles.stage, { paddingTop: insets.top + spacing.xl }]}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <View {...drag.panHandlers}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              selectable={false}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="x" label={t("close")} color="secondary" onPress={onClose} />
          </Row>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </Animated.View>
    </View>
  );
}

function settle(offset: Animated.Value): void {
  Animated.spring(offset, {
    ...motion.spring,
    toValue: 0,
    overshootClamping: true,
    useNativeDriver: Platform.OS !== "web",
  }).start();
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.content,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.raised,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
