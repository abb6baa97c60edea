import type { PublicUser } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/avatar";
import { Icon } from "@/components/icon";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { spacing } from "@/constants/theme";

type Props = { user: PublicUser; note: string; caret?: boolean };

/** A GM or an applicant, leading to their profile. Takes the rest of its row. */
export function PersonLink({ user, note, caret }: Props): ReactNode {
  return (
    <Touchable role="link" onPress={() => router.push(`/users/${user.id}`)} style={styles.link}>
      <Avatar user={user} />
      <Column gap="xxs" grow>
        <Text variant="smallStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      </Column>
      {caret && <Icon name="caretRight" size="sm" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
