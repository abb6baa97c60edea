import { zodResolver } from "@hookform/resolvers/zod";
import { forgotPasswordInput } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { api } from "@/lib/api";
import { goBack } from "@/lib/navigation";
import { useSession } from "@/lib/session";
import { useFormAction } from "@/lib/use-action";

import { AuthCard } from "./auth-card";
import { emailInput } from "./input-kinds";

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  // The helper bot also sends people here who are still logged in.
  const user = useSession((session) => session.user);
  const form = useForm({
    resolver: zodResolver(forgotPasswordInput),
    defaultValues: { email: user?.email ?? "" },
  });
  const request = useFormAction(form, {
    mutationFn: async (body) => {
      await api.forgotPassword({ body });
      return body.email;
    },
  });

  return (
    <AuthCard
      title={t("forgot.title")}
      intro={t("forgot.intro")}
      below={
        <Button
          variant="ghost"
          label={t(user ? "common:back" : "toLogin")}
          onPress={() => goBack("/login")}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t("email")}
        {...emailInput}
        enterKeyHint="send"
        onSubmitEditing={request.submit}
      />
      {request.result ? (
        <Banner tone="success" message={t("forgot.sent", { email: request.result })} />
      ) : null}
      <ErrorBanner error={request.error} />
      <Button label={t("forgot.submit")} busy={request.busy} onPress={request.submit} />
    </AuthCard>
  );
}
