import { limits } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Sheet } from "@/components/sheet";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { showToast } from "@/components/toast";
import { rememberDestination } from "@/features/auth/destination";
import { api } from "@/lib/api";
import { endSession } from "@/lib/session";
import { useAction } from "@/lib/use-action";

const days = limits.deletionGraceDays;

type Props = { visible: boolean; onClose: () => void };

export function DeleteAccountSheet({ visible, onClose }: Props): ReactNode {
  const { t } = useTranslation("settings");
  const word = t("delete.word");
  const [typed, setTyped] = useState("");
  const confirmed = typed.trim() === word;
  const deletion = useAction({
    mutationFn: () => api.requestDeletion(),
    onSuccess: () => {
      // The closing socket can end the login first, as though it had expired on this screen.
      rememberDestination();
      endSession();
      showToast(t("delete.done", { days }), "accent");
    },
  });

  function close(): void {
    setTyped("");
    deletion.reset();
    onClose();
  }

  const wrongCase = !confirmed && typed.trim().toUpperCase() === word;
  return (
    <Sheet
      visible={visible}
      title={t("delete.title")}
      onClose={close}
      footer={
        <>
          <TextField
            label={t("delete.confirmation", { word })}
            error={wrongCase ? t("delete.capitals") : undefined}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <ErrorBanner error={deletion.error} />
          <Button
            variant="danger"
            label={t("delete.submit")}
            disabled={!confirmed}
            busy={deletion.busy}
            onPress={deletion.run}
          />
        </>
      }
    >
      <Banner message={t("delete.cancelling", { days })} />
      {(["now", "erased", "remains"] as const).map((part) => (
        <Column key={part} gap="xxs">
          <Text variant="smallStrong">{t(`delete.${part}.title`, { days })}</Text>
          <Text variant="small" color="secondary">
            {t(`delete.${part}.text`)}
          </Text>
        </Column>
      ))}
    </Sheet>
  );
}
