import { zodResolver } from "@hookform/resolvers/zod";
import { limits, signUpInput } from "@tabletop/domain";
import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { api } from "@/lib/api";
import { useDeviceZone } from "@/lib/device-zone";
import { startSession, useSession } from "@/lib/session";
import { useFormAction } from "@/lib/use-action";
import { useAndroidBack } from "@/lib/use-android-back";

import { AuthCard } from "./auth-card";
import { emailInput, leadsTo } from "./input-kinds";

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const signedIn = useSession((session) => session.user !== null);
  const timezone = useDeviceZone();
  const form = useForm({
    resolver: zodResolver(signUpInput),
    defaultValues: { displayName: "", email: "", password: "", timezone },
  });
  const signUp = useFormAction(form, {
    mutationFn: (body) => api.signUp({ body }),
    onSuccess: startSession,
    fieldByCode: { email_taken: "email" },
  });
  useAndroidBack("/login");

  if (signedIn) return <Redirect href="/verify-pending" />;
  return (
    <AuthCard
      title={t("signUp.title")}
      intro={t("signUp.intro")}
      below={
        <Button
          variant="ghost"
          label={t("signUp.toLogin")}
          onPress={() => router.replace("/login")}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("signUp.displayName")}
        hint={t("signUp.displayNameHint")}
        autoComplete="nickname"
        autoCorrect={false}
        {...leadsTo(() => form.setFocus("email"))}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t("email")}
        {...emailInput}
        {...leadsTo(() => form.setFocus("password"))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t("password")}
        hint={t("passwordHint", { min: limits.password.min })}
        password
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={signUp.submit}
      />
      <ErrorBanner error={signUp.error} />
      <Button label={t("signUp.submit")} busy={signUp.busy} onPress={signUp.submit} />
    </AuthCard>
  );
}
