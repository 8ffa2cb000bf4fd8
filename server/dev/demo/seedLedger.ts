import type { Context } from "../../src/context.ts";
import { insertGame } from "../../src/modules/games/service.ts";
import { syncGameFees } from "../../src/modules/ledger/fees.ts";
import { sendManualReminders } from "../../src/modules/ledger/reminders.ts";
import type { EntryInput } from "../../src/modules/ledger/schemas.ts";
import { recordEntries, reverseEntry } from "../../src/modules/ledger/service.ts";
import { reminderRuns } from "../../src/modules/ledger/tables.ts";
import { recordResult } from "../../src/modules/results/service.ts";
import { createContextAt, getItemAt, getLocalTime, type DemoClub } from "./demoClub.ts";

const DUES_AMOUNT = 4500;

function getUserIds(demo: DemoClub, names: string[]): string[] {
  return demo.members.filter(({ name }) => names.includes(name)).map(({ userId }) => userId);
}

function createContextOnDay(context: Context, dayOffset: number, time = "10:00"): Context {
  return createContextAt(context, getLocalTime(context, dayOffset, time));
}

async function seedGameFee(context: Context, demo: DemoClub): Promise<void> {
  const startsAt = createContextOnDay(context, -4, "14:00").clock.getNow();
  const endContext = createContextOnDay(context, -4, "15:00");
  const opponentId = getItemAt(getUserIds(demo, ["Tom Becker"]), 0);
  const game = await insertGame(
    endContext,
    {
      clubId: demo.club.id,
      courtId: getItemAt(demo.club.courts, 3).id,
      startsAt,
      endsAt: endContext.clock.getNow(),
      levelMin: 3.5,
      levelMax: 4.5,
      format: "singles",
      feeAmount: 900,
    },
    [
      { userId: demo.player.userId, side: "A" },
      { userId: opponentId, side: "B" },
    ],
  );
  await syncGameFees(endContext, game.id);
  const sets = [
    { a: 6, b: 4 },
    { a: 7, b: 5 },
  ];
  await recordResult(endContext, demo.player, game.id, { outcome: "completed", sets });
}

/** Two months of dues, a corrected mistake, a game fee, a few debtors and their reminders. */
export async function seedLedger(context: Context, demo: DemoClub): Promise<void> {
  const record = (dayOffset: number, input: EntryInput): ReturnType<typeof recordEntries> =>
    recordEntries(createContextOnDay(context, dayOffset), demo.manager, input);
  const memberIds = demo.members.map(({ userId }) => userId);
  const latePayerIds = getUserIds(demo, ["Sam Reed", "Ivan Petrov", "Chloé Martin"]);
  const punctualIds = memberIds.filter((userId) => !latePayerIds.includes(userId));
  const dues = { kind: "charge", amount: DUES_AMOUNT, note: "Monthly dues" } as const;
  const transfer = { kind: "payment", amount: DUES_AMOUNT, note: "Bank transfer" } as const;

  await record(-48, { ...dues, userIds: memberIds });
  await record(-45, { ...transfer, userIds: memberIds });
  await record(-18, { ...dues, userIds: memberIds });
  await record(-16, { ...transfer, userIds: punctualIds });

  const mistake = await record(-12, {
    kind: "charge",
    amount: 18_000,
    note: "Racket restringing",
    userIds: [demo.player.userId],
  });
  await reverseEntry(createContextOnDay(context, -12), demo.manager, getItemAt(mistake, 0).id);
  await record(-12, {
    kind: "charge",
    amount: 1800,
    note: "Racket restringing",
    userIds: [demo.player.userId],
  });

  const chloeIds = getUserIds(demo, ["Chloé Martin"]);
  const samIds = getUserIds(demo, ["Sam Reed"]);
  await sendManualReminders(createContextOnDay(context, -9), demo.manager, chloeIds);
  await record(-8, { kind: "payment", amount: 1800, note: "Cash", userIds: chloeIds });
  await record(-6, { kind: "charge", amount: 2700, note: "Group lesson", userIds: samIds });
  await record(-5, {
    kind: "payment",
    amount: 9000,
    note: "Two months in advance",
    userIds: getUserIds(demo, ["Noa Katz"]),
  });
  await seedGameFee(context, demo);
  await sendManualReminders(createContextOnDay(context, -2), demo.manager, [
    ...samIds,
    demo.player.userId,
  ]);

  // Without this run, the periodic job would remind every debtor within the first minute.
  await context.database
    .insert(reminderRuns)
    .values({ clubId: demo.club.id, ranAt: context.clock.getNow() });
}
