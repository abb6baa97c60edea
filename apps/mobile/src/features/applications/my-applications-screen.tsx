import { type Application, isLive } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { EmptyState, QueryState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { CardList } from "@/features/listings/card-list";
import { ApplicationBadge } from "@/features/listings/listing-badges";
import { ListingSummary } from "@/features/listings/listing-summary";
import { PlayerActions } from "@/features/listings/player-actions";
import { useMyApplications } from "@/features/listings/use-my-applications";
import { restartAt } from "@/lib/navigation";
import { useRefetchOnFocus } from "@/lib/use-refetch-on-focus";

import { useAppliedOn } from "./use-applied-on";

export function MyApplicationsScreen(): ReactNode {
  const { t } = useTranslation("applications");
  const query = useMyApplications();
  useRefetchOnFocus(query);
  const applications = query.data;

  return (
    <Screen title={t("mine.title")} backTo="/profile">
      {!applications && <QueryState query={query} />}
      {applications?.length === 0 && (
        <EmptyState
          title={t("mine.emptyTitle")}
          hint={t("mine.emptyHint")}
          action={{ label: t("mine.find"), variant: "solid", onPress: () => restartAt("/") }}
        />
      )}
      {!!applications?.length && (
        <CardList
          data={applications}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <MyApplication application={item} />}
          onPull={query.refetch}
        />
      )}
    </Screen>
  );
}

function MyApplication({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation("applications");
  const { id, status, conversationId, listing, message, character } = application;
  const appliedOn = useAppliedOn(application);

  const standing = (
    <>
      <Row wrap>
        <ApplicationBadge status={status} />
        <Text variant="small" color="secondary" numberOfLines={1}>
          {character ? t("mine.withCharacter", { appliedOn, name: character.name }) : appliedOn}
        </Text>
      </Row>
      {message ? <Text variant="small">{message}</Text> : null}
      {isLive(application) && (
        <PlayerActions id={id} status={status} conversationId={conversationId} />
      )}
    </>
  );

  return listing ? (
    <ListingSummary listing={listing} brief>
      {standing}
    </ListingSummary>
  ) : (
    <Card role="article" aria-label={t("mine.gone")} gap="sm">
      <Text variant="bodyStrong" color="secondary">
        {t("mine.gone")}
      </Text>
      {standing}
    </Card>
  );
}
