import { zodResolver } from "@hookform/resolvers/zod";
import type { Character } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { ScrollScreen } from "@/components/screen";
import { SectionHeading } from "@/components/section-heading";
import { showToast } from "@/components/toast";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { api } from "@/lib/api";
import { goBack } from "@/lib/navigation";
import { useFormAction } from "@/lib/use-action";

import { CharacterCard } from "./character-card";
import { awaitsFirstSync } from "./character-facts";
import { CharacterFields } from "./character-fields";
import { characterForm, valuesOf } from "./character-form-values";
import { DeleteCharacterButton } from "./delete-character-button";
import { dropCharacter, keepCharacter } from "./own-characters";
import { SyncCard } from "./sync-card";

/** Without a character, it makes a new one. A linked one takes its details from the sheet alone. */
export function CharacterEditor({ stored }: { stored?: Character }): ReactNode {
  const { t } = useTranslation("characters");
  const [synced, setSynced] = useState<Character>();
  const character = synced ?? stored;
  const linked = character?.source === "linked";
  const manual = linked ? undefined : character;

  const form = useForm({ resolver: zodResolver(characterForm), defaultValues: valuesOf(stored) });
  const { isDirty } = form.formState;
  // Typed details stay until a sheet has really taken their place.
  const byHand = !linked || (isDirty && awaitsFirstSync(character));
  const guard = useDiscardGuard(byHand && isDirty);
  const save = useFormAction(form, {
    async mutationFn(body) {
      if (manual) return api.updateCharacter({ id: manual.id, body });
      const created = await api.createCharacter({ body });
      // What a link that never synced left behind. If this fails, it can be deleted by hand.
      if (character)
        await api.deleteCharacter(character).then(
          () => dropCharacter(character),
          () => undefined,
        );
      return created;
    },
    onSuccess: (saved) => {
      keepCharacter(saved);
      showToast(t("form.saved", { name: saved.name }));
      leave();
    },
  });

  function leave(): void {
    guard.release();
    goBack("/profile");
  }

  const fields = <CharacterFields control={form.control} />;
  return (
    <ScrollScreen
      title={t(character ? "editor.title" : "editor.newTitle")}
      backTo="/profile"
      actions={character && <DeleteCharacterButton character={character} onDeleted={leave} />}
      footer={
        byHand && (
          <>
            <ErrorBanner error={save.error} />
            <Button label={t("form.save")} busy={save.busy} onPress={save.submit} />
          </>
        )
      }
    >
      {manual && fields}
      {linked && <CharacterCard character={character} />}
      {!linked && <SectionHeading title={t(manual ? "editor.orSync" : "editor.sync")} />}
      <SyncCard
        character={character}
        onSynced={(result) => {
          keepCharacter(result);
          // A link that another of the user's characters holds syncs that one.
          if (stored && result.id !== stored.id) showToast(t("sync.other", { name: result.name }));
          else setSynced(result);
        }}
      />
      {byHand && !manual && (
        <>
          <SectionHeading title={t("editor.orManual")} />
          {fields}
        </>
      )}
      {guard.sheet}
    </ScrollScreen>
  );
}
