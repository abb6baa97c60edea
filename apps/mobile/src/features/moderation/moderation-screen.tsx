import { reportStatuses } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SelectableChip } from "@/components/chip";
import { IconButton } from "@/components/icon-button";
import { EmptyState } from "@/components/list-states";
import { KeyboardScreen, Screen } from "@/components/screen";
import { Row } from "@/components/stack";
import { spacing } from "@/constants/theme";
import { useCurrentUser } from "@/lib/current-user";
import { goBack } from "@/lib/navigation";

import { MemberSearch } from "./member-search";
import { refreshAfterModerating } from "./moderation-queries";
import { ReportList } from "./report-list";

const SECTIONS = [...reportStatuses, "frames"] as const;

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation("moderation");
  const { role } = useCurrentUser();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("open");

  if (role !== "moderator") {
    return (
      <Screen title={t("panel.title")} backTo="/profile">
        <EmptyState
          icon="shieldCheck"
          title={t("panel.refusedTitle")}
          hint={t("panel.refusedHint")}
          action={{ label: t("panel.back"), onPress: () => goBack("/profile") }}
        />
      </Screen>
    );
  }

  return (
    <KeyboardScreen
      title={t("panel.title")}
      backTo="/profile"
      actions={
        <IconButton
          icon="arrowClockwise"
          label={t("panel.refresh")}
          onPress={() => void refreshAfterModerating()}
        />
      }
    >
      <Row
        role="radiogroup"
        aria-label={t("panel.sections")}
        wrap
        rowGap="none"
        style={styles.sections}
      >
        {SECTIONS.map((name) => (
          <SelectableChip
            key={name}
            role="radio"
            label={t(`panel.${name}`)}
            selected={name === section}
            onPress={() => setSection(name)}
          />
        ))}
      </Row>
      {section === "frames" ? <MemberSearch /> : <ReportList key={section} status={section} />}
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
