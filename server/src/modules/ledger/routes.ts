import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { listBalances } from "./balanceQueries.ts";
import { createBalancesCsv, createEntriesCsv, CSV_CONTENT_TYPE } from "./csv.ts";
import { getBalanceHistory } from "./entryQueries.ts";
import { sendManualReminders } from "./reminders.ts";
import {
  balanceHistorySchema,
  balancePageSchema,
  balanceQuerySchema,
  entryInputSchema,
  recordedEntrySchema,
  reminderInputSchema,
  reminderReportSchema,
} from "./schemas.ts";
import { ledgerEntryScope } from "./scope.ts";
import { recordEntries, reverseEntry } from "./service.ts";

export const ledgerRoutes = [
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/balances",
    summary: "List the members' balances, largest debt first, with the club's totals",
    access: "manager",
    query: balanceQuerySchema,
    response: balancePageSchema,
    handle: ({ context, viewer, query }) => listBalances(context, viewer, query),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/members/{userId}/ledger-entries",
    summary: "Get a member's balance and history; a player can get only their own",
    access: "member",
    query: pageQuerySchema,
    response: balanceHistorySchema,
    handle: ({ context, viewer, params, query }) =>
      getBalanceHistory(context, viewer, params.userId, query.cursor),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/ledger-entries",
    summary: "Record a charge or a payment for one or more members",
    access: "manager",
    body: entryInputSchema,
    response: createPageSchema(recordedEntrySchema),
    status: 201,
    handle: async ({ context, viewer, body }) => ({
      items: await recordEntries(context, viewer, body),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/ledger-entries/{entryId}/reversal",
    summary: "Reverse an entry",
    access: "manager",
    scope: ledgerEntryScope,
    response: recordedEntrySchema,
    status: 201,
    handle: ({ context, viewer, params }) => reverseEntry(context, viewer, params.entryId),
  }),
  defineRoute({
    method: "post",
    path: "/clubs/{clubId}/payment-reminders",
    summary: "Remind members who are below zero, at most once in 7 days each",
    access: "manager",
    body: reminderInputSchema,
    response: reminderReportSchema,
    handle: ({ context, viewer, body }) => sendManualReminders(context, viewer, body.userIds),
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/exports/balances",
    summary: "Export the balances as CSV",
    access: "manager",
    contentType: CSV_CONTENT_TYPE,
    async handle({ context, viewer, response }) {
      const csv = await createBalancesCsv(context, viewer);
      response.attachment("balances.csv").send(csv);
    },
  }),
  defineRoute({
    method: "get",
    path: "/clubs/{clubId}/exports/ledger-entries",
    summary: "Export all ledger entries as CSV",
    access: "manager",
    contentType: CSV_CONTENT_TYPE,
    async handle({ context, viewer, response }) {
      const csv = await createEntriesCsv(context, viewer);
      response.attachment("ledger-entries.csv").send(csv);
    },
  }),
];
