import type { ErrorCode, PublicUser } from "@tabletop/domain";
import { sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";

import type { Db } from "../../database/database";
import type { StoredHelp } from "../../database/schema";
import { isBlocked } from "../users/blocks";
import { publicUserOf } from "../users/public-user";

/** One message to store. The bot's reply is a row of its own, judged as its question is. */
export type StoreRow = {
  id: string;
  conversationId: string;
  senderId: string;
  clientId: string;
  body: string;
  help?: StoredHelp | null;
  /** Whose send this row belongs to, under which clientId, and from which login (none for the bot). */
  actorId: string;
  actorClientId: string;
  loginId: string | null;
};

export type StoreResult =
  | { verdict: "stored"; seq: number; sender: PublicUser; memberIds: string[] }
  | { verdict: "repeated" | ErrorCode };

// Conversations are locked in id order, so that batches on different servers can't deadlock, and
// stay locked until commit, so that `seq` is gapless and in commit order. Look-ups avoid `exists`,
// which the planner may answer by hashing the whole table.
const statement = sql`
  with judged as materialized (
    select draft.*, case
      when draft."loginId" is not null and (select true from logins where id = draft."loginId") is null
        then 'unauthenticated'
      when (select true from messages where sender_id = draft."actorId" and client_id = draft."actorClientId")
        then 'repeated'
      when not (select email_verified from users where id = draft."actorId") then 'unverified'
      else coalesce((
        select case
          when conversation.read_only then 'read_only'
          when conversation.kind = 'direct' and ${isBlocked(sql`conversation.first_user_id`, sql`conversation.second_user_id`)}
            then 'blocked'
          else 'stored' end
        from conversations conversation
        where conversation.id = draft."conversationId"
          and (select true from memberships where conversation_id = draft."conversationId" and user_id = draft."actorId")
      ), 'not_found') end as verdict
    from rows from (json_to_recordset($1) as (
      id uuid, "conversationId" uuid, "senderId" uuid, "clientId" uuid, body text, help jsonb,
      "actorId" uuid, "actorClientId" uuid, "loginId" uuid
    )) with ordinality as draft
  ), locked as materialized (
    select id from conversations
    where id = any(array(select "conversationId" from judged where verdict = 'stored'))
    order by id for no key update
  ), advanced as (
    update conversations set last_seq = last_seq + added.count
    from (
      select "conversationId" as id, count(*)::int as count from judged where verdict = 'stored' group by 1
    ) added
    where conversations.id = added.id and conversations.id = any(array(select id from locked))
    returning conversations.id, last_seq - added.count as previous_seq,
      (select json_agg(user_id) from memberships where conversation_id = conversations.id) as member_ids
  ), numbered as (
    select judged.*, advanced.member_ids,
      (previous_seq + row_number() over (partition by advanced.id order by ordinality))::int as seq
    from judged left join advanced on advanced.id = judged."conversationId" and verdict = 'stored'
  ), inserted as (
    insert into messages (id, conversation_id, seq, sender_id, client_id, body, help, created_at)
    select id, "conversationId", seq, "senderId", "clientId", body, help, $2 from numbered where seq is not null
  )
  select case when verdict = 'stored' and seq is null then 'not_found' else verdict end as verdict,
    seq, member_ids as "memberIds", ${publicUserOf(sql`numbered."senderId"`)} as sender
  from numbered order by ordinality`;

const text = new PgDialect().sqlToQuery(statement).sql;

/** Checks, numbers and stores any number of messages in one statement, and so in one commit. */
export async function runStoreStatement(
  db: Db,
  rows: StoreRow[],
  createdAt: string,
): Promise<StoreResult[]> {
  const result = await db.$client.query<StoreResult>({
    name: "store_messages",
    text,
    values: [JSON.stringify(rows), createdAt],
  });
  return result.rows;
}
