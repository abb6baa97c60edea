import { wording } from "@tabletop/domain";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

import { subquery } from "../../database/queries";
import { listings } from "../../database/schema";

/**
 * What a member's party chat is called, as a field of a query over listings. The title outlives the
 * listing, but only the GM sees a hidden one.
 */
export function partyTitle(memberId: SQLWrapper): SQL<string> {
  return subquery(sql`
    case when ${listings.hidden} and ${listings.gmId} <> ${memberId}
    then ${wording("placeholder", "partyTitle")} else ${listings.title} end`);
}
