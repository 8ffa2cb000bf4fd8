import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { LANGUAGES } from "../../i18n/languages.ts";
import { listCourtAvailability } from "./availability.ts";
import { createCalendarFile } from "./calendar.ts";
import { listGames } from "./lists.ts";
import {
  courtAvailabilityQuerySchema,
  courtAvailabilitySchema,
  gameListQuerySchema,
  gameListSchema,
} from "./schemas.ts";

export const gameRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/games",
    summary: "List upcoming or past games",
    access: "member",
    query: gameListQuerySchema,
    response: gameListSchema,
    handle: ({ context, viewer, query }) => listGames(context, viewer, query),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/court-availability",
    summary: "List the courts with their overlapping games",
    access: "manager",
    query: courtAvailabilityQuerySchema,
    response: createPageSchema(courtAvailabilitySchema),
    handle: async ({ context, viewer, query }) => ({
      items: await listCourtAvailability(context, viewer, query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: "get",
    path: "/games/{gameId}/calendar.ics",
    summary: "Download a game as a calendar event, by its signed address",
    access: "public",
    query: z.object({ language: z.enum(LANGUAGES), signature: z.string().max(100) }),
    contentType: "text/calendar",
    async handle({ context, params, query, response }) {
      response.type("text/calendar").send(await createCalendarFile(context, params.gameId, query));
    },
  }),
];
