import type { PublicUser } from "@tabletop/domain";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

import { subquery } from "../../database/queries";
import { imagesPath } from "../images/image-store";

export const botId = "00000000-0000-4000-8000-000000000001";

/** The public form of the user with that id, as a field of any query. */
export function publicUserOf(userId: SQLWrapper): SQL<PublicUser> {
  return subquery(sql`
    select json_build_object(
      'id', person.id, 'displayName', person.display_name, 'role', person.role,
      'avatarUrl', '${sql.raw(imagesPath)}' || person.avatar_id,
      'frame', (
        select json_build_object('id', frame.id, 'name', frame.name, 'imageUrl', frame.image_url)
        from frames frame where frame.id = person.active_frame_id
      )
    )
    from users person where person.id = ${userId}`);
}

/** False from a deletion request on: the person's profile and listings are then out of view. */
export function isPresent(userId: SQLWrapper): SQL<boolean> {
  return subquery(sql`
    select person.deletion_requested_at is null from users person where person.id = ${userId}`);
}
