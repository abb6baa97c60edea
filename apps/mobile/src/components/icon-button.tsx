import type { IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, radii } from "@/constants/theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  weight?: IconWeight;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  weight,
  disabled,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size="lg" color={color} weight={weight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
