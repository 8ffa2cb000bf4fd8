import { and, eq, isNotNull, lt, or, sql } from "drizzle-orm";
import { differenceInCalendarDays, parseISO } from "date-fns";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { createPage, MIN_UUID, PAGE_SIZE, parseCursor } from "../../http/pagination.ts";
import { createTextSchema } from "../../http/validation.ts";
import { formatClubDate } from "../../lib/clubTime.ts";
import { normalizeSearchText } from "../../lib/typedText.ts";
import { playerColumns, toPlayer, type PlayerRow } from "../accounts/players.ts";
import { users } from "../accounts/tables.ts";
import { inactiveUserIds } from "../members/inactive.ts";
import { memberships } from "../members/tables.ts";
import {
  getNextReminderDate,
  getReminderCutoffDate,
  getSkipReason,
  type BalanceState,
} from "./rules.ts";
import type { BalancePage, BalanceQuery, MemberBalance } from "./schemas.ts";
import { balances } from "./tables.ts";

export type MemberBalanceRow = PlayerRow & BalanceState & { searchName: string };

const balance = sql`coalesce(${balances.balance}, 0)`.mapWith(Number);
const isActive = sql<boolean>`${memberships.status} = 'active'`;
const memberBalanceColumns = {
  ...playerColumns,
  isActive,
  balance,
  chargedAmount: sql`coalesce(${balances.chargedAmount}, 0)`.mapWith(Number),
  paidAmount: sql`coalesce(${balances.paidAmount}, 0)`.mapWith(Number),
  remindedOn: balances.remindedOn,
  searchName: users.searchName,
};

const isMembershipBalance = and(
  eq(balances.clubId, memberships.clubId),
  eq(balances.userId, memberships.userId),
);
const isActiveOrHasEntries = or(isActive, isNotNull(balances.userId));

const selectBalancePage = definePreparedQuery((database) =>
  database
    .select(memberBalanceColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(balances, isMembershipBalance)
    .where(
      and(
        eq(memberships.clubId, sql.placeholder("clubId")),
        sql`(${isActive} or ${balance} <> 0)`,
        sql`(${balance} < 0 or not ${sql.placeholder("isBelowZeroOnly")})`,
        sql`strpos(${users.searchName}, ${sql.placeholder("search")}) > 0`,
        sql`(${balance}, ${users.searchName}, ${users.id})
          > (${sql.placeholder("afterBalance")}, ${sql.placeholder("afterName")}, ${sql.placeholder("afterId")})`,
      ),
    )
    .orderBy(balance, users.searchName, users.id)
    .limit(PAGE_SIZE + 1)
    .prepare("select_balance_page"),
);

const selectTotals = definePreparedQuery((database) =>
  database
    .select({
      owedAmount: sql`coalesce(-sum(balance) filter (where balance < 0), 0)`.mapWith(Number),
      creditAmount: sql`coalesce(sum(balance) filter (where balance > 0), 0)`.mapWith(Number),
      chargedAmount: sql`coalesce(sum(charged_amount), 0)`.mapWith(Number),
      paidAmount: sql`coalesce(sum(paid_amount), 0)`.mapWith(Number),
      debtorCount: sql`count(*) filter (where balance < 0)`.mapWith(Number),
      remindableCount: sql`count(*) filter (
        where balance < 0 and user_id not in ${inactiveUserIds}
          and (reminded_on > ${sql.placeholder("reminderCutoffDate")}) is not true)`.mapWith(
        Number,
      ),
    })
    .from(balances)
    .where(eq(balances.clubId, sql.placeholder("clubId")))
    .prepare("select_balance_totals"),
);

const selectMemberBalances = definePreparedQuery((database) =>
  database
    .select(memberBalanceColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(balances, isMembershipBalance)
    .where(
      and(
        eq(memberships.clubId, sql.placeholder("clubId")),
        sql`${memberships.userId} = any(${sql.placeholder("userIds")})`,
        isActiveOrHasEntries,
      ),
    )
    .prepare("select_member_balances"),
);

export function toMemberBalance(
  context: Context,
  viewer: Member,
  row: MemberBalanceRow,
): MemberBalance {
  const { isActive, balance, chargedAmount, paidAmount, remindedOn } = row;
  const today = formatClubDate(context.clock.getNow(), viewer.timeZone);
  return {
    isActive,
    balance,
    chargedAmount,
    paidAmount,
    daysSinceReminder: remindedOn
      ? differenceInCalendarDays(parseISO(today), parseISO(remindedOn))
      : null,
    nextReminderOn: remindedOn && getNextReminderDate(remindedOn),
    skipReason: getSkipReason(row, today),
    ...toPlayer(context, viewer, row),
  };
}

const balanceCursorSchema = z.tuple([z.int(), createTextSchema(1000, 0), z.guid()]);
const FIRST_BALANCE_CURSOR = [Number.MIN_SAFE_INTEGER, "", MIN_UUID];

/** Lists the largest debt first. A former member stays listed until their balance is zero. */
export async function listBalances(
  context: Context,
  manager: Member,
  query: BalanceQuery,
): Promise<BalancePage> {
  const { clubId } = manager;
  const [afterBalance, afterName, afterId] =
    parseCursor(balanceCursorSchema, query.cursor) ?? FIRST_BALANCE_CURSOR;
  const today = formatClubDate(context.clock.getNow(), manager.timeZone);
  const reminderCutoffDate = getReminderCutoffDate(today);
  const [rows, totalRows] = await Promise.all([
    selectBalancePage(context.database).execute({
      clubId,
      isBelowZeroOnly: query.filter === "below_zero",
      search: normalizeSearchText(query.search ?? ""),
      afterBalance,
      afterName,
      afterId,
    }),
    selectTotals(context.database).execute({ clubId, reminderCutoffDate }),
  ]);
  const page = createPage(rows, {
    toItem: (row) => toMemberBalance(context, manager, row),
    getCursor: (row) => [row.balance, row.searchName, row.userId],
  });
  return { ...page, totals: getOnlyRow(totalRows) };
}

/** Leaves out each user who is neither an active member nor a former one with entries. */
export function findMemberBalances(
  context: Context,
  clubId: string,
  userIds: string[],
): Promise<MemberBalanceRow[]> {
  return selectMemberBalances(context.database).execute({ clubId, userIds });
}

/** Guards user ids that arrive in a request body. */
export async function getMemberBalances(
  context: Context,
  clubId: string,
  userIds: string[],
): Promise<MemberBalanceRow[]> {
  const rows = await findMemberBalances(context, clubId, userIds);
  const foundIds = new Set(rows.map(({ userId }) => userId));
  const outsiderId = userIds.find((userId) => !foundIds.has(userId));
  if (outsiderId) {
    const message = `User ${outsiderId} has no balance in club ${clubId}`;
    throw new ApiError(422, "player_not_a_member", message, { field: "userIds" });
  }
  return rows;
}

/** Lists every active member and every former member with entries, by name. */
export function listAllBalances(
  context: Context,
  clubId: string,
  filter: BalanceQuery["filter"],
): Promise<MemberBalanceRow[]> {
  return context.database
    .select(memberBalanceColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(balances, isMembershipBalance)
    .where(
      and(
        eq(memberships.clubId, clubId),
        filter === "below_zero" ? lt(balances.balance, 0) : isActiveOrHasEntries,
      ),
    )
    .orderBy(users.searchName, users.id);
}
