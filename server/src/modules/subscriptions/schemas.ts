import { z } from "zod";
import { PLANS } from "./tables.ts";

export const planSchema = z.enum(PLANS).meta({ id: "Plan" });

export const subscriptionSchema = z
  .object({ plan: planSchema, active: z.boolean(), expiresAt: z.string() })
  .meta({ id: "Subscription" });

export const planOfferSchema = z
  .object({ plan: planSchema, price: z.string().nullable(), checkoutUrl: z.string().nullable() })
  .meta({ id: "PlanOffer" });

export type Subscription = z.infer<typeof subscriptionSchema>;
export type PlanOffer = z.infer<typeof planOfferSchema>;
