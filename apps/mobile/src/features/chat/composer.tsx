import { type Conversation, isBlank, limits, messageInput, textLength } from "@tabletop/domain";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { controlStyles, useAnnouncement } from "@/components/field";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { colors, sizes, spacing, typography } from "@/constants/theme";

import { useChat } from "./chat-provider";
import { setDraft } from "./drafts";
import { useBrowserInput } from "./use-browser-input";
import { useSend } from "./use-send";

const MAX_LINES = 5;
/** With large text, five lines and a keyboard would leave a small phone no room. */
const MAX_SHARE_OF_WINDOW = 0.25;
const COUNTER_FROM = limits.message.max * 0.9;
const { lineHeight } = typography.body;
const PADDING = (sizes.target - lineHeight) / 2;

/** Owns the draft, so that typing renders nothing else. */
export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const { id, pinned } = conversation;
  const { drafts } = useChat();
  const text = useStore(drafts.store, (all) => all[id] ?? "");
  const send = useSend(id);
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const { fontScale, height } = useWindowDimensions();

  const checked = messageInput.shape.body.safeParse(text);
  const problem = isBlank(text) ? undefined : checked.error?.issues[0]?.message;
  const length = textLength(text.trim());
  useAnnouncement(problem);

  function submit(): void {
    // Read afresh: a second tap in the same frame finds it empty.
    const body = messageInput.shape.body.safeParse(drafts.store.getState()[id]).data;
    if (!body) return;
    send(body);
    setDraft(drafts, id, "");
    input.current?.focus();
  }

  const browserProps = useBrowserInput(input, text, submit);
  const maxHeight = Math.min(
    MAX_LINES * lineHeight * fontScale + 2 * PADDING,
    height * MAX_SHARE_OF_WINDOW,
  );

  return (
    <Column gap="xs" style={styles.composer}>
      {(problem || length >= COUNTER_FROM) && (
        <Row style={styles.note}>
          <Text role="alert" variant="small" color="danger" style={styles.problem}>
            {problem}
          </Text>
          <Text variant="caption" color={problem ? "danger" : "secondary"}>
            {t("common:field.counter", { length, limit: limits.message.max })}
          </Text>
        </Row>
      )}
      <Row gap="xs" align="flex-end">
        <Column
          grow
          style={[
            controlStyles.box,
            styles.box,
            focused && !problem && controlStyles.focused,
            !!problem && controlStyles.invalid,
          ]}
        >
          <TextInput
            ref={input}
            multiline
            aria-label={t("composer.label")}
            aria-invalid={!!problem}
            placeholder={t(pinned ? "composer.botPlaceholder" : "composer.placeholder")}
            placeholderTextColor={colors.secondary}
            cursorColor={colors.accent}
            keyboardAppearance="dark"
            value={text}
            onChangeText={(typed) => setDraft(drafts, id, typed)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, { maxHeight }]}
            {...browserProps}
          />
        </Column>
        <IconButton
          icon="paperPlaneRight"
          weight="fill"
          label={t("composer.send")}
          color={checked.success ? "accent" : "secondary"}
          disabled={!checked.success}
          onPress={submit}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  note: { paddingRight: spacing.sm },
  problem: { flex: 1 },
  box: { minHeight: sizes.target, backgroundColor: colors.raised },
  input: {
    ...typography.input,
    lineHeight,
    paddingHorizontal: spacing.md,
    // iOS ignores `paddingVertical` in a field of several lines.
    paddingTop: PADDING,
    paddingBottom: PADDING,
    color: colors.text,
    // The box's border shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
