import type { ListingDetail } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { ScrollScreen } from "@/components/screen";
import { SectionHeading } from "@/components/section-heading";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { ReportSheet } from "@/features/moderation/report-sheet";
import { useCurrentUser } from "@/lib/current-user";

import { SystemAndState, ToneChips } from "./listing-badges";
import { ListingFooter } from "./listing-footer";
import { ListingGate } from "./listing-gate";
import { CloseAndDelete } from "./owner-actions";
import { PersonLink } from "./person-link";
import { PartyChatButton } from "./player-actions";
import { sessionLength } from "./session-length";
import { UpcomingSessions } from "./upcoming-sessions";

export function ListingScreen(): ReactNode {
  const { t } = useTranslation("listings");
  return (
    <ListingGate title={t("detail.title")}>{(listing) => <Detail listing={listing} />}</ListingGate>
  );
}

function Detail({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation("listings");
  const own = listing.gmId === useCurrentUser().id;
  const [reporting, setReporting] = useState(false);

  return (
    <ScrollScreen
      title={t("detail.title")}
      actions={
        !own && (
          <IconButton
            icon="flag"
            color="secondary"
            label={t("detail.report")}
            onPress={() => setReporting(true)}
          />
        )
      }
      footer={<ListingFooter listing={listing} />}
    >
      {listing.status === "hidden" && (
        <Banner
          tone="danger"
          icon="eyeSlash"
          title={t("detail.hiddenTitle")}
          message={t("detail.hiddenMessage")}
        />
      )}
      <Column gap="sm">
        <SystemAndState listing={listing} />
        <Text role="heading" aria-level={2} variant="title">
          {listing.title}
        </Text>
        <ToneChips listing={listing} />
      </Column>

      <Card>
        <Row>
          <PersonLink user={listing.gm} note={t("card.gm")} caret />
        </Row>
        <Fact icon="monitor" text={listing.platform} />
        <Fact
          icon="clock"
          text={t("detail.schedule", {
            recurrence: t(`recurrence.${listing.recurrence}`),
            length: sessionLength(listing.durationMin),
          })}
        />
        <Fact
          icon="users"
          text={t("detail.seats", { filled: listing.seatsFilled, count: listing.seatsTotal })}
        />
      </Card>

      {own && (
        <Column gap="sm">
          <PartyChatButton conversationId={listing.conversationId} variant="secondary" />
          <CloseAndDelete listing={listing} />
        </Column>
      )}

      <UpcomingSessions listing={listing} />

      {listing.description ? (
        <Column gap="sm">
          <SectionHeading title={t("detail.about")} />
          <Text selectable>{listing.description}</Text>
        </Column>
      ) : null}

      <ReportSheet
        target={reporting ? { type: "listing", id: listing.id } : null}
        onClose={() => setReporting(false)}
      />
    </ScrollScreen>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="md">
      <Icon name={icon} />
      <Column grow>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
