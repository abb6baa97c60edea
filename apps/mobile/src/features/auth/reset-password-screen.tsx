import { zodResolver } from "@hookform/resolvers/zod";
import { limits, resetPasswordInput } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { showToast } from "@/components/toast";
import { api } from "@/lib/api";
import { hasCode } from "@/lib/errors";
import { logOut } from "@/lib/log-out";
import { restartAt } from "@/lib/navigation";
import { useFormAction } from "@/lib/use-action";

import { AuthCard } from "./auth-card";
import { useLinkToken } from "./use-link-token";

export function ResetPasswordScreen(): ReactNode {
  const token = useLinkToken();
  return <ResetForm key={token} token={token} />;
}

function ResetForm({ token }: { token: string }): ReactNode {
  const { t } = useTranslation("auth");
  const form = useForm({
    resolver: zodResolver(resetPasswordInput),
    defaultValues: { token, password: "" },
  });
  const reset = useFormAction(form, {
    mutationFn: (body) => api.resetPassword({ body }),
    onSuccess: () => {
      logOut();
      showToast(t("reset.done"));
      restartAt("/login");
    },
  });
  const toLogin = (
    <Button variant="ghost" label={t("toLogin")} onPress={() => restartAt("/login")} />
  );

  if (!token || hasCode(reset.error, "link_expired")) {
    return (
      <AuthCard title={t("link.unusableTitle")} intro={t("link.unusableIntro")} below={toLogin}>
        <Button label={t("reset.newLink")} onPress={() => router.replace("/forgot-password")} />
      </AuthCard>
    );
  }

  return (
    <AuthCard title={t("reset.title")} intro={t("reset.intro")} below={toLogin}>
      <FormTextField
        control={form.control}
        name="password"
        label={t("reset.password")}
        hint={t("passwordHint", { min: limits.password.min })}
        password
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={reset.submit}
      />
      <ErrorBanner error={reset.error} />
      <Button label={t("reset.submit")} busy={reset.busy} onPress={reset.submit} />
    </AuthCard>
  );
}
