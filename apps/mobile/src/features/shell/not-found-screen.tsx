import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { restartAt } from "@/lib/navigation";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t("notFound.title")}
        hint={t("notFound.hint")}
        action={{ label: t("toFeed"), onPress: () => restartAt("/") }}
      />
    </Screen>
  );
}
