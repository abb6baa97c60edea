import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { refreshSessionQuietly } from "@/lib/api";
import { useCurrentUser } from "@/lib/current-user";
import { setVerifyPromptOpen, useVerifyPrompt } from "@/lib/verify-prompt";

import { RecheckButton } from "./recheck-button";
import { ResendButton } from "./resend-button";

function close(): void {
  setVerifyPromptOpen(false);
}

export function VerifyPromptSheet(): ReactNode {
  const { t } = useTranslation("auth");
  const { email, emailVerified } = useCurrentUser();
  const { open } = useVerifyPrompt();

  useEffect(() => {
    // The link may have been opened on another device.
    if (open) refreshSessionQuietly();
  }, [open]);
  useEffect(() => close, [emailVerified]);

  return (
    <Sheet visible={open} title={t("prompt.title")} onClose={close}>
      <Text color="secondary">{t("prompt.message", { email })}</Text>
      <RecheckButton />
      <ResendButton />
    </Sheet>
  );
}
