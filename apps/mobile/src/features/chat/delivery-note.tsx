import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { spacing } from "@/constants/theme";
import { refreshSessionQuietly } from "@/lib/api";
import { useOnline } from "@/lib/connectivity";
import { getSocket } from "@/lib/socket";

import { useChat } from "./chat-provider";
import type { Unsent } from "./engine/outbox";

/** Under an unsent message: "retry" while it waits, or why it was refused. Nothing while on its way. */
export function DeliveryNote({ unsent }: { unsent: Unsent }): ReactNode {
  const { t } = useTranslation("chat");
  const { outbox } = useChat();
  const stalled = useStore(outbox.store, (state) => state.stalled);
  const online = useOnline();
  const warning = <Icon name="warningCircle" size="sm" color="danger" weight="fill" />;

  function retry(): void {
    // Either of these getting through marks the app online, which sends the queue.
    refreshSessionQuietly();
    getSocket()?.connect();
    outbox.flush();
  }

  if (unsent.refusal) {
    return (
      <Row gap="xs">
        {warning}
        <Text role="alert" variant="small" color="danger" style={styles.reason}>
          {unsent.refusal}
        </Text>
        <Button
          variant="ghost"
          label={t("message.discard")}
          onPress={() => outbox.remove(unsent.clientId)}
        />
      </Row>
    );
  }
  if (online && !stalled) return null;
  return (
    <Touchable onPress={retry} style={styles.retry}>
      {warning}
      <Text variant="smallStrong" color="danger">
        {t("message.retry")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  reason: { flexShrink: 1 },
  retry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
