import { formatInZone, type ReportForReview } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/avatar";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmedAction } from "@/components/confirmed-action";
import { ErrorBanner } from "@/components/error-banner";
import { ListRow } from "@/components/list-row";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { showToast } from "@/components/toast";
import { colors, radii, spacing } from "@/constants/theme";
import { api } from "@/lib/api";
import { useViewerZone } from "@/lib/current-user";
import { useAction } from "@/lib/use-action";

import { refreshAfterModerating } from "./moderation-queries";

type Props = { report: ReportForReview };

export function ReportCard({ report }: Props): ReactNode {
  const { t } = useTranslation("moderation");
  const zone = useViewerZone();
  return (
    <Card role="article">
      <Row wrap>
        <Badge label={t(`reports.kind.${report.targetType}`)} tone="accent" />
        {report.item?.hidden && (
          <Badge label={t("reports.hidden")} tone="warning" icon="eyeSlash" />
        )}
        <Text variant="small" color="secondary" align="right" style={styles.time}>
          {formatInZone(report.createdAt, zone, t("reports.timePattern"))}
        </Text>
      </Row>
      <ReportedItem report={report} />
      <Column gap="xxs">
        <Text variant="smallStrong" color="secondary">
          {t("reports.by", { name: report.reporter.displayName })}
        </Text>
        {report.reason ? <Text selectable>{report.reason}</Text> : null}
      </Column>
      <Decisions report={report} />
    </Card>
  );
}

function ReportedItem({ report: { item } }: Props): ReactNode {
  const { t } = useTranslation("moderation");
  if (!item) return <Text color="secondary">{t("reports.gone")}</Text>;
  const { author, title, body } = item;
  return (
    <View style={styles.item}>
      <ListRow
        leading={<Avatar user={author} size="sm" />}
        title={author.displayName}
        onPress={() => router.push(`/users/${author.id}`)}
      />
      {title || body ? (
        <Column gap="xs" style={styles.words}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          {body ? <Text selectable>{body}</Text> : null}
        </Column>
      ) : null}
    </View>
  );
}

function Decisions({ report: { id, status, targetType, targetId, item } }: Props): ReactNode {
  const { t } = useTranslation("moderation");
  const toggle = item?.hidden ? "unhide" : "hide";
  const hiding = useAction({
    mutationFn: () =>
      api[`${toggle}${targetType === "listing" ? "Listing" : "Message"}`]({ id: targetId }),
    onSuccess: refreshAfterModerating,
  });
  const resolving = useAction({
    mutationFn: () => api.resolveReport({ id }),
    onSuccess: () => {
      showToast(t("reports.resolved"));
      return refreshAfterModerating();
    },
  });

  if (!item && status === "resolved") return null;
  return (
    <>
      <ErrorBanner error={hiding.error ?? resolving.error} />
      <Row wrap>
        {item && targetType === "user" && (
          <ConfirmedAction
            variant="danger"
            texts={t("reset", { returnObjects: true, name: item.author.displayName })}
            perform={() => api.resetProfile({ id: item.author.id }).then(refreshAfterModerating)}
            style={styles.action}
          />
        )}
        {item && targetType !== "user" && (
          <Button
            variant={item.hidden ? "secondary" : "danger"}
            icon={item.hidden ? "eye" : "eyeSlash"}
            label={t(`reports.${toggle}`)}
            busy={hiding.busy}
            onPress={hiding.run}
            style={styles.action}
          />
        )}
        {status === "open" && (
          <Button
            icon="check"
            label={t("reports.resolve")}
            busy={resolving.busy}
            onPress={resolving.run}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1 },
  item: {
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  words: { padding: spacing.lg, paddingTop: 0 },
  action: { flexGrow: 1 },
});
