import type { Conversation, Message } from "@tabletop/domain";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/badge";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { colors, spacing } from "@/constants/theme";
import { HelpAttachments } from "@/features/helper/help-attachments";
import { useCurrentUser, useViewerZone } from "@/lib/current-user";

import { DeliveryNote } from "./delivery-note";
import { continuesRun, isStored, type Line, startsDay } from "./lines";
import { BubbleLayout, FlatLayout } from "./message-layouts";
import { MessageOptions } from "./message-options";
import { clockLabel, dayLabel } from "./time-labels";
import { useSend } from "./use-send";

type Props = Pick<Conversation, "kind" | "gmId" | "members"> & {
  line: Line;
  previous: Line | undefined;
  /** Any instant of the present day. */
  today: number;
  isFirstUnread: boolean;
  onOptions: (message: Message) => void;
};

export const MessageRow = memo(function MessageRow(props: Props): ReactNode {
  const { line, previous, today, isFirstUnread, kind, gmId, members, onOptions } = props;
  const zone = useViewerZone();
  const send = useSend(line.conversationId);
  const isMine = line.sender.id === useCurrentUser().id;
  // A member's name and picture are fresher than the copy that came with the message.
  const sender = members.find(({ id }) => id === line.sender.id) ?? line.sender;
  const message = isStored(line) ? line : undefined;
  const isNewDay = startsDay(line, previous, zone);
  const Layout = kind === "party" ? FlatLayout : BubbleLayout;
  const canReport = message && !isMine && sender.role !== "bot";

  return (
    <View>
      {(isNewDay || isFirstUnread) && (
        <Divider
          day={isNewDay ? dayLabel(line.createdAt, today, zone) : null}
          isUnread={isFirstUnread}
        />
      )}
      <MessageOptions
        name={sender.displayName}
        onOpen={canReport ? () => onOptions({ ...message, sender }) : undefined}
      >
        <Layout
          sender={sender}
          body={line.body}
          time={clockLabel(line.createdAt, zone)}
          isMine={isMine}
          isGm={sender.id === gmId}
          isPending={!message}
          startsRun={isNewDay || isFirstUnread || !!message?.help || !continuesRun(line, previous)}
          note={isStored(line) ? line.hidden && <HiddenNote /> : <DeliveryNote unsent={line} />}
          attachments={message?.help && <HelpAttachments help={message.help} onAsk={send} />}
        />
      </MessageOptions>
    </View>
  );
});

function Divider({ day, isUnread }: { day: string | null; isUnread: boolean }): ReactNode {
  const { t } = useTranslation("chat");
  const rule = <View style={[styles.rule, isUnread && styles.urgent]} />;
  return (
    <Row role="heading" aria-level={2} style={styles.divider}>
      {rule}
      {day && (
        <Text variant="caption" color="secondary">
          {day}
        </Text>
      )}
      {isUnread && (
        <Text variant="caption" color="danger">
          {t("list.unreadFrom")}
        </Text>
      )}
      {rule}
    </Row>
  );
}

function HiddenNote(): ReactNode {
  const { t } = useTranslation("chat");
  return (
    <Row style={styles.hidden}>
      <Badge tone="warning" icon="eyeSlash" label={t("message.hidden")} />
      <Text variant="caption" color="secondary" style={styles.hint}>
        {t("message.hiddenHint")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
  urgent: { backgroundColor: colors.dangerFill },
  hidden: { paddingVertical: spacing.xxs },
  hint: { flexShrink: 1 },
});
