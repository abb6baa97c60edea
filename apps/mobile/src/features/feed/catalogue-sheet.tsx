import { catalogue, type CatalogueKind, feedFilters, isBlank } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { SelectableChip } from "@/components/chip";
import { Sheet } from "@/components/sheet";
import { TextField } from "@/components/text-field";
import { ChipGroup } from "@/features/listings/chip-group";

import { changeFilters, useFilters } from "./use-filters";

type Props = { kind: CatalogueKind; onClose: () => void };

/** One tap picks a name and closes the sheet. "Other" takes any name, or an alias of a listed one. */
export function CatalogueSheet({ kind, onClose }: Props): ReactNode {
  const { t } = useTranslation(["feed", "listings"]);
  const chosen = useFilters((filters) => filters[kind]);
  const names = catalogue[kind].map(({ name }) => name);
  const [typed, setTyped] = useState(chosen && !names.includes(chosen) ? chosen : null);
  const [error, setError] = useState<string>();
  const title = t(`listings:catalogue.${kind}`);

  function choose(name: string | undefined): void {
    const result = feedFilters.safeParse({ [kind]: isBlank(name ?? "") ? undefined : name });
    if (!result.success) return setError(result.error.issues[0]?.message);
    changeFilters({ [kind]: result.data[kind] });
    onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        typed !== null && (
          <>
            <TextField
              label={t(`listings:catalogue.name.${kind}`)}
              value={typed}
              error={error}
              autoFocus={typed === ""}
              autoCorrect={false}
              enterKeyHint="search"
              onChangeText={setTyped}
              onSubmitEditing={() => choose(typed)}
            />
            <Button label={t("filter.show")} onPress={() => choose(typed)} />
          </>
        )
      }
    >
      <ChipGroup role="radiogroup" label={title}>
        {[undefined, ...names].map((name) => (
          <SelectableChip
            key={name ?? ""}
            role="radio"
            label={name ?? t("filter.any")}
            selected={typed === null && name === chosen}
            onPress={() => choose(name)}
          />
        ))}
        <SelectableChip
          role="radio"
          label={t("listings:catalogue.other")}
          selected={typed !== null}
          onPress={() => setTyped(typed ?? "")}
        />
      </ChipGroup>
    </Sheet>
  );
}
