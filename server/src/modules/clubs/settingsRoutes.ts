import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { createTextSchema } from "../../http/validation.ts";
import { searchLocations } from "./locations.ts";
import { listRegionOptions, regionOptionsSchema } from "./regionOptions.ts";
import { clubChangesSchema, clubSettingsSchema, locationSchema } from "./schemas.ts";
import { getClubSettings, updateClub } from "./settings.ts";

export const clubSettingsRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/settings",
    summary: "Get a club's settings",
    access: "manager",
    response: clubSettingsSchema,
    handle: ({ context, viewer }) => getClubSettings(context, viewer.clubId),
  }),
  defineRoute({
    method: "patch",
    path: "/clubs/{clubId}",
    summary: "Change a club's settings",
    access: "manager",
    body: clubChangesSchema,
    response: clubSettingsSchema,
    handle: ({ context, viewer, body }) => updateClub(context, viewer, body),
  }),
  defineRoute({
    method: "get",
    path: "/region-options",
    summary: "List the time zones and currencies that a club can have",
    access: "subscribed",
    response: regionOptionsSchema,
    handle: async ({ context, viewer }) =>
      listRegionOptions(context.clock.getNow(), viewer.language),
  }),
  defineRoute({
    method: "get",
    path: "/locations",
    summary: "Find a location by city name, maps link or coordinates",
    access: "subscribed",
    query: z.object({ search: createTextSchema(2000) }),
    response: createPageSchema(locationSchema),
    handle: async ({ query }) => ({ items: searchLocations(query.search), nextCursor: null }),
  }),
];
