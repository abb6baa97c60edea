import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";

export function EditProfileButton(): ReactNode {
  const { t } = useTranslation("profile");
  return (
    <Button
      variant="secondary"
      icon="pencilSimple"
      label={t("edit.title")}
      onPress={() => router.push("/profile/edit")}
    />
  );
}
