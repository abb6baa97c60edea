import type { FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { EmptyState, LoadingState, QueryState } from "@/components/list-states";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { spacing } from "@/constants/theme";
import { AdSlot } from "@/features/ads/ad-slot";
import { CardList } from "@/features/listings/card-list";
import { ListingCard } from "@/features/listings/listing-card";
import { postAGame } from "@/features/listings/post-a-game";
import { useOnline } from "@/lib/connectivity";
import { describeError } from "@/lib/errors";

import { type FeedRow, feedRows } from "./feed-rows";
import type { Feed } from "./use-feed";
import { clearFilters } from "./use-filters";

type Props = { feed: Feed; filtered: boolean; ref: Ref<FlashListRef<FeedRow>> };

export function FeedList({ feed: { query, refresh, onSeen }, filtered, ref }: Props): ReactNode {
  if (!query.data) return <QueryState query={query} />;
  const rows = feedRows(query.data.pages);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) void fetchMore(query);
  }

  return (
    <CardList
      ref={ref}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      onPull={refresh}
      onViewableItemsChanged={({ viewableItems }) => onSeen(viewableItems.map(({ key }) => key))}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListEmptyComponent={<NoListings filtered={filtered} />}
      ListFooterComponent={rows.length > 0 ? <FeedEnd query={query} /> : null}
    />
  );
}

/** Joins a fetch that is under way. If that was a renewal of the loaded pages, the next one follows it. */
async function fetchMore(query: Feed["query"]): Promise<void> {
  const { data, hasNextPage, isError } = await query.fetchNextPage({ cancelRefetch: false });
  const grown = data?.pages.length !== query.data?.pages.length;
  if (hasNextPage && !grown && !isError) await query.fetchNextPage({ cancelRefetch: false });
}

function renderRow({ item }: { item: FeedRow }): ReactElement {
  return item.kind === "ad" ? <AdSlot slot={item.slot} /> : <ListingCard listing={item.listing} />;
}

function NoListings({ filtered }: { filtered: boolean }): ReactNode {
  const { t } = useTranslation(["feed", "listings"]);
  const online = useOnline();
  return (
    <Column style={styles.empty}>
      {filtered ? (
        <EmptyState
          icon="funnel"
          title={t("noMatch.title")}
          hint={t("noMatch.hint")}
          action={{ label: t("noMatch.clear"), onPress: clearFilters }}
        />
      ) : (
        <EmptyState
          icon="diceFive"
          title={t("empty.title")}
          hint={t("empty.hint")}
          action={{
            label: t("empty.post"),
            variant: "solid",
            disabled: !online,
            onPress: postAGame,
          }}
        />
      )}
    </Column>
  );
}

function FeedEnd({ query }: Pick<Feed, "query">): ReactNode {
  const { t } = useTranslation(["feed", "common"]);
  const online = useOnline();
  const failed = online && query.isFetchNextPageError && !query.isFetching;
  if (query.hasNextPage && online && !failed) return <LoadingState />;

  return (
    <Column align="center" gap="sm" style={styles.end}>
      <Text variant="small" color="secondary" align="center">
        {failed ? describeError(query.error) : t(query.hasNextPage ? "end.offline" : "end.all")}
      </Text>
      {failed && (
        <Button
          variant="secondary"
          label={t("common:tryAgain")}
          onPress={() => void fetchMore(query)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.xxxl },
  end: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
