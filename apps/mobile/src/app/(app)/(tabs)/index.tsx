import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";

export default function FeedRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tab title={t("tabs.feed")}>
      {null}
    </Screen>
  );
}
