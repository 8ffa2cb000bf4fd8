import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { getSchedule, listSchedules } from "./queries.ts";
import {
  savedScheduleSchema,
  scheduleInputSchema,
  scheduleSchema,
  scheduleUpdateSchema,
} from "./schemas.ts";
import { scheduleScope } from "./scope.ts";
import { createSchedule, endSchedule, updateSchedule } from "./service.ts";

export const scheduleRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/schedules",
    summary: "List the weekly schedules",
    access: "manager",
    response: createPageSchema(scheduleSchema),
    handle: async ({ context, viewer }) => ({
      items: await listSchedules(context, viewer),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/schedules",
    summary: "Create a weekly schedule and its games of the next 14 days",
    access: "manager",
    body: scheduleInputSchema,
    response: savedScheduleSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createSchedule(context, viewer, body),
  }),
  defineRoute({
    method: "get",
    path: "/schedules/{scheduleId}",
    summary: "Get a weekly schedule",
    access: "manager",
    scope: scheduleScope,
    response: scheduleSchema,
    handle: ({ context, viewer, params }) => getSchedule(context, viewer, params.scheduleId),
  }),
  defineRoute({
    method: "put",
    path: "/schedules/{scheduleId}",
    summary: "Edit a weekly schedule and its upcoming games",
    access: "manager",
    scope: scheduleScope,
    body: scheduleUpdateSchema,
    response: savedScheduleSchema,
    handle: ({ context, viewer, params, body }) =>
      updateSchedule(context, viewer, params.scheduleId, body),
  }),
  defineRoute({
    method: "post",
    path: "/schedules/{scheduleId}/end",
    summary: "End a weekly schedule",
    access: "manager",
    scope: scheduleScope,
    body: z.object({ shouldCancelGames: z.boolean().default(false) }),
    handle: ({ context, viewer, params, body }) =>
      endSchedule(context, viewer, params.scheduleId, body),
  }),
];
