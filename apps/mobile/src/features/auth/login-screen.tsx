import { zodResolver } from "@hookform/resolvers/zod";
import { logInInput, type User } from "@tabletop/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { showToast } from "@/components/toast";
import { api } from "@/lib/api";
import { logOut } from "@/lib/log-out";
import { startSession, useSession } from "@/lib/session";
import { useFormAction } from "@/lib/use-action";

import { AuthCard } from "./auth-card";
import { RedirectToDestination } from "./destination";
import { emailInput, leadsTo } from "./input-kinds";
import { ResendButton } from "./resend-button";

export function LoginScreen(): ReactNode {
  const user = useSession((session) => session.user);
  if (!user) return <LoginForm />;
  return user.emailVerified ? <RedirectToDestination /> : <UnverifiedLogin user={user} />;
}

function LoginForm(): ReactNode {
  const { t } = useTranslation("auth");
  const expired = useSession((session) => session.expired);
  const form = useForm({
    resolver: zodResolver(logInInput),
    defaultValues: { email: "", password: "" },
  });
  const logIn = useFormAction(form, {
    mutationFn: (body) => api.logIn({ body }),
    onSuccess: (login) => {
      if (login.deletionCancelled) showToast(t("login.deletionCancelled"));
      startSession(login);
    },
  });

  return (
    <AuthCard
      title={t("login.title")}
      intro={t("login.intro")}
      below={
        <Button
          variant="ghost"
          label={t("login.toSignUp")}
          onPress={() => router.replace("/sign-up")}
        />
      }
    >
      {expired && <Banner message={t("login.expired")} />}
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
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={logIn.submit}
      />
      <ErrorBanner error={logIn.error} />
      <Button label={t("login.submit")} busy={logIn.busy} onPress={logIn.submit} />
      <Button
        variant="ghost"
        label={t("login.forgot")}
        onPress={() => router.push("/forgot-password")}
      />
    </AuthCard>
  );
}

function UnverifiedLogin({ user }: { user: User }): ReactNode {
  const { t } = useTranslation("auth");
  const [browsing, setBrowsing] = useState(false);
  if (browsing) return <RedirectToDestination />;
  return (
    <AuthCard
      title={t("login.title")}
      below={<Button variant="ghost" label={t("login.otherAccount")} onPress={logOut} />}
    >
      <Banner
        tone="warning"
        title={t("login.unverifiedTitle")}
        message={t("prompt.message", { email: user.email })}
      />
      <ResendButton variant="solid" />
      <Button variant="secondary" label={t("browse")} onPress={() => setBrowsing(true)} />
    </AuthCard>
  );
}
