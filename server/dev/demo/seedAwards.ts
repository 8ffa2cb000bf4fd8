import type { Context } from "../../src/context.ts";
import { giveMonthlyAwards } from "../../src/modules/awards/dueWork.ts";

/** The awards follow from the results and predictions of the earlier steps. */
export async function seedAwards(context: Context): Promise<void> {
  await giveMonthlyAwards(context);
}
