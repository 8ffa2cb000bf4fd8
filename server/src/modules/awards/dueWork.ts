import type { Context } from "../../context.ts";
import { getMonthStart, shiftMonth } from "../monthly-work/months.ts";
import { runMonthlyTask } from "../monthly-work/service.ts";
import { recomputeAwards } from "./service.ts";

export function giveMonthlyAwards(context: Context): Promise<void> {
  return runMonthlyTask(context, "awards", (context, { clubId, timeZone, month }) =>
    recomputeAwards(context, clubId, getMonthStart(shiftMonth(month, -1), timeZone)),
  );
}
