import type { Message } from "@tabletop/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { useReportContent } from "@/features/moderation/report-sheet";

type Props = { message: Message; visible: boolean; onClose: () => void };

/** Stays mounted while closed, so that a typed reason is still there on reopening. */
export function MessageSheet({
  message: { id, body, sender },
  visible,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation("chat");
  const [reporting, setReporting] = useState(false);
  const report = useReportContent({ type: "message", id }, close);

  function close(): void {
    setReporting(false);
    onClose();
  }

  function openProfile(): void {
    onClose();
    router.push(`/users/${sender.id}`);
  }

  if (reporting) return <Sheet visible={visible} onClose={close} {...report} />;
  return (
    <Sheet
      visible={visible}
      title={t("message.optionsTitle", { name: sender.displayName })}
      onClose={onClose}
    >
      <Card>
        <Text selectable numberOfLines={4}>
          {body}
        </Text>
      </Card>
      <Button
        variant="secondary"
        icon="userCircle"
        label={t("message.profile")}
        onPress={openProfile}
      />
      <Button
        variant="danger"
        icon="flag"
        label={t("message.report")}
        onPress={() => setReporting(true)}
      />
    </Sheet>
  );
}
