import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Text } from "@/components/text";
import { logOut } from "@/lib/log-out";
import { useSession } from "@/lib/session";

import { AuthCard } from "./auth-card";
import { RedirectToDestination } from "./destination";
import { RecheckButton } from "./recheck-button";
import { ResendButton } from "./resend-button";

export function VerifyPendingScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const user = useSession((session) => session.user);
  const [browsing, setBrowsing] = useState(false);

  if (!user) return <Redirect href="/login" />;
  if (user.emailVerified || browsing) return <RedirectToDestination />;
  return (
    <AuthCard
      title={t("pending.title")}
      intro={t("pending.intro")}
      below={<Button variant="ghost" label={t("pending.wrongAddress")} onPress={logOut} />}
    >
      <Text variant="bodyStrong" selectable>
        {user.email}
      </Text>
      <RecheckButton />
      <ResendButton />
      <Button variant="ghost" label={t("browse")} onPress={() => setBrowsing(true)} />
    </AuthCard>
  );
}
