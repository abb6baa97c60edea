import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { api, refreshSessionQuietly } from "@/lib/api";
import { hasCode } from "@/lib/errors";
import { goBack, restartAt } from "@/lib/navigation";
import { useSession } from "@/lib/session";
import { useAction } from "@/lib/use-action";

import { AuthCard } from "./auth-card";
import { ResendButton } from "./resend-button";
import { useLinkToken } from "./use-link-token";

export function VerifyScreen(): ReactNode {
  const token = useLinkToken();
  return <Confirmation key={token} token={token} />;
}

/** Mail scanners open links, so nothing happens until Confirm. */
function Confirmation({ token }: { token: string }): ReactNode {
  const { t } = useTranslation("auth");
  const signedIn = useSession((session) => session.user !== null);
  const verify = useAction({
    mutationFn: () => api.verifyEmail({ body: { token } }),
    onSuccess: refreshSessionQuietly,
  });

  if (verify.result) {
    return (
      <AuthCard
        title={t(verify.result.alreadyVerified ? "verify.alreadyTitle" : "verify.doneTitle")}
        intro={t("verify.doneIntro")}
      >
        <Button label={t("verify.continue")} onPress={goBack} />
      </AuthCard>
    );
  }

  if (!token || hasCode(verify.error, "link_expired")) {
    return (
      <AuthCard title={t("link.unusableTitle")} intro={t("link.unusableIntro")}>
        <ResendButton variant="solid" />
        {signedIn ? (
          <Button variant="secondary" label={t("verify.continue")} onPress={goBack} />
        ) : (
          <Button label={t("verify.logInToResend")} onPress={() => restartAt("/login")} />
        )}
      </AuthCard>
    );
  }

  return (
    <AuthCard title={t("verify.title")} intro={t("verify.intro")}>
      <ErrorBanner error={verify.error} />
      <Button label={t("verify.submit")} busy={verify.busy} onPress={verify.run} />
    </AuthCard>
  );
}
