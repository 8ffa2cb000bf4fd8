import { z } from "zod";
import { defineRoute } from "../../http/route.ts";
import { monthSchema } from "../monthly-work/months.ts";
import { getMonthAwards } from "./queries.ts";
import { monthAwardsSchema } from "./schemas.ts";

export const awardRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/awards",
    summary: "Get a month's awards, the previous month's by default",
    access: "member",
    query: z.object({ month: monthSchema.optional() }),
    response: monthAwardsSchema,
    handle: ({ context, viewer, query }) => getMonthAwards(context, viewer, query.month),
  }),
];
