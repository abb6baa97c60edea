import type { PublicUser } from "@tabletop/domain";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { avatarColors, radii, sizes } from "@/constants/theme";
import { serverUrl } from "@/lib/server-url";

import { Icon } from "./icon";
import { Text } from "./text";

/** The share of a frame's side that its transparent centre takes. */
const FRAME_OPENING = 0.76;
const INITIAL_SCALE = 0.42;

type Props = {
  user: Pick<PublicUser, "id" | "displayName" | "avatarUrl" | "frame" | "role">;
  size?: keyof typeof sizes.avatar;
};

/** Takes the same room with or without a frame, so that rows stay aligned. */
export function Avatar({ user, size = "md" }: Props): ReactNode {
  const { t } = useTranslation();
  const { displayName: name, avatarUrl, frame } = user;
  const side = sizes.avatar[size];
  // One point more than the opening leaves no gap under the frame's soft edge.
  const face = frame ? Math.ceil(side * FRAME_OPENING) + 1 : side;

  return (
    <View
      accessible
      role="img"
      aria-label={
        frame ? t("avatar.framed", { name, frame: frame.name }) : t("avatar.plain", { name })
      }
      style={[styles.centred, { width: side, height: side }]}
    >
      <View
        style={[
          styles.centred,
          styles.face,
          { width: face, height: face, backgroundColor: colorFor(user.id) },
        ]}
      >
        {user.role === "bot" ? (
          <Icon name="robot" size={size === "xs" ? "sm" : "lg"} color="onAvatar" weight="fill" />
        ) : (
          <Text
            variant="heading"
            color="onAvatar"
            allowFontScaling={false}
            selectable={false}
            style={{ fontSize: face * INITIAL_SCALE, lineHeight: face }}
          >
            {Array.from(name)[0]?.toUpperCase()}
          </Text>
        )}
        {avatarUrl ? <Layer path={avatarUrl} /> : null}
      </View>
      {frame && <Layer path={frame.imageUrl} />}
    </View>
  );
}

function Layer({ path }: { path: string }): ReactNode {
  return (
    <Image
      source={serverUrl(path)}
      recyclingKey={path}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

function colorFor(id: string): string | undefined {
  const sum = Array.from(id).reduce((total, character) => total + character.charCodeAt(0), 0);
  return avatarColors[sum % avatarColors.length];
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  face: { borderRadius: radii.pill, overflow: "hidden" },
});
