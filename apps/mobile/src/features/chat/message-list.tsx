import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type Conversation, dayStart, type Message } from "@tabletop/domain";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";

import { ListCell } from "@/components/list-cell";
import { spacing } from "@/constants/theme";
import { isOnline } from "@/lib/connectivity";
import { useCurrentUser, useViewerZone } from "@/lib/current-user";
import { useNow } from "@/lib/use-now";

import { useChat } from "./chat-provider";
import { incoming, type Line, lineKey } from "./lines";
import { LatestPill, ListTop, NothingSaid } from "./list-edges";
import { MessageRow } from "./message-row";
import { MessageSheet } from "./message-sheet";
import { useFollowLatest } from "./use-follow-latest";
import { useIsWatched } from "./use-mark-read";

/** Older messages are asked for this many screens before the top. */
const PRELOAD_SCREENS = 2;

type Props = { conversation: Conversation; lines: Line[]; above?: Line };

export function MessageList({ conversation, lines, above }: Props): ReactNode {
  const { t } = useTranslation("chat");
  const { id, kind, gmId, members } = conversation;
  const me = useCurrentUser();
  const history = useChat().history(id);
  const today = dayStart(useNow(), useViewerZone());
  const list = useRef<FlashListRef<Line>>(null);
  const { isFollowing, jumpToLatest, listKey, listProps } = useFollowLatest(list, lines, me.id);
  const [chosen, setChosen] = useState<Message | null>(null);
  const [showsOptions, setShowsOptions] = useState(false);
  const openOptions = useCallback((message: Message) => {
    setChosen(message);
    setShowsOptions(true);
  }, []);
  const [onOpening] = useState(conversation);

  const received = incoming(lines, me.id);
  const latest = received.at(-1);
  const firstUnread = received.find(
    ({ seq }) => seq > onOpening.lastReadSeq && seq <= onOpening.lastSeq,
  );
  const [seenSeq, setSeenSeq] = useState(0);
  if (isFollowing && latest && latest.seq > seenSeq) setSeenSeq(latest.seq);
  useArrivalAnnouncement(latest, onOpening.lastSeq);

  if (lines.length === 0 && !above) return <NothingSaid conversation={conversation} />;
  return (
    <View
      role="log"
      aria-label={t("list.label")}
      // Rows that scroll into view are not news. Phones get an announcement instead.
      aria-live={Platform.OS === "web" && isFollowing ? "polite" : "off"}
      style={styles.fill}
    >
      <FlashList
        key={listKey}
        ref={list}
        {...listProps}
        data={lines}
        keyExtractor={lineKey}
        CellRendererComponent={ListCell}
        getItemType={(line) => ("help" in line ? "help" : "text")}
        renderItem={({ item, index }) => (
          <MessageRow
            line={item}
            previous={lines[index - 1] ?? above}
            isFirstUnread={item === firstUnread && firstUnread.seq > 1}
            today={today}
            kind={kind}
            gmId={gmId}
            members={members}
            onOptions={openOptions}
          />
        )}
        ListHeaderComponent={<ListTop history={history} />}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onScroll={(event) => {
          listProps.onScroll?.(event);
          const { contentOffset, layoutMeasurement } = event.nativeEvent;
          // `onStartReached` stays silent when the reader is still near the top after a page loads.
          if (isOnline() && contentOffset.y < PRELOAD_SCREENS * layoutMeasurement.height)
            history.loadOlder();
        }}
        keyboardShouldPersistTaps="handled"
        // In a browser, "on-drag" would drop the focus whenever a message arrives.
        keyboardDismissMode={Platform.select({ ios: "interactive", android: "on-drag" })}
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <LatestPill
          count={received.filter(({ seq }) => seq > seenSeq).length}
          onPress={jumpToLatest}
        />
      )}
      {chosen && received.some((message) => message.id === chosen.id) && (
        <MessageSheet
          key={chosen.id}
          message={chosen}
          visible={showsOptions}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </View>
  );
}

function useArrivalAnnouncement(latest: Message | undefined, seqOnOpening: number): void {
  const { t } = useTranslation("chat");
  const isWatched = useIsWatched();
  const announced = useRef(seqOnOpening);
  const announce = useEffectEvent(({ seq, sender, body }: Message) => {
    if (seq <= announced.current) return;
    announced.current = seq;
    if (isWatched)
      AccessibilityInfo.announceForAccessibility(t("said", { name: sender.displayName, body }));
  });
  useEffect(() => {
    if (latest) announce(latest);
  }, [latest]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: spacing.md },
});
