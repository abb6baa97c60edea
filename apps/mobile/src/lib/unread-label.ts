import { i18n } from "./i18n";

export const MAX_UNREAD_SHOWN = 99;

/** A count short enough for a badge. */
export function unreadLabel(count: number): string {
  return count > MAX_UNREAD_SHOWN ? i18n.t("moreThan", { max: MAX_UNREAD_SHOWN }) : String(count);
}
