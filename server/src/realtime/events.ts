import { sql } from "drizzle-orm";
import type { Context } from "../context.ts";
import { splitIntoChunks } from "../lib/collections.ts";

export const EVENT_CHANNEL = "netcord_events";

/** Keeps a NOTIFY payload under PostgreSQL's limit of 7,999 bytes. */
const MAX_USER_IDS_PER_PAYLOAD = 150;

/** Events carry ids only: the app refetches through routes, which authorize the read. */
export type ServerEvent = {
  type:
    | "account.updated"
    | "club.updated"
    | "game.updated"
    | "result.updated"
    | "tournament.updated"
    | "prediction.updated"
    | "card.updated"
    | "ledger.updated"
    | "feed.updated"
    | "report.updated"
    | "notification.new"
    | "conversation.updated"
    | "message.new"
    | "message.deleted"
    | "message.read"
    | "proposal.updated";
  [idName: string]: string | number | null;
};

/**
 * `clubId` alone addresses the club's active members, `userIds` alone addresses those users, and
 * both together address those users who are active members.
 */
export type Audience =
  { clubId: string; userIds?: string[] } | { clubId?: never; userIds: string[] };

export type EventEnvelope = { audience: Audience; event: ServerEvent };

/** Inside a transaction, PostgreSQL delivers the event to every server process on commit. */
export async function publishEvent(
  context: Context,
  audience: Audience,
  event: ServerEvent,
): Promise<void> {
  const audiences = audience.userIds
    ? splitIntoChunks(audience.userIds, MAX_USER_IDS_PER_PAYLOAD).map((userIds) => ({
        ...audience,
        userIds,
      }))
    : [audience];
  const payloads = audiences.map((audience) => JSON.stringify({ audience, event }));
  await context.database.execute(
    sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) as payload`,
  );
}
