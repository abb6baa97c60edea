import type { Profile } from "@tabletop/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ErrorBanner } from "@/components/error-banner";
import { Column, Row } from "@/components/stack";
import { ReportSheet } from "@/features/moderation/report-sheet";
import { changeProfile } from "@/features/users/use-profile";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { useAction } from "@/lib/use-action";
import { requireVerified } from "@/lib/verify-prompt";

type Props = { profile: Profile };

/** Message, Report and Block. The bot can only be messaged. */
export function ContactActions({ profile }: Props): ReactNode {
  const { t } = useTranslation("profile");
  return (
    <Column gap="sm">
      {profile.blockedByMe ? (
        <Banner tone="neutral" icon="prohibit" message={t("block.notice")} />
      ) : (
        <MessageButton profile={profile} />
      )}
      {profile.role !== "bot" && <SafetyActions profile={profile} />}
    </Column>
  );
}

function MessageButton({ profile }: Props): ReactNode {
  const { t } = useTranslation("profile");
  const open = useAction({
    mutationFn: () => api.openDirect({ body: { userId: profile.id } }),
    onSuccess: ({ id }) => router.push(`/chat/${id}`),
  });
  return (
    <>
      <ErrorBanner error={open.error} />
      <Button
        icon="chatCircle"
        label={t("message")}
        busy={open.busy}
        onPress={() => requireVerified() && open.run()}
      />
    </>
  );
}

function SafetyActions({ profile: { id, displayName, blockedByMe } }: Props): ReactNode {
  const { t } = useTranslation("profile");
  const [sheet, setSheet] = useState<"report" | "block" | null>(null);
  const block = useAction({
    mutationFn: (blocked: boolean) => (blocked ? api.blockUser({ id }) : api.unblockUser({ id })),
    onSuccess: (_, blocked) => {
      setSheet(null);
      changeProfile(id, () => ({ blockedByMe: blocked }));
      // Conversations and applications between the two change with it.
      void queryClient.invalidateQueries();
    },
  });

  function close(): void {
    setSheet(null);
    block.reset();
  }

  return (
    <>
      <Row>
        <Button
          variant="secondary"
          icon="flag"
          label={t("report")}
          onPress={() => setSheet("report")}
          style={styles.half}
        />
        <Button
          variant="secondary"
          icon="prohibit"
          label={t(blockedByMe ? "block.undo" : "block.open")}
          busy={blockedByMe && block.busy}
          onPress={() => (blockedByMe ? block.run(false) : setSheet("block"))}
          style={styles.half}
        />
      </Row>
      {blockedByMe && <ErrorBanner error={block.error} />}
      <ReportSheet target={sheet === "report" ? { type: "user", id } : null} onClose={close} />
      <ConfirmSheet
        visible={sheet === "block"}
        danger
        title={t("block.title", { name: displayName })}
        message={t("block.message")}
        confirmLabel={t("block.confirm")}
        busy={block.busy}
        error={block.error}
        onConfirm={() => block.run(true)}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
