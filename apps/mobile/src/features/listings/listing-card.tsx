import { applyRefusal, type Listing } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/badge";
import { Row } from "@/components/stack";
import { useCurrentUser } from "@/lib/current-user";

import { ApplyButton } from "./apply-button";
import { ApplicationBadge } from "./listing-badges";
import { ListingSummary } from "./listing-summary";
import { PersonLink } from "./person-link";
import { useWithMyApplication } from "./use-my-applications";

/** Holds no state of its own, so a list can recycle it. */
export function ListingCard(props: { listing: Listing }): ReactNode {
  const { t } = useTranslation("listings");
  const listing = useWithMyApplication(props.listing);
  const refusal = applyRefusal(listing, useCurrentUser().id);
  const status = listing.myApplication?.status;

  return (
    <ListingSummary listing={listing}>
      <Row>
        <PersonLink user={listing.gm} note={t("card.gm")} />
        {refusal === "own_listing" && <Badge label={t("card.own")} />}
        {status && status !== "withdrawn" && <ApplicationBadge status={status} />}
        {refusal === null && <ApplyButton listing={listing} />}
      </Row>
    </ListingSummary>
  );
}
