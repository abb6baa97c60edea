import { limits, toIso } from "@tabletop/domain";
import { millisecondsInDay } from "date-fns/constants";

import type { Context } from "../../context";

/** A deletion requested at or before this instant can no longer be cancelled. */
export function graceCutoff(context: Context): string {
  return toIso(context.now() - limits.deletionGraceDays * millisecondsInDay);
}
