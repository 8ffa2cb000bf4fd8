import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { ApiError } from "../../http/errors.ts";
import { formatClubDate } from "../../lib/clubTime.ts";
import { formatMoney } from "../../lib/money.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getClubRow } from "../clubs/service.ts";
import type { ClubRow } from "../clubs/tables.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { sendNotifications } from "../notifications/send.ts";
import {
  getMemberBalances,
  listAllBalances,
  toMemberBalance,
  type MemberBalanceRow,
} from "./balanceQueries.ts";
import { publishLedgerUpdate } from "./entries.ts";
import { getSkipReason } from "./rules.ts";
import type { ReminderReport } from "./schemas.ts";
import { balances } from "./tables.ts";

function notifyDebtor(context: Context, club: ClubRow, debtor: MemberBalanceRow): Promise<void> {
  return sendNotifications(context, {
    kind: "payment_reminder",
    clubId: club.id,
    userIds: [debtor.userId],
    link: `/${club.id}/balance/${debtor.userId}`,
    getText: (t, language) => ({
      title: t("ledger.reminderTitle", { clubName: club.name }),
      body: t("ledger.reminderBody", {
        amount: formatMoney(-debtor.balance, club.currency, language),
        paymentLink: club.paymentLink,
      }),
    }),
  });
}

/** Returns the skipped candidates. The caller read `candidates` while holding the club lock. */
async function remindCandidates(
  context: Context,
  club: ClubRow,
  candidates: MemberBalanceRow[],
): Promise<MemberBalanceRow[]> {
  const today = formatClubDate(context.clock.getNow(), club.timeZone);
  const debtors = candidates.filter((candidate) => !getSkipReason(candidate, today));
  for (const debtor of debtors) {
    await notifyDebtor(context, club, debtor);
  }
  const debtorIds = debtors.map(({ userId }) => userId);
  await context.database
    .update(balances)
    .set({ remindedOn: today })
    .where(and(eq(balances.clubId, club.id), inArray(balances.userId, debtorIds)));
  await publishLedgerUpdate(context, club.id, debtorIds);
  return candidates.filter((candidate) => getSkipReason(candidate, today));
}

/** Without `userIds`, addresses every member below zero. */
export function sendManualReminders(
  context: Context,
  manager: Member,
  userIds?: string[],
): Promise<ReminderReport> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const club = await getClubRow(context, manager.clubId);
    if (!club.paymentLink) {
      throw new ApiError(422, "payment_link_required", `Club ${club.id} has no paymentLink`);
    }
    const candidates = userIds
      ? await getMemberBalances(context, club.id, userIds)
      : await listAllBalances(context, club.id, "below_zero");
    const skipped = await remindCandidates(context, club, candidates);
    return {
      sentCount: candidates.length - skipped.length,
      skipped: skipped.map((row) => toMemberBalance(context, manager, row)),
    };
  });
}

/** Each manager is asked once, because a club may have no link on purpose. */
async function askForPaymentLink(context: Context, club: ClubRow): Promise<void> {
  await sendNotifications(context, {
    kind: "payment_reminder",
    clubId: club.id,
    userIds: await listActiveMemberIds(context, club.id, "manager"),
    link: `/${club.id}/balances`,
    deduplicationKey: `payment_link_missing:${club.id}`,
    getText: (t) => ({
      title: t("ledger.missingLinkTitle", { clubName: club.name }),
      body: t("ledger.missingLinkBody"),
    }),
  });
}

/** The caller holds the club lock. */
export async function sendAutomaticReminders(context: Context, clubId: string): Promise<void> {
  const debtors = await listAllBalances(context, clubId, "below_zero");
  if (debtors.length === 0) {
    return;
  }
  const club = await getClubRow(context, clubId);
  if (club.paymentLink) {
    await remindCandidates(context, club, debtors);
  } else {
    await askForPaymentLink(context, club);
  }
}
