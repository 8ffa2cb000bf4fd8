import { sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Language } from "../../i18n/languages.ts";
import { getTranslator } from "../../i18n/translate.ts";
import { createThumbnailUrl } from "../media/urls.ts";
import type { Player } from "./schemas.ts";
import { users } from "./tables.ts";

export type PlayerRow = {
  userId: string;
  name: string;
  photoMediaId: string | null;
  level: number;
};

/** Selects a `PlayerRow` in a query that joins `users`. */
export const playerColumns = {
  userId: users.id,
  name: users.name,
  photoMediaId: users.photoMediaId,
  level: users.level,
};

/** The same `PlayerRow` as one JSON value, for subqueries. */
export const playerJson = sql<PlayerRow>`json_build_object(
  'userId', users.id, 'name', users.name, 'photoMediaId', users.photo_media_id,
  'level', users.level)`;

export function toPlayer(context: Context, viewer: { language: Language }, row: PlayerRow): Player {
  return {
    userId: row.userId,
    name: row.name || getTranslator(viewer.language)("accounts.deletedPlayer"),
    photoUrl: row.photoMediaId && createThumbnailUrl(context, row.photoMediaId),
    level: row.level,
  };
}
