import { catalogue, isBlank, limits } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SelectableChip } from "@/components/chip";
import { Field } from "@/components/field";
import { TextField } from "@/components/text-field";

import { ChipGroup } from "../chip-group";

type Props = { value: string[]; onChange: (tones: string[]) => void; error?: string };
/** `typed` is null while "Other" is off. */
type Choice = { picked: string[]; typed: string | null };

export function TonesField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const [offered] = useState([...new Set([...catalogue.tone.map(({ name }) => name), ...value])]);
  const [{ picked, typed }, setChoice] = useState<Choice>({ picked: value, typed: null });
  const atLimit = picked.length + Number(typed !== null) >= limits.tones.max;

  function choose(next: Choice): void {
    setChoice(next);
    onChange(
      next.typed === null || isBlank(next.typed) ? next.picked : [...next.picked, next.typed],
    );
  }

  return (
    <Field label={t("editor.tones")} hint={t("editor.tonesHint", limits.tones)} error={error}>
      <ChipGroup label={t("editor.tones")}>
        {offered.map((tone) => {
          const selected = picked.includes(tone);
          const toggled = selected ? picked.filter((one) => one !== tone) : [...picked, tone];
          return (
            <SelectableChip
              key={tone}
              label={tone}
              selected={selected}
              disabled={atLimit && !selected}
              onPress={() => choose({ picked: toggled, typed })}
            />
          );
        })}
        <SelectableChip
          label={t("catalogue.other")}
          selected={typed !== null}
          disabled={atLimit && typed === null}
          onPress={() => choose({ picked, typed: typed === null ? "" : null })}
        />
      </ChipGroup>
      {typed !== null && (
        <TextField
          label={t("catalogue.name.tone")}
          value={typed}
          autoFocus
          autoCapitalize="none"
          onChangeText={(text) => choose({ picked, typed: text })}
        />
      )}
    </Field>
  );
}
