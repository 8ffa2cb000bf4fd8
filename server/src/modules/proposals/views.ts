import { getTableColumns, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { definePreparedQuery, getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { clubTimeSchema } from "../../http/validation.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import { toPlayer, type PlayerRow } from "../accounts/players.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { FORMATS } from "../games/tables.ts";
import {
  getProposalFormat,
  getProposalStatus,
  listProposalActions,
  PROPOSAL_ACTIONS,
  PROPOSAL_STATUSES,
} from "./rules.ts";
import { proposals, type ProposalRow } from "./tables.ts";

export const proposalSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    messageId: z.string(),
    format: z.enum(FORMATS),
    fromPlayers: z.array(playerSchema),
    toPlayers: z.array(playerSchema),
    options: z.array(z.object({ startsAt: clubTimeSchema, isPast: z.boolean() })),
    durationMin: z.number(),
    status: z.enum(PROPOSAL_STATUSES),
    chosenTime: clubTimeSchema.nullable(),
    gameId: z.string().nullable(),
    allowedActions: z.array(z.enum(PROPOSAL_ACTIONS)),
  })
  .meta({ id: "Proposal" });

export type Proposal = z.infer<typeof proposalSchema>;

const selectProposalsByMessageIds = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(proposals),
      players: sql<PlayerRow[]>`(
        select json_agg(json_build_object(
          'userId', users.id, 'name', users.name, 'photoMediaId', users.photo_media_id,
          'level', users.level) order by array_position(from_ids || to_ids, users.id))
        from users where users.id = any(from_ids || to_ids))`,
    })
    .from(proposals)
    .where(sql`${proposals.messageId} = any(${sql.placeholder("messageIds")})`)
    .prepare("select_proposals_by_message_ids"),
);

function toProposal(
  context: Context,
  viewer: Member,
  row: ProposalRow & { players: PlayerRow[] },
): Proposal {
  const now = context.clock.getNow();
  const players = row.players.map((player) => toPlayer(context, viewer, player));
  return {
    id: row.id,
    conversationId: row.conversationId,
    messageId: row.messageId,
    format: getProposalFormat(row),
    fromPlayers: players.slice(0, row.fromIds.length),
    toPlayers: players.slice(row.fromIds.length),
    options: row.options.map((option) => ({
      startsAt: formatClubTime(option, viewer.timeZone),
      isPast: option <= now,
    })),
    durationMin: row.durationMin,
    status: getProposalStatus(row, now),
    chosenTime: row.chosenTime && formatClubTime(row.chosenTime, viewer.timeZone),
    gameId: row.gameId,
    allowedActions: listProposalActions(row, viewer.userId, now),
  };
}

export async function getProposal(
  context: Context,
  viewer: Member,
  messageId: string,
): Promise<Proposal> {
  const rows = await selectProposalsByMessageIds(context.database).execute({
    messageIds: [messageId],
  });
  return toProposal(context, viewer, getOnlyRow(rows));
}

/** The map is keyed by message id. The caller has checked that `viewer` may read the messages. */
export async function listProposalsByMessageIds(
  context: Context,
  viewer: Member,
  messageIds: string[],
): Promise<Map<string, Proposal>> {
  if (messageIds.length === 0) {
    return new Map();
  }
  const rows = await selectProposalsByMessageIds(context.database).execute({ messageIds });
  return new Map(rows.map((row) => [row.messageId, toProposal(context, viewer, row)]));
}
