import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { planOfferSchema } from "./schemas.ts";
import { listPlanOffers } from "./service.ts";

export const subscriptionRoutes = [
  defineRoute({
    method: "get",
    path: "/plans",
    summary: "List the monthly plans",
    access: "signedIn",
    response: z.object({ plans: z.array(planOfferSchema) }),
    handle: async ({ context }) => ({ plans: listPlanOffers(context) }),
  }),
];
