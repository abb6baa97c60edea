import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { colors, sizes, spacing } from "@/constants/theme";

import { Icon, type IconName } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the caret. In a row with `onPress` it must not be a control itself. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  danger = false,
  disabled,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? "danger" : "secondary"} />}
      {leading}
      <Column gap="xxs" grow>
        <Text color={danger ? "danger" : "text"}>{title}</Text>
        {subtitle ? (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && !danger && <Icon name="caretRight" size="sm" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

type SwitchProps = Pick<Props, "title" | "subtitle" | "icon" | "disabled"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so that its target is more than the small track. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchProps): ReactNode {
  return (
    <View>
      <View aria-hidden>
        <ListRow {...row} trailing={<SwitchPicture value={value} />} />
      </View>
      <Touchable
        role="switch"
        aria-label={row.title}
        accessibilityHint={row.subtitle}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function SwitchPicture({ value }: { value: boolean }): ReactNode {
  return (
    <View {...WEB_INERT}>
      <Switch
        value={value}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.text}
        {...WEB_THUMB}
      />
    </View>
  );
}

// Props that only react-native-web reads.
const WEB_INERT: object = { inert: true };
const WEB_THUMB: object = { activeThumbColor: colors.text };

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
