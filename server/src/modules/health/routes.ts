import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";

export const healthRoutes = [
  defineRoute({
    method: "get",
    path: "/health",
    summary: "Check that the database answers",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
    async handle({ context }) {
      await context.pool.query("select 1").catch(() => {
        throw new ApiError(503, "server_error", "The database does not answer");
      });
      return { status: "ok" as const };
    },
  }),
];
