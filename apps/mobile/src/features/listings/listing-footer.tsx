import { applyRefusal, isLive, type ListingDetail, wording } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNote } from "@/components/offline-note";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useCurrentUser } from "@/lib/current-user";

import { ApplyButton } from "./apply-button";
import { ApplicationBadge } from "./listing-badges";
import { ApplicationsButton, EditButton } from "./owner-actions";
import { PlayerActions } from "./player-actions";
import { useWithMyApplication } from "./use-my-applications";

/** The listing's main action, for whoever is looking. */
export function ListingFooter(props: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation("listings");
  const listing = useWithMyApplication(props.listing);
  const refusal = applyRefusal(listing, useCurrentUser().id);
  const mine = listing.myApplication;

  if (refusal === "own_listing") {
    return (
      <Row wrap>
        <EditButton listing={listing} />
        <ApplicationsButton listing={listing} />
      </Row>
    );
  }

  return (
    <>
      {mine && mine.status !== "withdrawn" && (
        <Row role="status">
          <ApplicationBadge status={mine.status} />
          <Column grow>
            <Text variant="small" color="secondary">
              {t(`detail.${mine.status}`)}
            </Text>
          </Column>
        </Row>
      )}
      {mine && isLive(mine) && (
        <PlayerActions id={mine.id} status={mine.status} conversationId={listing.conversationId} />
      )}
      {(refusal === "listing_full" || refusal === "listing_closed") && (
        <Text color="secondary" align="center">
          {wording("error", refusal)}
        </Text>
      )}
      {refusal === null && (
        <>
          <OfflineNote action="apply" />
          <ApplyButton listing={listing} />
        </>
      )}
    </>
  );
}
