import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "@/constants/theme";
import { useOnline } from "@/lib/connectivity";

import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" wrap rowGap="none" style={styles.banner}>
      <Icon name="wifiSlash" size="sm" color="warning" weight="bold" />
      <Text variant="smallStrong" color="warning">
        {t("offline.title")}
      </Text>
      <Text variant="small">{t("offline.hint")}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, backgroundColor: colors.warningTint },
});
