import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Character,
  formatInZone,
  limits,
  sheetIdFrom,
  syncInput,
  toMillis,
} from "@tabletop/domain";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { Text } from "@/components/text";
import { api } from "@/lib/api";
import { useOnline } from "@/lib/connectivity";
import { useViewerZone } from "@/lib/current-user";
import { useFormAction } from "@/lib/use-action";
import { useSecondsUntil } from "@/lib/use-now";

import { awaitsFirstSync } from "./character-facts";

type Props = { character?: Character; onSynced: (character: Character) => void };

/** The sheet link with its Sync button, and how the last sync ended. */
export function SyncCard({ character, onSynced }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const online = useOnline();
  const seconds = useSecondsUntil(toMillis(character?.nextSyncAt ?? 0));
  const form = useForm({
    resolver: zodResolver(syncInput),
    defaultValues: { url: character?.sourceUrl ?? "" },
  });
  const sync = useFormAction(form, {
    mutationFn: ({ url }) => {
      // Throws for a foreign link, before anything is sent.
      sheetIdFrom(url);
      return api.syncCharacter({ body: { url, characterId: character?.id } });
    },
    onSuccess: onSynced,
  });

  const minutes = Math.min(Math.ceil(seconds / 60), limits.syncWaitMin);
  const wait = minutes > 0 && t("sync.wait", { count: minutes });
  const obstacle = online ? wait : t("sync.offline");
  const shown = character?.source === "linked" ? character : sync.result;
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="url"
        label={t("sync.link")}
        placeholder={t("sync.placeholder")}
        hint={t(character?.source === "manual" ? "sync.replaceHint" : "sync.hint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={obstacle ? undefined : sync.submit}
      />
      {shown && !sync.busy && <Outcome character={shown} />}
      <ErrorBanner error={sync.error} />
      <Button
        variant={character?.source === "linked" ? "solid" : "secondary"}
        icon="arrowClockwise"
        label={t("sync.submit")}
        busy={sync.busy}
        disabled={!!obstacle}
        onPress={sync.submit}
      />
      {obstacle ? (
        <Text variant="small" color="secondary" align="center">
          {obstacle}
        </Text>
      ) : null}
    </Card>
  );
}

function Outcome({ character }: { character: Character }): ReactNode {
  const { t } = useTranslation("characters");
  const zone = useViewerZone();
  const { syncStatus, lastSyncedAt } = character;
  const unseen = awaitsFirstSync(character);
  const failure = unseen ? "failedFirst" : "failed";
  return (
    <Banner
      tone={syncStatus === "ok" ? "success" : "warning"}
      title={t(`sync.${syncStatus === "failed" ? failure : syncStatus}`)}
      message={
        lastSyncedAt
          ? t("sync.last", { time: formatInZone(lastSyncedAt, zone, t("sync.timePattern")) })
          : t(unseen ? "sync.onlyYou" : "sync.stillManual")
      }
    />
  );
}
