import { type ListingDetail, sessionEnd, zoneLabel } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { SectionHeading } from "@/components/section-heading";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useViewerZone } from "@/lib/current-user";
import { useNow } from "@/lib/use-now";

import { weekdayAndTime } from "./session-facts";
import { SessionTime } from "./session-time";

const SHOWN_AT_FIRST = 3;

export function UpcomingSessions({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation("listings");
  const { gmTimezone, durationMin } = listing;
  const zone = useViewerZone();
  const now = useNow();
  const [all, setAll] = useState(false);
  const sessions = listing.upcomingSessions.filter((start) => sessionEnd(start, durationMin) > now);

  return (
    <Column gap="sm">
      <Row>
        <Column gap="xxs" grow>
          <SectionHeading title={t("detail.sessions")} />
          <Text variant="small" color="secondary">
            {sessions.length > 0
              ? t("detail.sessionsZone", { zone: zoneLabel(zone) })
              : t("time.over")}
          </Text>
        </Column>
        {sessions.length > SHOWN_AT_FIRST && (
          <Button
            variant="ghost"
            label={t(all ? "detail.fewerSessions" : "detail.moreSessions", {
              count: sessions.length,
            })}
            onPress={() => setAll(!all)}
          />
        )}
      </Row>
      {sessions.length > 0 && (
        <Card role="list" aria-label={t("detail.sessions")}>
          {sessions.slice(0, all ? undefined : SHOWN_AT_FIRST).map((start) => (
            <Column key={start} role="listitem" gap="xxs">
              <SessionTime listing={listing} start={start} />
              <Text variant="small" color="secondary">
                {t("time.forGm", {
                  time: weekdayAndTime(start, gmTimezone),
                  zone: zoneLabel(gmTimezone),
                })}
              </Text>
            </Column>
          ))}
        </Card>
      )}
    </Column>
  );
}
