import { zodResolver } from "@hookform/resolvers/zod";
import { applicationInput, limits, type Listing } from "@tabletop/domain";
import { type ReactNode, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { OfflineNote } from "@/components/offline-note";
import { Sheet } from "@/components/sheet";
import { showToast } from "@/components/toast";
import { CharacterPicker } from "@/features/characters/character-picker";
import { api } from "@/lib/api";
import { useOnline } from "@/lib/connectivity";
import { hasCode } from "@/lib/errors";
import { useFormAction } from "@/lib/use-action";

import { SessionTime } from "./session-time";
import { refreshListing } from "./use-listing";
import { adoptApplication } from "./use-my-applications";

type Draft = { message: string; characterId: string | null };

const BLANK: Draft = { message: "", characterId: null };

const useTarget = create<{ listing: Listing | null }>(() => ({ listing: null }));

export function openApplySheet(listing: Listing): void {
  useTarget.setState({ listing });
}

function closeApplySheet(): void {
  useTarget.setState({ listing: null });
}

/** One for the whole app, so that the box and its text outlive the card that opened it. */
export function ApplySheetHost(): ReactNode {
  const { listing } = useTarget();
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  useEffect(() => closeApplySheet, []);

  if (!listing) return null;
  return (
    <ApplySheet
      key={listing.id}
      listing={listing}
      draft={drafts[listing.id] ?? BLANK}
      onClose={(draft) => {
        setDrafts((held) => ({ ...held, [listing.id]: draft }));
        // A slow answer may arrive after the box has been opened for another listing.
        if (useTarget.getState().listing?.id === listing.id) closeApplySheet();
      }}
    />
  );
}

type Props = { listing: Listing; draft: Draft; onClose: (draft: Draft) => void };

function ApplySheet({ listing, draft, onClose }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const online = useOnline();
  const name = listing.gm.displayName;
  const [characterId, setCharacterId] = useState(draft.characterId);
  const form = useForm({
    resolver: zodResolver(applicationInput),
    defaultValues: { message: draft.message },
  });
  const putAside = (): void => onClose({ message: form.getValues("message") ?? "", characterId });

  const apply = useFormAction(form, {
    mutationFn: ({ message }) => api.apply({ id: listing.id, body: { message, characterId } }),
    onSuccess(application) {
      adoptApplication(application);
      onClose(BLANK);
      showToast(t("apply.sent", { name }));
    },
    onError(error) {
      // The verify prompt opens, and iOS shows one sheet at a time.
      if (hasCode(error, "unverified")) putAside();
      else if (!hasCode(error, "unauthenticated")) refreshListing(listing.id);
    },
  });

  return (
    <Sheet
      visible
      title={t("apply.title", { title: listing.title })}
      onClose={putAside}
      footer={
        <>
          {online && <ErrorBanner error={apply.error} />}
          <OfflineNote action="apply" />
          <Button
            label={t("apply.send")}
            busy={apply.busy}
            disabled={!online}
            onPress={apply.submit}
          />
        </>
      }
    >
      <SessionTime listing={listing} />
      <FormTextField
        control={form.control}
        name="message"
        label={t("apply.message")}
        placeholder={t("apply.placeholder")}
        hint={t("apply.hint", { name })}
        limit={limits.applicationMessage.max}
        multiline
      />
      <CharacterPicker value={characterId} onChange={setCharacterId} />
    </Sheet>
  );
}
