import type { ListingDetail } from "@tabletop/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { Row } from "@/components/stack";
import { api } from "@/lib/api";
import { useRefetchOnFocus } from "@/lib/use-refetch-on-focus";

import { CardList } from "./card-list";
import { ListingSummary } from "./listing-summary";
import { ApplicationsButton, ReopenButton } from "./owner-actions";
import { PartyChatButton } from "./player-actions";
import { postAGame } from "./post-a-game";
import { PostButton } from "./post-button";
import { keys } from "./query-keys";

export function MyGamesScreen(): ReactNode {
  const { t } = useTranslation("listings");
  const query = useQuery({
    queryKey: keys.myListings,
    queryFn: async () => (await api.listMyListings()).items,
    meta: { persist: true },
  });
  useRefetchOnFocus(query);
  const games = query.data;

  return (
    <Screen title={t("mine.title")} backTo="/profile" actions={!!games?.length && <PostButton />}>
      {!games && <QueryState query={query} />}
      {games?.length === 0 && (
        <EmptyState
          icon="diceFive"
          title={t("mine.emptyTitle")}
          hint={t("mine.emptyHint")}
          action={{ label: t("post"), variant: "solid", onPress: postAGame }}
        />
      )}
      {!!games?.length && (
        <CardList
          data={games}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <MyGame listing={item} />}
          onPull={query.refetch}
        />
      )}
    </Screen>
  );
}

function MyGame({ listing }: { listing: ListingDetail }): ReactNode {
  return (
    <ListingSummary listing={listing} brief>
      <Row wrap>
        {listing.status === "closed" && <ReopenButton key={listing.id} listing={listing} />}
        <PartyChatButton conversationId={listing.conversationId} variant="secondary" />
        <ApplicationsButton
          listing={listing}
          variant={listing.pendingCount > 0 ? "solid" : "secondary"}
        />
      </Row>
    </ListingSummary>
  );
}
