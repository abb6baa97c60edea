import type { ListingDetail } from "@tabletop/domain";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { useCurrentUser } from "@/lib/current-user";
import { hasCode } from "@/lib/errors";
import { restartAt } from "@/lib/navigation";
import { useRefetchOnFocus } from "@/lib/use-refetch-on-focus";

import { useListing } from "./use-listing";

type Props = {
  title: string;
  gmOnly?: boolean;
  children: (listing: ListingDetail) => ReactNode;
};

/** Loads the listing that the address names, and stands in for its screen until it can be shown. */
export function ListingGate({ title, gmOnly = false, children }: Props): ReactNode {
  const { t } = useTranslation(["listings", "common"]);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const viewer = useCurrentUser();
  useRefetchOnFocus(query);

  const gone = hasCode(query.error, "not_found") || hasCode(query.error, "invalid");
  const listing = gone ? undefined : query.data;
  if (listing && (!gmOnly || listing.gmId === viewer.id)) return children(listing);

  return (
    <Screen title={title}>
      {gone && (
        <EmptyState
          icon="diceFive"
          title={t("detail.goneTitle")}
          hint={t("detail.goneHint")}
          action={{ label: t("common:toFeed"), onPress: () => restartAt("/") }}
        />
      )}
      {listing && (
        <EmptyState
          icon="prohibit"
          title={t("owner.onlyTitle")}
          action={{ label: t("owner.toListing"), onPress: () => router.replace(`/listings/${id}`) }}
        />
      )}
      {!gone && !listing && <QueryState query={query} />}
    </Screen>
  );
}
