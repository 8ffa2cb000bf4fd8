import { and, eq, lte } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { markProposalUpdated } from "../chat/service.ts";
import { proposals } from "./tables.ts";

/** Clients cache messages, so they are told when an option passes or a proposal expires. */
export async function announcePassedOptions(context: Context): Promise<void> {
  const now = context.clock.getNow();
  const isDue = lte(proposals.nextOption, now);
  for (const proposal of await context.database.select().from(proposals).where(isDue)) {
    await runInTransaction(context, async (context) => {
      await context.database
        .update(proposals)
        .set({ nextOption: proposal.options.find((option) => option > now) ?? null })
        .where(and(eq(proposals.id, proposal.id), isDue));
      await markProposalUpdated(context, proposal.messageId);
    });
  }
}
