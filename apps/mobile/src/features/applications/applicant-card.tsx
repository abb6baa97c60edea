import type { Application } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmedAction } from "@/components/confirmed-action";
import { ErrorBanner } from "@/components/error-banner";
import { OfflineNote } from "@/components/offline-note";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { showToast } from "@/components/toast";
import { CharacterCard } from "@/features/characters/character-card";
import { PersonLink } from "@/features/listings/person-link";
import { actionStyles } from "@/features/listings/player-actions";
import { refreshListing } from "@/features/listings/use-listing";
import { adoptApplication } from "@/features/listings/use-my-applications";
import { api } from "@/lib/api";
import { useOnline } from "@/lib/connectivity";
import { useAction } from "@/lib/use-action";

import { useAppliedOn } from "./use-applied-on";

type Props = { application: Application; full: boolean };

export function ApplicantCard({ application, full }: Props): ReactNode {
  const { t } = useTranslation("applications");
  const { id, player, message, character, status } = application;
  const name = player.displayName;

  return (
    <Card role="article" aria-label={name}>
      <Row>
        <PersonLink user={player} note={useAppliedOn(application)} />
        {status === "accepted" && (
          <ConfirmedAction
            key={id}
            texts={t("remove", { returnObjects: true, name })}
            perform={() => api.removePlayer({ id }).then(adoptApplication)}
          />
        )}
      </Row>
      {message ? <Text selectable>{message}</Text> : null}
      {character && <CharacterCard character={character} />}
      {/* Keyed, so that a recycled card shows nobody else's spinner or error. */}
      {status === "pending" && <Decision key={id} application={application} full={full} />}
    </Card>
  );
}

function Decision({ application: { id, listingId, player }, full }: Props): ReactNode {
  const { t } = useTranslation("applications");
  const online = useOnline();
  const decide = useAction({
    mutationFn: (route: "acceptApplication" | "declineApplication") => api[route]({ id }),
    onSuccess(decided) {
      adoptApplication(decided);
      const outcome = decided.status === "accepted" ? "accepted" : "declined";
      showToast(t(`done.${outcome}`, { name: player.displayName }));
    },
    onError: () => refreshListing(listingId),
  });

  return (
    <>
      {online && <ErrorBanner error={decide.error} />}
      <Row wrap>
        <Button
          label={t("decline")}
          variant="secondary"
          disabled={!online || decide.busy}
          style={actionStyles.shared}
          onPress={() => decide.run("declineApplication")}
        />
        <Button
          label={t("accept")}
          disabled={!online || decide.busy || full}
          style={actionStyles.shared}
          onPress={() => decide.run("acceptApplication")}
        />
      </Row>
      {full && (
        <Text variant="small" color="secondary" align="center">
          {t("full")}
        </Text>
      )}
      <OfflineNote action="change" />
    </>
  );
}
