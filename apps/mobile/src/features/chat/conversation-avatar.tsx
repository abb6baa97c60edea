import type { Conversation, PublicUser } from "@tabletop/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/avatar";
import { Icon } from "@/components/icon";
import { colors, radii, sizes } from "@/constants/theme";
import { useCurrentUser } from "@/lib/current-user";

/** The other side of a direct conversation. */
export function usePartner({ kind, members }: Conversation): PublicUser | undefined {
  const me = useCurrentUser();
  return kind === "direct" ? members.find(({ id }) => id !== me.id) : undefined;
}

type Props = { conversation: Conversation; size: keyof typeof sizes.avatar };

/** People are round and parties are square. */
export function ConversationAvatar({ conversation, size }: Props): ReactNode {
  const partner = usePartner(conversation);
  // The title beside it says the same.
  if (partner)
    return (
      <View aria-hidden>
        <Avatar user={partner} size={size} />
      </View>
    );
  const side = sizes.avatar[size];
  return (
    <View style={[styles.party, { width: side, height: side }]}>
      <Icon name="diceFive" size="lg" color="accent" weight="fill" />
    </View>
  );
}

const styles = StyleSheet.create({
  party: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
});
