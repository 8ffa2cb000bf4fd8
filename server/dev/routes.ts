import { addMinutes, addMonths } from "date-fns";
import { z } from "zod";
import type { Context } from "../src/context.ts";
import { defineRoute, type Route } from "../src/http/route.ts";
import { runDueWork } from "../src/jobs/worker.ts";
import { parseIdentifier } from "../src/modules/accounts/rules.ts";
import { sessionSchema } from "../src/modules/accounts/schemas.ts";
import { createSession } from "../src/modules/accounts/service.ts";
import { planSchema } from "../src/modules/subscriptions/schemas.ts";
import { activateSubscription, endSubscription } from "../src/modules/subscriptions/service.ts";
import type { Plan } from "../src/modules/subscriptions/tables.ts";
import type { FakeAdapters } from "../test/fakes/adapters.ts";

/** Long enough that advancing the dev clock does not end the subscription. */
const SUBSCRIPTION_MONTH_COUNT = 24;

export function setDevPlan(context: Context, userId: string, plan: Plan | null): Promise<void> {
  if (!plan) {
    return endSubscription(context, userId);
  }
  const expiresAt = addMonths(context.clock.getNow(), SUBSCRIPTION_MONTH_COUNT);
  return activateSubscription(context, { userId, plan, expiresAt });
}

export function createDevRoutes({ clock, outbox }: FakeAdapters): Route[] {
  return [
    defineRoute({
      method: "post",
      path: "/dev/sessions",
      summary: "Sign in without a code; an omitted plan keeps the current one",
      access: "public",
      body: z.object({ identifier: z.string(), plan: planSchema.nullish() }),
      response: sessionSchema,
      async handle({ context, body }) {
        const session = await createSession(context, parseIdentifier(body.identifier), "en");
        if (body.plan !== undefined) {
          await setDevPlan(context, session.user.id, body.plan);
        }
        return session;
      },
    }),
    defineRoute({
      method: "put",
      path: "/dev/subscription",
      summary: "Activate a plan, or end the subscription",
      access: "signedIn",
      body: z.object({ plan: planSchema.nullable() }),
      handle: ({ context, viewer, body }) => setDevPlan(context, viewer.userId, body.plan),
    }),
    defineRoute({
      method: "get",
      path: "/dev/outbox",
      summary: "List the mail, SMS and push messages that the fakes received",
      access: "public",
      response: z.unknown(),
      handle: async () => outbox,
    }),
    defineRoute({
      method: "get",
      path: "/dev/clock",
      summary: "Get the server's time",
      access: "public",
      response: z.object({ now: z.string() }),
      handle: async () => ({ now: clock.getNow().toISOString() }),
    }),
    defineRoute({
      method: "post",
      path: "/dev/clock",
      summary: "Advance the clock and run the work that became due",
      access: "public",
      body: z.object({ minutes: z.number().min(0).max(1_000_000) }),
      response: z.object({ now: z.string() }),
      async handle({ context, body }) {
        clock.setNow(addMinutes(clock.getNow(), body.minutes));
        await runDueWork(context);
        return { now: clock.getNow().toISOString() };
      },
    }),
  ];
}
