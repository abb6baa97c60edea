import { minutesInHour } from "date-fns/constants";

import { i18n } from "@/lib/i18n";

/** Such as "3 h 30 min". */
export function sessionLength(durationMin: number): string {
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  if (hours === 0) return i18n.t("listings:time.minutes", { minutes });
  if (minutes === 0) return i18n.t("listings:time.hours", { hours });
  return i18n.t("listings:time.hoursAndMinutes", { hours, minutes });
}
