import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { api } from "@/lib/api";
import { setSessionUser } from "@/lib/session";
import { useAction } from "@/lib/use-action";

export function RecheckButton(): ReactNode {
  const { t } = useTranslation("auth");
  const recheck = useAction({
    mutationFn: () => api.getStatus(),
    onSuccess: ({ user }) => setSessionUser(user),
  });
  return (
    <>
      {recheck.result?.user.emailVerified === false && (
        <Banner tone="warning" message={t("pending.notYet")} />
      )}
      <ErrorBanner error={recheck.error} />
      <Button label={t("pending.recheck")} busy={recheck.busy} onPress={recheck.run} />
    </>
  );
}
