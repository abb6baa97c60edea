import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScrollScreen } from "@/components/screen";
import { LogOutButton } from "@/features/auth/log-out-button";

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen tab title={t("tabs.profile")}>
      <LogOutButton />
    </ScrollScreen>
  );
}
