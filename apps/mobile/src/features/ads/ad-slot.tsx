import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { colors } from "@/constants/theme";

import type { AdCard } from "./ad-source";
import { createHouseAds } from "./house-ads";

const source = createHouseAds();
const adsBySlot: AdCard[] = [];

/** A place in the Feed keeps its ad, however often it scrolls in and out of view. */
function adFor(slot: number): AdCard {
  return (adsBySlot[slot] ??= source.next());
}

export function AdSlot({ slot }: { slot: number }): ReactNode {
  const { t } = useTranslation("ads");
  const { icon, title, body, action, href } = adFor(slot);
  return (
    <Card role="article" aria-label={t("name", { title })} style={styles.card}>
      <Row gap="md" align="flex-start">
        <Icon name={icon} size="xl" color="accent" />
        <Column gap="xxs" grow>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="secondary">
            {body}
          </Text>
        </Column>
        <Badge label={t("label")} />
      </Row>
      <Button label={action} variant="secondary" onPress={() => router.navigate(href)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: "dashed", borderColor: colors.outline, backgroundColor: colors.canvas },
});
