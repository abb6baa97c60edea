import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectableChip } from "@/components/chip";
import { Field } from "@/components/field";
import { Row } from "@/components/stack";
import { useProfile } from "@/features/users/use-profile";
import { useCurrentUser } from "@/lib/current-user";

import { awaitsFirstSync, classLine } from "./character-facts";

type Props = { value: string | null; onChange: (characterId: string | null) => void };

/** Renders nothing until the user has a character that others can see. */
export function CharacterPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const { data: profile } = useProfile(useCurrentUser().id);
  const characters = profile?.characters.filter((character) => !awaitsFirstSync(character)) ?? [];
  if (characters.length === 0) return null;

  const chosen = characters.find(({ id }) => id === value);
  return (
    <Field label={t("picker.label")} hint={chosen && classLine(chosen)}>
      <Row role="radiogroup" aria-label={t("picker.label")} wrap rowGap="none">
        {[{ id: null, name: t("picker.none") }, ...characters].map(({ id, name }) => (
          <SelectableChip
            key={id}
            role="radio"
            label={name}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
