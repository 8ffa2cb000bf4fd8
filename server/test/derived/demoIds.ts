import { sql } from "drizzle-orm";
import { seedDemoData } from "../../dev/demo/index.ts";
import { DEMO_MANAGER_EMAIL } from "../../dev/demo/createDemoClub.ts";
import { createSession } from "../../src/modules/accounts/service.ts";
import { context } from "../testServer.ts";

async function selectRows(statement, values = []) {
  return (await context.pool.query(statement, values)).rows;
}

function listTables() {
  return selectRows(`
    select table_name as name, bool_or(column_name = 'id') as "hasId",
      bool_or(column_name = 'club_id') as "hasClubId"
    from information_schema.columns where table_schema = 'public' group by 1 order by 1`);
}

async function listIds(table, clubId) {
  const rows = await selectRows(
    `select id::text from ${table.name} t
     where coalesce(to_jsonb(t) ->> 'club_id', $1) = $1 order by ctid desc`,
    [clubId],
  );
  return rows.map(({ id }) => id);
}

async function listIdsByTable(clubId, excludedIds) {
  const idsByTable = {};
  for (const table of (await listTables()).filter(({ hasId }) => hasId)) {
    idsByTable[table.name] = (await listIds(table, clubId)).filter((id) => !excludedIds.has(id));
  }
  const members = await selectRows(
    "select user_id from memberships where club_id = $1 order by ctid",
    [clubId],
  );
  return { ...idsByTable, clubs: [clubId], users: members.map((row) => row.user_id) };
}

/** Seeds a demo club that shares no user and no row with `otherClub`, and indexes its ids. */
export async function seedIndexedClub(otherClub?) {
  await selectRows("update users set identifier = id || '@example.com'");
  await seedDemoData(context);
  const session = await createSession(context, DEMO_MANAGER_EMAIL, "en");
  const [{ id }] = await selectRows(
    "select club_id as id from memberships where user_id = $1 and role = 'manager'",
    [session.user.id],
  );
  const idsByTable = await listIdsByTable(id, otherClub?.allIds ?? new Set());
  const allIds = new Set(Object.values(idsByTable).flat());
  return { id, manager: { ...session.user, token: session.token }, idsByTable, allIds };
}

/** `offeredCardIds` gives `cards`, `entryId` gives `ledger_entries`, and `games` gives `games`. */
export function findTableName(club, fieldName) {
  const noun = fieldName
    .replace(/Ids?$/, "")
    .split(/(?=[A-Z])|-/)
    .at(-1)
    .toLowerCase();
  const forms = [noun, `${noun}s`, `${noun}es`, noun.replace(/y$/, "ies")];
  const tableNames = Object.keys(club.idsByTable);
  return (
    tableNames.find((name) => forms.includes(name)) ??
    tableNames.find((name) => forms.includes(name.split("_").at(-1)))
  );
}

/** A field that names no table, such as `partnerId` or `entrants`, holds user ids. */
export function listFieldIds(club, fieldName) {
  return club.idsByTable[findTableName(club, fieldName) ?? "users"];
}

/** Returns every row, of any table, that contains `id`. */
export async function listRowsWithId(database, id) {
  const selects = (await listTables()).map(
    ({ name }) => sql`select t::text as row from ${sql.identifier(name)} t`,
  );
  const { rows } = await database.execute(sql`
    select row from (${sql.join(selects, sql` union all `)}) all_rows
    where strpos(row, ${id}) > 0 order by row`);
  return rows.map(({ row }) => row);
}
