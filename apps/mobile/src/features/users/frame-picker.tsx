import type { Frame, PublicUser } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/avatar";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";

type Props = {
  label: string;
  /** Whose picture the frames are tried on. */
  user: PublicUser;
  /** Null offers "No frame". */
  frames: (Frame | null)[];
  value: string | null;
  onChange: (frameId: string | null) => void;
};

export function FramePicker({ label, user, frames, value, onChange }: Props): ReactNode {
  const { t } = useTranslation("profile");
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wrap>
      {frames.map((frame) => {
        const { id = null, name = t("frames.none") } = frame ?? {};
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={[styles.choice, id === value && styles.chosen]}
          >
            <View aria-hidden>
              <Avatar user={{ ...user, frame }} size="xl" />
            </View>
            <Text variant="caption" color={id === value ? "accent" : "secondary"} align="center">
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    width: sizes.avatar.xl + spacing.lg,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
