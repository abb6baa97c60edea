import type { Conversation } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/list-states";
import { Text } from "@/components/text";
import { radii, shadow, sizes, spacing } from "@/constants/theme";

import type { History } from "./engine/history";
import { hasOlder } from "./engine/timeline";

/** The same height in every state, so that the messages under it never shift. */
export function ListTop({ history }: { history: History }): ReactNode {
  const { t } = useTranslation("chat");
  const { timeline, loaded, loadingOlder } = useStore(history.store);
  return (
    <View style={styles.top}>
      {loaded && !hasOlder(timeline) ? (
        <Text variant="caption" color="secondary" align="center">
          {t("list.start")}
        </Text>
      ) : (
        <Button
          variant="ghost"
          label={t("list.older")}
          busy={loadingOlder}
          onPress={loaded ? history.loadOlder : history.refresh}
        />
      )}
    </View>
  );
}

export function NothingSaid({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation("chat");
  const { kind, title: name } = conversation;
  return kind === "party" ? (
    <EmptyState icon="users" title={t("list.emptyParty")} hint={t("list.emptyPartyHint")} />
  ) : (
    <EmptyState
      icon="chatCircle"
      title={t("list.emptyDirect")}
      hint={t("list.emptyDirectHint", { name })}
    />
  );
}

export function LatestPill({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation("chat");
  return (
    <View style={styles.floating}>
      <Button
        variant={count > 0 ? "solid" : "secondary"}
        icon="arrowDown"
        label={count > 0 ? t("list.arrived", { count }) : t("list.toLatest")}
        onPress={onPress}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { height: sizes.row, alignItems: "center", justifyContent: "flex-end" },
  floating: { position: "absolute", bottom: spacing.md, alignSelf: "center" },
  pill: { borderRadius: radii.pill, boxShadow: shadow },
});
