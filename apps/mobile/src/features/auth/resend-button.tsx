import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { Banner } from "@/components/banner";
import { Button, type ButtonProps } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Column } from "@/components/stack";
import { api, refreshSession } from "@/lib/api";
import { hasCode } from "@/lib/errors";
import { useSession } from "@/lib/session";
import { useAction } from "@/lib/use-action";
import { useSecondsUntil } from "@/lib/use-now";

/** For each account, when its wait ends. The server holds the wait; every button counts it down. */
const useWaits = create<Record<string, number>>(() => ({}));

function startWait(userId: string, seconds: number): void {
  useWaits.setState({ [userId]: Date.now() + seconds * 1000 });
}

/** Renders nothing once the account is verified. */
export function ResendButton({ variant = "secondary" }: Pick<ButtonProps, "variant">): ReactNode {
  const { t } = useTranslation("auth");
  const user = useSession((session) => session.user);
  const userId = user?.id ?? "";
  const seconds = useSecondsUntil(useWaits((waits) => waits[userId] ?? 0));
  const resend = useAction({
    mutationFn: () => api.resendVerification(),
    onSuccess: async ({ alreadyVerified, retryAfterSec }) => {
      if (alreadyVerified) await refreshSession();
      else startWait(userId, retryAfterSec);
    },
    onError: (error) => {
      if (hasCode(error, "rate_limited")) startWait(userId, error.retryAfterSec ?? 0);
    },
  });

  if (!user || user.emailVerified) return null;
  const waiting = seconds > 0;
  return (
    <Column>
      {resend.result && <Banner tone="success" message={t("resend.sent", { email: user.email })} />}
      {hasCode(resend.error, "rate_limited") ? (
        waiting && <Banner message={t("resend.recent")} />
      ) : (
        <ErrorBanner error={resend.error} />
      )}
      <Button
        variant={variant}
        label={waiting ? t("resend.countdown", { seconds }) : t("resend.label")}
        busy={resend.busy}
        disabled={waiting}
        onPress={resend.run}
      />
    </Column>
  );
}
