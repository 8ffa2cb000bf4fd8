import { parseArgs } from "node:util";
import { addMonths, max } from "date-fns";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { parseIdentifier } from "../accounts/rules.ts";
import { users } from "../accounts/tables.ts";
import { planSchema, type Subscription } from "./schemas.ts";
import { activateSubscription, endSubscription, findSubscription } from "./service.ts";

const USAGE = `Usage:
  subscription activate <email or +phone> --plan player|manager [--months 1]
  subscription end <email or +phone>
  subscription show <email or +phone>`;

const MONTHS_MESSAGE = "--months must be an integer from 1 to 120";

const activationSchema = z.object({
  plan: z.enum(planSchema.options, "--plan must be player or manager"),
  months: z.coerce
    .number(MONTHS_MESSAGE)
    .int(MONTHS_MESSAGE)
    .min(1, MONTHS_MESSAGE)
    .max(120, MONTHS_MESSAGE)
    .default(1),
});

async function getUserId(context: Context, identifier: string): Promise<string> {
  const [user] = await context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.identifier, identifier));
  if (!user) {
    throw new Error(`No account has the identifier ${identifier}`);
  }
  return user.id;
}

/** A renewal adds to the remaining time, so paying early loses no days. */
async function extendSubscription(
  context: Context,
  userId: string,
  options: object,
): Promise<void> {
  const parsed = activationSchema.safeParse(options);
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(({ message }) => message).join("\n"));
  }
  const now = context.clock.getNow();
  const current = await findSubscription(context, userId);
  const periodStart = current?.active ? max([now, current.expiresAt]) : now;
  const expiresAt = addMonths(periodStart, parsed.data.months);
  await activateSubscription(context, { userId, plan: parsed.data.plan, expiresAt });
}

function describeSubscription(subscription: Subscription | null): string {
  if (!subscription) {
    return "no subscription";
  }
  const { plan, active, expiresAt } = subscription;
  return active ? `${plan} plan, active until ${expiresAt}` : `${plan} plan, inactive`;
}

/** Returns the line to print. The message of a thrown error is written for the operator. */
export async function runSubscriptionCommand(context: Context, args: string[]): Promise<string> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { plan: { type: "string" }, months: { type: "string" } },
  });
  const [action = "", ...identifierParts] = positionals;
  if (!["activate", "end", "show"].includes(action) || identifierParts.length === 0) {
    throw new Error(USAGE);
  }
  // The shell splits an unquoted phone number at its spaces.
  const identifier = parseIdentifier(identifierParts.join(" "));
  const userId = await getUserId(context, identifier);
  if (action === "activate") {
    await extendSubscription(context, userId, values);
  }
  if (action === "end") {
    await endSubscription(context, userId);
  }
  return `${identifier}: ${describeSubscription(await findSubscription(context, userId))}`;
}
