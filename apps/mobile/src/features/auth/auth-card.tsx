import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { ScrollScreen } from "@/components/screen";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { radii, sizes, spacing } from "@/constants/theme";

const MARK: number = require("../../../assets/splash.png");

type Props = { title: string; intro?: string; children: ReactNode; below?: ReactNode };

export function AuthCard({ title, intro, children, below }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Column gap="lg" justify="center" style={styles.column}>
        <Column gap="sm" align="center">
          <Image source={MARK} accessibilityLabel="" style={styles.mark} />
          <Text variant="heading" align="center">
            {t("appName")}
          </Text>
        </Column>
        <Card style={styles.card}>
          <Column gap="xs" style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {intro ? <Text color="secondary">{intro}</Text> : null}
          </Column>
          {children}
        </Card>
        {below}
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: "100%", maxWidth: sizes.narrowContent, alignSelf: "center" },
  mark: { width: sizes.avatar.xl, height: sizes.avatar.xl },
  card: { padding: spacing.xl, borderRadius: radii.panel },
  heading: { marginBottom: spacing.xs },
});
