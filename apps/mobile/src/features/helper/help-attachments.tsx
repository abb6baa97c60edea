import { type Help, type HelpButton, helpTopicLabel } from "@tabletop/domain";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { SelectableChip } from "@/components/chip";
import { Column, Row } from "@/components/stack";
import { sizes, spacing } from "@/constants/theme";
import { ResendButton } from "@/features/auth/resend-button";

import { FreshListingCard } from "./fresh-listing-card";

type Props = { help: Help; onAsk: (question: string) => void };

/** What the bot offers under its words: games, buttons and further topics. */
export function HelpAttachments({ help, onAsk }: Props): ReactNode {
  const { t } = useTranslation("helper");
  const { topic, listings, buttons, choices } = help;
  return (
    <Column gap="sm" style={styles.attachments}>
      {listings.map((listing) => (
        <FreshListingCard key={listing.id} listing={listing} />
      ))}
      {buttons.length > 0 && (
        <Row wrap style={styles.indented}>
          {buttons.map((button, index) => (
            <ActionButton key={index} button={button} onAsk={onAsk} />
          ))}
        </Row>
      )}
      {choices.length > 0 && (
        <Row
          wrap
          role="group"
          aria-label={t(topic === "menu" ? "topics" : "related")}
          // A chip's touch target already spaces the lines.
          rowGap="none"
          style={styles.indented}
        >
          {choices.map(helpTopicLabel).map((label) => (
            <SelectableChip
              key={label}
              role="button"
              label={label}
              selected={false}
              onPress={() => onAsk(label)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

type ButtonProps = Pick<Props, "onAsk"> & { button: HelpButton };

function ActionButton({ button, onAsk }: ButtonProps): ReactNode {
  if (button.kind === "resend-verification") {
    return (
      <Column style={styles.wholeLine}>
        <ResendButton />
      </Column>
    );
  }
  return (
    <Button
      variant="secondary"
      label={button.label}
      icon={button.kind === "ask" ? "magnifyingGlass" : undefined}
      onPress={() =>
        button.kind === "ask" ? onAsk(button.text) : router.push(button.path as Href)
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  attachments: { maxWidth: sizes.narrowContent + sizes.avatar.xs + spacing.sm },
  // Under the bubble, clear of the bot's picture. Cards need the whole width.
  indented: { marginLeft: sizes.avatar.xs + spacing.sm },
  wholeLine: { width: "100%" },
  button: { maxWidth: "100%" },
});
