import { dayShift, type Instant, isPlaying, type Listing } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/badge";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useViewerZone } from "@/lib/current-user";
import { useNow } from "@/lib/use-now";

import { currentSession, shortDate, weekdayAndTime } from "./session-facts";

type Props = {
  listing: Listing;
  /** One of its sessions. The next one by default. */
  start?: Instant;
};

/** A session in the viewer's zone, tagged when that is another day than the GM's. */
export function SessionTime({ listing, start }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const zone = useViewerZone();
  const now = useNow();
  const session = start ?? currentSession(listing, now);
  if (session === null) return <Text color="secondary">{t("time.over")}</Text>;

  const shift = dayShift(session, listing.gmTimezone, zone);
  return (
    <Row wrap rowGap="xxs" style={{ flexShrink: 1 }}>
      <Text variant="bodyStrong">{weekdayAndTime(session, zone)}</Text>
      {shift !== 0 && (
        <Text variant="smallStrong" color="warning">
          {t(shift > 0 ? "time.later" : "time.earlier", { count: Math.abs(shift) })}
        </Text>
      )}
      <Text variant="small" color="secondary">
        {shortDate(session, zone, now)}
      </Text>
      {isPlaying(session, listing.durationMin, now) && (
        <Badge label={t("time.playing")} tone="success" />
      )}
    </Row>
  );
}
