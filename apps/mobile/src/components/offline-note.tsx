import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "@/lib/connectivity";

import { Text } from "./text";

/** Says why the button beside it is disabled, while offline. */
export function OfflineNote({ action }: { action: "apply" | "post" | "change" }): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Text variant="small" color="secondary" align="center">
      {t(`offline.${action}`)}
    </Text>
  );
}
