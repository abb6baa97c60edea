import { createContext, type PropsWithChildren, type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { type ColorName, colors, spacing } from "@/constants/theme";

const OpenOptions = createContext<(() => void) | undefined>(undefined);

type Props = PropsWithChildren<{ name: string; onOpen?: () => void }>;

/** Opens a message's options on a long press, or from a button that a tap, mouse or keyboard reveals. */
export function MessageOptions({ name, onOpen, children }: Props): ReactNode {
  const { t } = useTranslation("chat");
  const [revealed, setRevealed] = useState(false);
  const [tapped, setTapped] = useState(false);
  if (!onOpen) return children;

  return (
    <View
      onPointerEnter={() => setRevealed(true)}
      onPointerLeave={() => setRevealed(false)}
      style={revealed && styles.lit}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => setTapped(!tapped)}
        onLongPress={onOpen}
        style={({ pressed }) => [styles.area, pressed && styles.lit]}
      >
        <OpenOptions value={onOpen}>{children}</OpenOptions>
      </Pressable>
      <Touchable
        aria-label={t("message.options", { name })}
        // A phone's screen reader finds the same action on the text.
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        onPress={onOpen}
        onFocus={() => setRevealed(true)}
        onBlur={() => setRevealed(false)}
        style={[styles.button, !revealed && !tapped && styles.unseen]}
      >
        <Icon name="dotsThree" weight="bold" />
      </Touchable>
    </View>
  );
}

type BodyProps = { name: string; body: string; color: ColorName };

/** Always plain text. A phone's screen reader hears who wrote it, and is offered its options. */
export function MessageBody({ name, body, color }: BodyProps): ReactNode {
  const { t } = useTranslation("chat");
  const onOpen = use(OpenOptions);
  return (
    <Text
      color={color}
      accessibilityHint={name}
      accessibilityActions={onOpen && [{ name: "options", label: t("message.options", { name }) }]}
      onAccessibilityAction={onOpen}
      style={styles.body}
    >
      {body}
    </Text>
  );
}

const styles = StyleSheet.create({
  area: { cursor: "auto" },
  lit: { backgroundColor: colors.card },
  button: {
    position: "absolute",
    right: 0,
    // Taller than a one-line row. It sticks out upwards, where no later row is drawn over it.
    bottom: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.xxs,
  },
  unseen: { opacity: 0, pointerEvents: "none" },
  body: { maxWidth: "100%" },
});
