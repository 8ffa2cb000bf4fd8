import { randomBytes } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Language } from "../../i18n/languages.ts";
import { calculateHash } from "../../lib/signing.ts";
import { normalizeSearchText } from "../../lib/typedText.ts";
import { assertOwnPhoto } from "../media/service.ts";
import { createThumbnailUrl } from "../media/urls.ts";
import { assertBirthDateInRange } from "./rules.ts";
import type { ProfileInput, Session, User } from "./schemas.ts";
import { sessions, users, type UserRow } from "./tables.ts";

export function toUser(context: Context, row: UserRow): User {
  return {
    id: row.id,
    identifier: row.identifier ?? "",
    name: row.name,
    photoUrl: row.photoMediaId && createThumbnailUrl(context, row.photoMediaId),
    birthDate: row.birthDate,
    level: row.level,
    language: row.language,
    hasProfile: row.birthDate !== null,
  };
}

export async function getUser(context: Context, userId: string): Promise<User> {
  const rows = await context.database.select().from(users).where(eq(users.id, userId));
  return toUser(context, getOnlyRow(rows));
}

/** Creates the account too, if `identifier` has none. `language` applies to a new account. */
export async function createSession(
  context: Context,
  identifier: string,
  language: Language,
): Promise<Session> {
  const createdAt = context.clock.getNow();
  const user = getOnlyRow(
    await context.database
      .insert(users)
      .values({ identifier, language, createdAt })
      .onConflictDoUpdate({ target: users.identifier, set: { identifier } })
      .returning(),
  );
  const token = randomBytes(32).toString("base64url");
  await context.database
    .insert(sessions)
    .values({ userId: user.id, tokenHash: calculateHash(token), createdAt });
  return { token, user: toUser(context, user) };
}

export async function deleteSession(context: Context, sessionId: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, sessionId));
}

/** A push token identifies a device, so it moves here from any earlier session on that device. */
export async function setPushToken(
  context: Context,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  const { database } = context;
  await database.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
  await database.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
}

export async function updateProfile(
  context: Context,
  userId: string,
  input: ProfileInput,
): Promise<User> {
  assertBirthDateInRange(input.birthDate, context.clock.getNow());
  if (input.photoMediaId) {
    await assertOwnPhoto(context, userId, input.photoMediaId);
  }
  const rows = await context.database
    .update(users)
    .set({ ...input, searchName: normalizeSearchText(input.name) })
    .where(eq(users.id, userId))
    .returning();
  return toUser(context, getOnlyRow(rows));
}

/** Keeps the row, so that results and ledger entries stay under "Deleted player". */
export async function anonymizeUser(context: Context, userId: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.userId, userId));
  await context.database
    .update(users)
    .set({
      identifier: null,
      name: "",
      searchName: "",
      photoMediaId: null,
      birthDate: null,
      deletedAt: context.clock.getNow(),
    })
    .where(eq(users.id, userId));
}
