import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { discardCache } from "@/providers/stored-cache";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="diceFive"
        title={t("crash.title")}
        hint={t("crash.hint")}
        // Stored data from another version of the app would crash it again.
        action={{ label: t("tryAgain"), onPress: () => void discardCache().then(retry) }}
      />
    </Screen>
  );
}
