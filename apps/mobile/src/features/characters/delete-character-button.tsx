import type { Character } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { api } from "@/lib/api";

import { dropCharacter } from "./own-characters";

type Props = { character: Character; onDeleted: () => void };

export function DeleteCharacterButton({ character, onDeleted }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const { id, name } = character;
  const { ask, sheet } = useConfirmedAction(
    t("delete", { returnObjects: true, name }),
    async () => {
      await api.deleteCharacter({ id });
      onDeleted();
      dropCharacter(character);
    },
  );

  return (
    <>
      <IconButton icon="trash" color="danger" label={t("delete.open")} onPress={ask} />
      {sheet}
    </>
  );
}
