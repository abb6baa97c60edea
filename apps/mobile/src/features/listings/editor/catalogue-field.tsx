import { catalogue } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/select-field";
import { Column } from "@/components/stack";
import { TextField } from "@/components/text-field";

const OTHER = "other";

type Props = {
  kind: "system" | "platform";
  value: string;
  onChange: (name: string) => void;
  error?: string;
};

/** A choice from the catalogue, or "Other" with any name. */
export function CatalogueField({ kind, value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const names = catalogue[kind].map(({ name }) => name);
  const [other, setOther] = useState(value !== "" && !names.includes(value));
  const [typed, setTyped] = useState(other ? value : "");

  return (
    <Column gap="sm">
      <SelectField
        label={t(`catalogue.${kind}`)}
        value={other ? OTHER : value}
        error={other ? undefined : error}
        options={[
          { value: "", label: t("catalogue.choose") },
          ...names.map((name) => ({ value: name, label: name })),
          { value: OTHER, label: t("catalogue.other") },
        ]}
        onChange={(chosen) => {
          setOther(chosen === OTHER);
          onChange(chosen === OTHER ? typed : chosen);
        }}
      />
      {other && (
        <TextField
          label={t(`catalogue.name.${kind}`)}
          value={typed}
          error={error}
          autoCapitalize="words"
          onChangeText={(text) => {
            setTyped(text);
            onChange(text);
          }}
        />
      )}
    </Column>
  );
}
