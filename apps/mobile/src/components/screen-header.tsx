import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/constants/theme";
import { goBack } from "@/lib/navigation";
import { useAndroidBack } from "@/lib/use-android-back";

import { IconButton } from "./icon-button";
import { Column, Row } from "./stack";
import { Text } from "./text";

export type HeaderProps = {
  /** Text, or a node that takes the title's place. */
  title: ReactNode;
  /** One of the three tabs: a large title and no back button. */
  tab?: boolean;
  /** Where Back leads when there is no history. The Feed by default. */
  backTo?: Href;
  actions?: ReactNode;
};

export function ScreenHeader({ title, tab = false, backTo, actions }: HeaderProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Row gap="xs" style={[styles.content, tab && styles.tabContent]}>
        {!tab && <BackButton fallback={backTo} />}
        <Column grow>
          {typeof title === "string" ? (
            <Text role="heading" variant={tab ? "title" : "heading"} numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </Column>
        {actions}
      </Row>
    </View>
  );
}

function BackButton({ fallback = "/" }: { fallback?: Href }): ReactNode {
  const { t } = useTranslation();
  useAndroidBack(fallback);
  return (
    <IconButton icon="arrowLeft" weight="bold" label={t("back")} onPress={() => goBack(fallback)} />
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  content: {
    width: "100%",
    maxWidth: sizes.content,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  tabContent: { paddingLeft: spacing.lg },
});
