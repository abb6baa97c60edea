import { FlashList } from "@shopify/flash-list";
import { zoneLabel } from "@tabletop/domain";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ErrorBanner } from "@/components/error-banner";
import { Icon } from "@/components/icon";
import { ListCell } from "@/components/list-cell";
import { ListRow } from "@/components/list-row";
import { EmptyState } from "@/components/list-states";
import { KeyboardScreen } from "@/components/screen";
import { Column } from "@/components/stack";
import { TextField } from "@/components/text-field";
import { spacing } from "@/constants/theme";
import { adoptOwnChanges } from "@/features/users/own-account";
import { api } from "@/lib/api";
import { useCurrentUser } from "@/lib/current-user";
import { useDeviceZone } from "@/lib/device-zone";
import { goBack } from "@/lib/navigation";
import { useAction } from "@/lib/use-action";
import { useNow } from "@/lib/use-now";

import { clockIn, searchZones } from "./zone-search";

export function ZoneScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const { timezoneOverride } = useCurrentUser();
  const deviceZone = useDeviceZone();
  const now = useNow();
  const [text, setText] = useState("");
  const choose = useAction({
    mutationFn: (zone: string | null) => api.updateMe({ body: { timezoneOverride: zone } }),
    onSuccess: (user) => {
      adoptOwnChanges(user);
      goBack("/settings");
    },
  });

  function row(zone: string | null, title: string, place: string): ReactElement {
    return (
      <ListRow
        title={title}
        subtitle={[place, clockIn(zone ?? deviceZone, now)].filter(Boolean).join(" · ")}
        trailing={zone === timezoneOverride && <Icon name="check" color="accent" weight="bold" />}
        disabled={choose.busy}
        onPress={() => choose.run(zone)}
      />
    );
  }

  return (
    <KeyboardScreen title={t("zone.title")} backTo="/settings">
      <Column style={styles.search}>
        <TextField
          label={t("zone.search")}
          placeholder={t("zone.searchPlaceholder")}
          value={text}
          onChangeText={setText}
          inputMode="search"
          autoCorrect={false}
        />
        <ErrorBanner error={choose.error} />
      </Column>
      <FlashList
        // A new search starts at the top.
        key={text}
        data={searchZones(text)}
        keyExtractor={({ zone }) => zone}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => row(item.zone, item.city, item.region)}
        ListHeaderComponent={text ? null : row(null, t("zone.useDevice"), zoneLabel(deviceZone))}
        ListEmptyComponent={
          <EmptyState icon="globe" title={t("zone.noneTitle")} hint={t("zone.noneHint")} />
        }
        keyboardShouldPersistTaps="handled"
      />
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.lg, paddingBottom: spacing.sm } });
