import { type ApplicationStatus, type Listing, openSeats } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/badge";
import { Chip } from "@/components/chip";
import type { IconName } from "@/components/icon";
import { Row } from "@/components/stack";
import type { Tone } from "@/constants/theme";

const APPLICATION_LOOKS: Record<ApplicationStatus, { tone: Tone; icon?: IconName }> = {
  pending: { tone: "warning", icon: "clock" },
  accepted: { tone: "success", icon: "checkCircle" },
  declined: { tone: "neutral" },
  withdrawn: { tone: "neutral" },
};

export function ApplicationBadge({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation("listings");
  return <Badge label={t(`application.${status}`)} {...APPLICATION_LOOKS[status]} />;
}

type Props = { listing: Listing };

/** The open seats, or why there are none to apply for. */
export function StateBadge({ listing }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const { status } = listing;
  if (status === "hidden") return <Badge label={t("state.hidden")} tone="danger" icon="eyeSlash" />;
  if (listing.nextSessionAt === null) return <Badge label={t("state.ended")} />;
  if (status !== "open") return <Badge label={t(`state.${status}`)} />;
  return <Badge label={t("state.open", { count: openSeats(listing) })} tone="success" />;
}

export function SystemAndState({ listing }: Props): ReactNode {
  return (
    <Row wrap gap="xs" justify="space-between">
      <Badge label={listing.system} tone="accent" />
      <StateBadge listing={listing} />
    </Row>
  );
}

export function ToneChips({ listing }: Props): ReactNode {
  if (listing.tones.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {listing.tones.map((tone) => (
        <Chip key={tone} label={tone} />
      ))}
    </Row>
  );
}
