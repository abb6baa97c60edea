import { zoneLabel } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/field";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";

import { ClockInput } from "./clock-input";

type Props = {
  value: string;
  onChange: (reading: string) => void;
  error?: string;
  zone: string;
  /** The zone that a saved listing repeats in. */
  gmZone?: string;
};

export function FirstSessionField({ value, onChange, error, zone, gmZone }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const [date = "", time = ""] = value.split("T");
  const zones = { zone: zoneLabel(zone), gmZone: zoneLabel(gmZone ?? zone) };

  return (
    <Field
      label={t("editor.firstSession")}
      aside={
        <Text variant="smallStrong" style={styles.zone}>
          {t("editor.zone", zones)}
        </Text>
      }
      hint={t(zones.zone === zones.gmZone ? "editor.zoneHint" : "editor.travelHint", zones)}
      error={error}
    >
      <Row wrap>
        <View style={styles.date}>
          <ClockInput
            mode="date"
            label={t("editor.date")}
            value={date}
            invalid={!!error}
            onChange={(picked) => onChange(`${picked}T${time}`)}
          />
        </View>
        <View style={styles.time}>
          <ClockInput
            mode="time"
            label={t("editor.time", zones)}
            value={time}
            invalid={!!error}
            onChange={(picked) => onChange(`${date}T${picked}`)}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  zone: { flexShrink: 1, textAlign: "right" },
  date: { flexGrow: 1, flexBasis: 170 },
  time: { flexGrow: 1, flexBasis: 140 },
});
