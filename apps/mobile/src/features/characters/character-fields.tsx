import { abilities, limits } from "@tabletop/domain";
import type { ReactNode } from "react";
import { type Control, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { FormTextField } from "@/components/form-text-field";
import { IconButton } from "@/components/icon-button";
import { SectionHeading } from "@/components/section-heading";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { spacing } from "@/constants/theme";

import { blankClass, type CharacterBody, type CharacterValues } from "./character-form-values";

type Props = { control: Control<CharacterValues, unknown, CharacterBody> };

export function CharacterFields({ control }: Props): ReactNode {
  const { t } = useTranslation("characters");
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("form.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ClassRows control={control} />
      <Column gap="xxs">
        <SectionHeading title={t("form.stats")} />
        <Text variant="small" color="secondary">
          {t("form.statsHint")}
        </Text>
      </Column>
      <Row gap="md" align="flex-start" wrap>
        {abilities.map((ability) => (
          <View key={ability} style={styles.stat}>
            <FormTextField
              control={control}
              name={`stats.${ability}`}
              label={t(`ability.${ability}`)}
              inputMode="numeric"
            />
          </View>
        ))}
      </Row>
    </>
  );
}

function ClassRows({ control }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const { fields, append, remove } = useFieldArray({ control, name: "classes" });
  return (
    <Column gap="sm">
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <View style={styles.className}>
            <FormTextField
              control={control}
              name={`classes.${index}.name`}
              label={t("form.className")}
              aria-label={t("form.classNameAt", { number: index + 1 })}
              autoCapitalize="words"
            />
          </View>
          <Column grow>
            <FormTextField
              control={control}
              name={`classes.${index}.level`}
              label={t("form.level")}
              aria-label={t("form.levelAt", { number: index + 1 })}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Column>
          <View style={styles.remove}>
            <IconButton
              icon="x"
              color="secondary"
              label={t("form.removeClass", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      {fields.length < limits.classes.max && (
        <Button
          variant="ghost"
          icon="plus"
          label={t("form.addClass")}
          onPress={() => append(blankClass)}
          style={styles.add}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  className: { flex: 2 },
  // Level with the boxes, below their labels.
  remove: { marginTop: spacing.xl },
  add: { alignSelf: "flex-start", paddingHorizontal: 0 },
  stat: { flexGrow: 1, flexBasis: "30%" },
});
