import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/text";
import { useOnline } from "@/lib/connectivity";

/** Says why the button beside it is disabled, while offline. */
export function OfflineNote({ action }: { action: "apply" | "post" | "change" }): ReactNode {
  const { t } = useTranslation("listings");
  if (useOnline()) return null;
  return (
    <Text variant="small" color="secondary" align="center">
      {t(`offline.${action}`)}
    </Text>
  );
}
