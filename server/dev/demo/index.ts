import { subDays } from "date-fns";
import { eq, lt } from "drizzle-orm";
import { runInTransaction, type Context } from "../../src/context.ts";
import { users } from "../../src/modules/accounts/tables.ts";
import { notifications } from "../../src/modules/notifications/tables.ts";
import { createDemoClub, DEMO_MANAGER_EMAIL } from "./createDemoClub.ts";
import { seedSteps } from "./registry.ts";

/** Creates the demo club relative to today, unless it exists. It sends no push messages. */
export async function seedDemoData(context: Context): Promise<void> {
  if (await context.database.$count(users, eq(users.identifier, DEMO_MANAGER_EMAIL))) {
    return;
  }
  await runInTransaction({ ...context, pushSender: null }, async (context) => {
    const demo = await createDemoClub(context);
    for (const runSeedStep of seedSteps) {
      await runSeedStep(context, demo);
    }
    await context.database
      .update(notifications)
      .set({ isRead: true })
      .where(lt(notifications.createdAt, subDays(context.clock.getNow(), 1)));
  });
}
