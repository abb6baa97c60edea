import type { Character } from "@tabletop/domain";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { colors, radii, sizes } from "@/constants/theme";
import { serverUrl } from "@/lib/server-url";

type Props = { character: Pick<Character, "name" | "artUrl">; size: keyof typeof sizes.avatar };

/** Square, so that a character is never taken for a person. */
export function Portrait({ character: { name, artUrl }, size }: Props): ReactNode {
  const { t } = useTranslation("characters");
  const side = sizes.avatar[size];
  return (
    <View style={[styles.box, { width: side, height: side }]}>
      {artUrl ? (
        <Image
          source={serverUrl(artUrl)}
          recyclingKey={artUrl}
          accessibilityLabel={t("art", { name })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="sword" size={size === "hero" ? "xl" : "lg"} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.highlight,
  },
});
