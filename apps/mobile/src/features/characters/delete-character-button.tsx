import type { Character } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { IconButton } from "@/components/icon-button";
import { showToast } from "@/components/toast";
import { api } from "@/lib/api";
import { useAction } from "@/lib/use-action";

import { dropCharacter } from "./own-characters";

type Props = { character: Character; onDeleted: () => void };

export function DeleteCharacterButton({ character, onDeleted }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const { id, name } = character;
  const [asking, setAsking] = useState(false);
  const deletion = useAction({
    mutationFn: () => api.deleteCharacter({ id }),
    onSuccess: () => {
      setAsking(false);
      onDeleted();
      dropCharacter(character);
      showToast(t("delete.done", { name }));
    },
  });

  return (
    <>
      <IconButton
        icon="trash"
        color="danger"
        label={t("delete.open")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        danger
        title={t("delete.title", { name })}
        message={t("delete.message")}
        confirmLabel={t("delete.confirm")}
        busy={deletion.busy}
        error={deletion.error}
        onConfirm={deletion.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
