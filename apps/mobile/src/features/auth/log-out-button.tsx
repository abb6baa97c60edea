import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { logOut } from "@/lib/api";

export function LogOutButton(): ReactNode {
  const { t } = useTranslation("auth");
  return <Button variant="danger" icon="signOut" label={t("logOut")} onPress={logOut} />;
}
