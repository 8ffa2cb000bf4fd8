import { randomInt } from "node:crypto";
import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { assertOwnPhoto } from "../media/service.ts";
import { generateInviteCode, normalizeInviteCode } from "./rules.ts";
import type { Club, ClubInput, Court } from "./schemas.ts";
import { clubs, courts, type ClubRow } from "./tables.ts";
import { clubViewColumns, toClub, toLocationColumns } from "./views.ts";

function createInviteCode(): string {
  return generateInviteCode((length) => randomInt(length));
}

export async function getClubRow(context: Context, clubId: string): Promise<ClubRow> {
  const [row] = await context.database.select().from(clubs).where(eq(clubs.id, clubId));
  if (!row) {
    throw createNotFoundError("Club", clubId);
  }
  return row;
}

export async function getClub(context: Context, clubId: string): Promise<Club> {
  const rows = await context.database
    .select(clubViewColumns)
    .from(clubs)
    .where(eq(clubs.id, clubId));
  return toClub(context, getOnlyRow(rows));
}

/** Finds a club that is not archived. */
export async function findOpenClubRow(
  context: Context,
  key: { clubId: string } | { inviteCode: string },
): Promise<ClubRow | undefined> {
  const hasKey =
    "clubId" in key
      ? eq(clubs.id, key.clubId)
      : eq(clubs.inviteCode, normalizeInviteCode(key.inviteCode));
  const [row] = await context.database
    .select()
    .from(clubs)
    .where(and(hasKey, isNull(clubs.archivedAt)));
  return row;
}

export async function getOpenClubRow(context: Context, clubId: string): Promise<ClubRow> {
  const row = await findOpenClubRow(context, { clubId });
  if (!row) {
    throw createNotFoundError("Club", clubId);
  }
  return row;
}

export async function getClubRowByInviteCode(
  context: Context,
  inviteCode: string,
): Promise<ClubRow> {
  const row = await findOpenClubRow(context, { inviteCode });
  if (!row) {
    throw new ApiError(404, "invite_not_found", `No club has the invite code ${inviteCode}`);
  }
  return row;
}

export async function getCourt(context: Context, clubId: string, courtId: string): Promise<Court> {
  const [court] = await context.database
    .select({ id: courts.id, name: courts.name })
    .from(courts)
    .where(and(eq(courts.id, courtId), eq(courts.clubId, clubId), isNull(courts.removedAt)));
  if (!court) {
    throw new ApiError(422, "court_not_found", `Club ${clubId} has no court ${courtId}`, {
      field: "courtId",
    });
  }
  return court;
}

/** Returns the new club's id. The caller adds its first manager in the same transaction. */
export async function insertClub(
  context: Context,
  creatorId: string,
  { courts: courtNames, location, ...input }: ClubInput,
): Promise<string> {
  if (input.logoMediaId) {
    await assertOwnPhoto(context, creatorId, input.logoMediaId);
  }
  const { id: clubId } = getOnlyRow(
    await context.database
      .insert(clubs)
      .values({
        ...input,
        ...toLocationColumns(location),
        inviteCode: createInviteCode(),
        createdAt: context.clock.getNow(),
      })
      .returning(),
  );
  await context.database
    .insert(courts)
    .values(courtNames.map((name, sortIndex) => ({ clubId, name, sortIndex })));
  return clubId;
}

export function publishClubUpdate(context: Context, clubId: string): Promise<void> {
  return publishEvent(context, { clubId }, { type: "club.updated", clubId });
}

/** The earlier code stops working. Requests that were made with it stay pending. */
export async function rotateInviteCode(context: Context, clubId: string): Promise<Club> {
  const inviteCode = createInviteCode();
  await context.database.update(clubs).set({ inviteCode }).where(eq(clubs.id, clubId));
  await publishClubUpdate(context, clubId);
  return getClub(context, clubId);
}

export async function archiveClub(context: Context, clubId: string): Promise<void> {
  const archivedAt = context.clock.getNow();
  await context.database.update(clubs).set({ archivedAt }).where(eq(clubs.id, clubId));
}
