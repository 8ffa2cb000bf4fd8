import type { Context } from "../../context.ts";
import { runMonthlyTask } from "../monthly-work/service.ts";
import { issuePacks } from "./packs.ts";

export function issueMonthlyCards(context: Context): Promise<void> {
  return runMonthlyTask(context, "cards", issuePacks);
}
