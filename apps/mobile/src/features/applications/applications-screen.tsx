import { type ListingDetail, openSeats } from "@tabletop/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState, QueryState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { SectionHeading } from "@/components/section-heading";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { colors, spacing } from "@/constants/theme";
import { CardList } from "@/features/listings/card-list";
import { StateBadge } from "@/features/listings/listing-badges";
import { ListingGate } from "@/features/listings/listing-gate";
import { PartyChatButton } from "@/features/listings/player-actions";
import { keys } from "@/features/listings/query-keys";
import { api } from "@/lib/api";
import { useRefetchOnFocus } from "@/lib/use-refetch-on-focus";

import { ApplicantCard } from "./applicant-card";
import { groupedRows } from "./application-groups";

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation("applications");
  return (
    <ListingGate title={t("title")} gmOnly>
      {(listing) => <Applicants listing={listing} />}
    </ListingGate>
  );
}

function Applicants({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation(["applications", "listings"]);
  const { id, conversationId } = listing;
  const query = useQuery({
    queryKey: keys.applicationsTo(id),
    queryFn: async () => (await api.listApplications({ id })).items,
  });
  useRefetchOnFocus(query);
  const rows = query.data && groupedRows(query.data);
  const full = openSeats(listing) === 0;

  return (
    <Screen
      title={t("title")}
      backTo={`/listings/${id}`}
      footer={
        conversationId && <PartyChatButton conversationId={conversationId} variant="secondary" />
      }
    >
      <Row gap="md" style={styles.listing}>
        <Column gap="xxs" grow>
          <Text variant="bodyStrong" numberOfLines={1}>
            {listing.title}
          </Text>
          <Text variant="small" color="secondary">
            {t("listings:detail.seats", { filled: listing.seatsFilled, count: listing.seatsTotal })}
          </Text>
        </Column>
        <StateBadge listing={listing} />
      </Row>
      {!rows && <QueryState query={query} />}
      {rows?.length === 0 && <EmptyState title={t("emptyTitle")} hint={t("emptyHint")} />}
      {!!rows?.length && (
        <CardList
          data={rows}
          extraData={full}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          onPull={query.refetch}
          renderItem={({ item }) =>
            item.kind === "heading" ? (
              <SectionHeading title={t(`group.${item.key}`, { count: item.count })} />
            ) : (
              <ApplicantCard application={item.application} full={full} />
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listing: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
