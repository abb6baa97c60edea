import { FlashList } from "@shopify/flash-list";
import type { Report } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCell } from "@/components/list-cell";
import { EmptyState, QueryState } from "@/components/list-states";
import { spacing } from "@/constants/theme";

import { useReports } from "./moderation-queries";
import { ReportCard } from "./report-card";

export function ReportList({ status }: { status: Report["status"] }): ReactNode {
  const { t } = useTranslation("moderation");
  const reports = useReports(status);

  if (!reports.data) return <QueryState query={reports} />;
  if (reports.data.length === 0) {
    return (
      <EmptyState
        icon="shieldCheck"
        title={t(`reports.empty.${status}.title`)}
        hint={t(`reports.empty.${status}.hint`)}
      />
    );
  }
  return (
    <FlashList
      data={reports.data}
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => (
        // The key keeps one report's errors and open sheet off the next in a recycled cell.
        <View key={item.id} style={styles.cell}>
          <ReportCard report={item} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
