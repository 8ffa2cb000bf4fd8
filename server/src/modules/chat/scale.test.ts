import { sql } from "drizzle-orm";
import { beforeAll, describe, expect, it } from "vitest";
import { createClubChat, insertHistory } from "../../../test/chatFactories.ts";
import { context } from "../../../test/testServer.ts";
import { runInTransaction } from "../../context.ts";
import { clubScope } from "../../http/access.ts";
import { listConversations } from "./conversationQueries.ts";
import { listMessages, MESSAGE_PAGE_SIZE } from "./messageQueries.ts";

/** One page, the 100 messages that an unread count examines twice, and the last message. */
const MAX_ROW_COUNT = 250;
/** PostgreSQL may switch a prepared statement to its generic plan after five executions. */
const PLAN_CACHE_MODES = ["force_custom_plan", "force_generic_plan"];

async function getReadRowCount(context) {
  const { rows } = await context.database.execute(sql`
    select (seq_tup_read + idx_tup_fetch)::int as row_count
    from pg_stat_xact_user_tables where relname = 'messages'`);
  return rows[0].row_count;
}

/** Returns how many rows of `messages` PostgreSQL reads while `runQueries` runs. */
function countRowsRead(planCacheMode, runQueries) {
  return runInTransaction(context, async (context) => {
    await context.database.execute(
      sql`select set_config('plan_cache_mode', ${planCacheMode}, true)`,
    );
    const initialCount = await getReadRowCount(context);
    await runQueries(context);
    return (await getReadRowCount(context)) - initialCount;
  });
}

describe.each(PLAN_CACHE_MODES)("a conversation of 50,000 messages (%s)", (planCacheMode) => {
  let viewer;
  let conversationId;

  beforeAll(async () => {
    const { club, players, conversation } = await createClubChat();
    await insertHistory(players[0], conversation, 50_000);
    await context.database.execute(sql`analyze`);
    viewer = await clubScope.authenticateMember(context, players[1].token, club.id);
    conversationId = conversation.id;
  }, 120_000);

  it("opens by reading its newest rows only", async () => {
    const rowCount = await countRowsRead(planCacheMode, (context) =>
      listMessages(context, viewer, conversationId, {}),
    );

    expect(rowCount).toBeGreaterThan(MESSAGE_PAGE_SIZE);
    expect(rowCount).toBeLessThan(MAX_ROW_COUNT);
  });

  it("resynchronizes by reading its newest rows only", async () => {
    const rowCount = await countRowsRead(planCacheMode, (context) =>
      listMessages(context, viewer, conversationId, { afterRevision: 49_990 }),
    );

    expect(rowCount).toBeLessThan(MAX_ROW_COUNT);
  });

  it("is listed by reading its newest rows only", async () => {
    const rowCount = await countRowsRead(planCacheMode, (context) =>
      listConversations(context, viewer, undefined),
    );

    expect(rowCount).toBeLessThan(MAX_ROW_COUNT);
  });
});
