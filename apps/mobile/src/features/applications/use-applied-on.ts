import type { Application } from "@tabletop/domain";
import { useTranslation } from "react-i18next";

import { shortDate } from "@/features/listings/session-facts";
import { useViewerZone } from "@/lib/current-user";
import { useNow } from "@/lib/use-now";

/** Such as "Applied 6 Jan". */
export function useAppliedOn({ createdAt }: Application): string {
  const { t } = useTranslation("applications");
  return t("appliedOn", { date: shortDate(createdAt, useViewerZone(), useNow()) });
}
