import type { Conversation, User } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { spacing } from "@/constants/theme";
import { requireVerified } from "@/lib/verify-prompt";

const ICONS = { readOnly: "info", blocked: "prohibit", unverified: "envelopeSimple" } as const;
type Reason = keyof typeof ICONS;

/** Why this user can't write here, if they can't. */
export function closedReason({ readOnly, blocked }: Conversation, me: User): Reason | null {
  if (readOnly) return "readOnly";
  if (blocked) return "blocked";
  return me.emailVerified ? null : "unverified";
}

/** Takes the composer's place. */
export function ClosedNotice({ reason }: { reason: Reason }): ReactNode {
  const { t } = useTranslation("chat");
  return (
    <View style={styles.notice}>
      <Banner tone="neutral" icon={ICONS[reason]} message={t(`closed.${reason}`)}>
        {reason === "unverified" && <Button label={t("closed.verify")} onPress={requireVerified} />}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md } });
