import type { Conversation } from "@tabletop/domain";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/avatar";
import { Badge, RoleBadge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { QueryState } from "@/components/list-states";
import { SectionHeading } from "@/components/section-heading";
import { Sheet } from "@/components/sheet";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { SessionTime } from "@/features/listings/session-time";
import { useListing } from "@/features/listings/use-listing";
import { useCurrentUser } from "@/lib/current-user";
import { hasCode } from "@/lib/errors";

type Props = { party: Conversation; onClose: () => void };

export function PartySheet({ party, onClose }: Props): ReactNode {
  const { t } = useTranslation("chat");
  const me = useCurrentUser();

  function open(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet visible title={party.title} onClose={onClose}>
      {party.listingId && <NextSession listingId={party.listingId} onOpen={open} />}
      <SectionHeading title={t("party.members")} />
      <Card flush>
        {party.members.map((member) => (
          <ListRow
            key={member.id}
            title={member.displayName}
            leading={<Avatar user={member} />}
            trailing={
              <Row gap="xs">
                {member.id === me.id && <Badge label={t("you")} />}
                {member.id === party.gmId && <Badge label={t("gm")} tone="accent" />}
                <RoleBadge user={member} />
              </Row>
            }
            onPress={() => open(`/users/${member.id}`)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

type SessionProps = { listingId: string; onOpen: (href: Href) => void };

function NextSession({ listingId, onOpen }: SessionProps): ReactNode {
  const { t } = useTranslation("chat");
  const listing = useListing(listingId);
  if (hasCode(listing.error, "not_found"))
    return <Text color="secondary">{t("party.noListing")}</Text>;
  if (!listing.data) return <QueryState query={listing} />;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="smallStrong" color="secondary">
          {t("party.nextSession")}
        </Text>
        <SessionTime listing={listing.data} />
      </Column>
      <Button
        variant="secondary"
        label={t("party.openListing")}
        onPress={() => onOpen(`/listings/${listingId}`)}
      />
    </Card>
  );
}
