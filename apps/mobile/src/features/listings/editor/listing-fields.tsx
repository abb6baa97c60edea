import { limits, type Listing, type ListingInput, recurrences } from "@tabletop/domain";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { FieldProps } from "@/components/field";
import { FormTextField } from "@/components/form-text-field";
import { SelectField } from "@/components/select-field";

import { sessionLength } from "../session-length";
import { CatalogueField } from "./catalogue-field";
import { ChoiceControl } from "./choice-control";
import { FirstSessionField } from "./first-session-field";
import type { ListingDraft } from "./listing-draft";
import { TonesField } from "./tones-field";

const LENGTH_STEP_MIN = 30;

type Props = {
  control: Control<ListingDraft, unknown, ListingInput>;
  reveal: (field: View) => void;
  zone: string;
  saved?: Listing;
};

export function ListingFields({ zone, saved, ...form }: Props): ReactNode {
  const { t } = useTranslation("listings");
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label={t("editor.title")}
        placeholder={t("editor.titlePlaceholder")}
        limit={limits.title.max}
        autoCapitalize="words"
      />
      {(["system", "platform"] as const).map((kind) => (
        <ChoiceControl key={kind} {...form} name={kind}>
          {(bound) => <CatalogueField kind={kind} {...bound} />}
        </ChoiceControl>
      ))}
      <ChoiceControl {...form} name="tones">
        {(bound) => <TonesField {...bound} />}
      </ChoiceControl>
      <ChoiceControl {...form} name="firstSessionAt">
        {(bound) => <FirstSessionField zone={zone} gmZone={saved?.gmTimezone} {...bound} />}
      </ChoiceControl>
      <ChoiceControl {...form} name="recurrence">
        {(bound) => (
          <SelectField
            label={t("editor.recurrence")}
            options={recurrences.map((value) => ({ value, label: t(`recurrence.${value}`) }))}
            {...bound}
          />
        )}
      </ChoiceControl>
      <ChoiceControl {...form} name="durationMin">
        {(bound) => (
          <NumberSelect
            label={t("editor.length")}
            range={limits.durationMin}
            step={LENGTH_STEP_MIN}
            describe={sessionLength}
            {...bound}
          />
        )}
      </ChoiceControl>
      <ChoiceControl {...form} name="seatsTotal">
        {(bound) => (
          <NumberSelect
            label={t("editor.seats")}
            hint={t("editor.seatsHint")}
            range={limits.seats}
            step={1}
            describe={(count) => t("editor.players", { count })}
            {...bound}
          />
        )}
      </ChoiceControl>
      <FormTextField
        control={form.control}
        name="description"
        label={t("editor.description")}
        placeholder={t("editor.descriptionPlaceholder")}
        limit={limits.description.max}
        multiline
      />
    </>
  );
}

type NumberProps = FieldProps & {
  value: number;
  onChange: (value: number) => void;
  range: { min: number; max: number };
  step: number;
  describe: (value: number) => string;
};

function NumberSelect({
  value,
  onChange,
  range,
  step,
  describe,
  ...field
}: NumberProps): ReactNode {
  const length = (range.max - range.min) / step + 1;
  const steps = Array.from({ length }, (_, index) => range.min + index * step);
  // The API takes values between the steps too.
  const offered = [...new Set([...steps, value])].sort((a, b) => a - b);
  return (
    <SelectField
      {...field}
      value={String(value)}
      options={offered.map((number) => ({ value: String(number), label: describe(number) }))}
      onChange={(chosen) => onChange(Number(chosen))}
    />
  );
}
