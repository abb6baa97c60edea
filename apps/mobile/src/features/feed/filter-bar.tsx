import { type CatalogueKind, type FeedFilters, formatInZone } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { SelectableChip } from "@/components/chip";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { colors, spacing } from "@/constants/theme";
import { useViewerZone } from "@/lib/current-user";

import { CatalogueSheet } from "./catalogue-sheet";
import { weekdayName } from "./filter-facts";
import { changeFilters, clearFilters, useFilters } from "./use-filters";
import { WeekdaySheet } from "./weekday-sheet";

const PICKERS = ["system", "weekday", "tone", "platform"] as const;

/** The chips keep their places and names; the line under them says what is chosen. */
export function FilterBar(): ReactNode {
  const { t } = useTranslation(["feed", "listings"]);
  const filters = useFilters();
  const [open, setOpen] = useState<CatalogueKind | "weekday" | null>(null);
  const close = (): void => setOpen(null);
  const chosen = [
    filters.system,
    filters.weekday?.map((day) => weekdayName(day, "short")).join(", "),
    filters.tone,
    filters.platform,
    filters.openOnly && t("filter.openOnly"),
  ].filter(Boolean);

  return (
    <View role="group" aria-label={t("filter.name")} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {PICKERS.map((name) => (
          <SelectableChip
            key={name}
            role="button"
            label={name === "weekday" ? t("filter.weekday") : t(`listings:catalogue.${name}`)}
            selected={filters[name] !== undefined}
            onPress={() => setOpen(name)}
          />
        ))}
        <SelectableChip
          label={t("filter.openOnly")}
          selected={filters.openOnly === true}
          onPress={() => changeFilters({ openOnly: !filters.openOnly })}
        />
      </ScrollView>
      {Object.keys(filters).length > 0 && (
        <Row gap="xs" style={styles.active}>
          <Row wrap grow rowGap="none">
            {chosen.length > 0 && (
              <Text variant="smallStrong" numberOfLines={2} style={styles.summary}>
                {chosen.join(" · ")}
              </Text>
            )}
            <PeriodChip from={filters.from} to={filters.to} />
          </Row>
          <Button
            variant="ghost"
            label={t("filter.clear")}
            aria-label={t("filter.clearAll")}
            onPress={clearFilters}
          />
        </Row>
      )}
      {open === "weekday" && <WeekdaySheet onClose={close} />}
      {open && open !== "weekday" && <CatalogueSheet kind={open} onClose={close} />}
    </View>
  );
}

/** Only a link sets a period, so it can only be removed. */
function PeriodChip({ from, to }: Pick<FeedFilters, "from" | "to">): ReactNode {
  const { t } = useTranslation("feed");
  const zone = useViewerZone();
  if (!from && !to) return null;
  const [start, end] = [from, to].map(
    (bound) => bound && formatInZone(bound, zone, t("period.pattern")),
  );
  const oneSided = start ? "period.from" : "period.until";
  const period = t(start && end ? "period.between" : oneSided, { start, end });
  return (
    <SelectableChip
      role="button"
      icon="x"
      label={period}
      aria-label={t("period.remove", { period })}
      selected
      onPress={() => changeFilters({ from: undefined, to: undefined })}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  active: { paddingLeft: spacing.lg },
  summary: { flexShrink: 1 },
});
