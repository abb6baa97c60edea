import { zoneLabel } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { SelectableChip } from "@/components/chip";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { ChipGroup } from "@/features/listings/chip-group";
import { useViewerZone } from "@/lib/current-user";

import { weekdayName, weekdays, withWeekdayToggled } from "./filter-facts";
import { changeFilters, useFilters } from "./use-filters";

export function WeekdaySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("feed");
  const chosen = useFilters((filters) => filters.weekday) ?? [];
  const zone = zoneLabel(useViewerZone());

  return (
    <Sheet
      visible
      title={t("filter.weekday")}
      onClose={onClose}
      footer={<Button label={t("filter.show")} onPress={onClose} />}
    >
      <Text variant="small" color="secondary">
        {t("filter.weekdayHint", { zone })}
      </Text>
      <ChipGroup label={t("filter.weekday")}>
        <SelectableChip
          label={t("filter.any")}
          selected={chosen.length === 0}
          onPress={() => changeFilters({ weekday: [] })}
        />
        {weekdays.map((day) => (
          <SelectableChip
            key={day}
            label={weekdayName(day, "long")}
            selected={chosen.includes(day)}
            onPress={() => changeFilters({ weekday: withWeekdayToggled(chosen, day) })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
