import { router, usePathname } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/components/field";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useIsToastShown } from "@/components/toast";
import { Touchable } from "@/components/touchable";
import { colors, radii, shadow, sizes, spacing } from "@/constants/theme";
import { useSocketEvent } from "@/lib/socket";

import type { PushGateway, PushNotification } from "./push-gateway";

const SHOWN_MS = 6000;

/** Shows the gateway's latest notification for a moment, over any screen but its own conversation. */
export function NotificationBanner({ gateway }: { gateway: PushGateway }): ReactNode {
  const { t } = useTranslation("notifications");
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const [latest, setLatest] = useState<PushNotification | null>(null);
  const isBeingRead = pathname === `/chat/${latest?.conversationId}`;
  // A toast takes the same place, so the banner waits its turn.
  const isWaiting = useIsToastShown();
  const shown = isBeingRead || isWaiting ? null : latest;
  if (latest && isBeingRead) setLatest(null);

  useEffect(() => {
    void gateway.register();
    return gateway.onReceive(setLatest);
  }, [gateway]);

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => setLatest(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  useSocketEvent("message:hidden", ({ conversationId }) => {
    if (conversationId === latest?.conversationId) setLatest(null);
  });
  useAnnouncement(shown ? t("announcement", shown) : undefined);

  if (!shown) return null;
  return (
    // Below the header, whose buttons must stay within reach.
    <View style={[styles.stage, { top: insets.top + sizes.header + spacing.sm }]}>
      <Row role="status" aria-live="polite" gap="xxs" style={styles.banner}>
        <Touchable
          onPress={() => router.push(`/chat/${shown.conversationId}`)}
          style={styles.message}
        >
          <Icon name="chatCircle" size="lg" color="accent" weight="fill" />
          <Column gap="xxs" grow>
            <Text variant="smallStrong" numberOfLines={1}>
              {shown.title}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={2}>
              {shown.body}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="x"
          label={t("dismiss")}
          color="secondary"
          onPress={() => setLatest(null)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  banner: {
    width: "100%",
    maxWidth: sizes.narrowContent,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
    boxShadow: shadow,
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
});
