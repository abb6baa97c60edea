import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/constants/theme";
import { describeError } from "@/lib/errors";

import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t("loading")} color={colors.accent} size="large" />
    </View>
  );
}

type EmptyProps = { title: string; hint?: string; icon?: IconName; action?: ButtonProps };

export function EmptyState({ title, hint, icon = "tray", action }: EmptyProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size="xl" />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint ? (
        <Text color="secondary" align="center" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState
        icon="warningCircle"
        title={t("error.loadTitle")}
        hint={describeError(error)}
        action={{ label: t("tryAgain"), onPress: onRetry }}
      />
    </View>
  );
}

type QueryProps = {
  query: Pick<UseQueryResult, "error" | "isPaused"> & { refetch: () => Promise<unknown> };
};

/** Stands in for a query that has no data yet: loading, failed, or waiting for a connection. */
export function QueryState({ query }: QueryProps): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState icon="wifiSlash" title={t("offline.emptyTitle")} hint={t("offline.emptyHint")} />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  hint: { maxWidth: sizes.narrowContent },
  action: { marginTop: spacing.sm },
});
