import type { Listing } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, spacing } from "@/constants/theme";

import { SystemAndState, ToneChips } from "./listing-badges";
import { sessionLength } from "./session-length";
import { SessionTime } from "./session-time";

type Props = {
  listing: Listing;
  /** Leaves out the description and tones, for someone who knows the game. */
  brief?: boolean;
  /** The card's own controls, below the part that opens the listing. */
  children: ReactNode;
};

export function ListingSummary({ listing, brief = false, children }: Props): ReactNode {
  const { t } = useTranslation("listings");
  return (
    <Card flush role="article" aria-label={listing.title}>
      <Touchable
        role="link"
        onPress={() => router.push(`/listings/${listing.id}`)}
        style={styles.body}
      >
        <SystemAndState listing={listing} />
        <Column gap="xxs">
          <Text variant="heading" numberOfLines={2}>
            {listing.title}
          </Text>
          {!brief && listing.description ? (
            <Text variant="small" color="secondary" numberOfLines={2}>
              {listing.description.replace(/\s+/g, " ")}
            </Text>
          ) : null}
        </Column>
        <Column gap="xs">
          <Row>
            <Icon name="calendarBlank" size="sm" />
            <SessionTime listing={listing} />
          </Row>
          <Row>
            <Icon name="monitor" size="sm" />
            <Text variant="small" color="secondary" numberOfLines={2} style={styles.facts}>
              {t("card.facts", {
                platform: listing.platform,
                recurrence: t(`recurrence.${listing.recurrence}`),
                length: sessionLength(listing.durationMin),
              })}
            </Text>
          </Row>
        </Column>
        {!brief && <ToneChips listing={listing} />}
      </Touchable>
      <Column gap="sm" style={styles.controls}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  facts: { flex: 1 },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
