import { z } from "zod";
import { ApiError } from "./errors.ts";

export const PAGE_SIZE = 30;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query with `limit(pageSize + 1)`: the extra row shows that more follow. */
export function createPage<Row, Item>(
  rows: Row[],
  options: { toItem: (row: Row) => Item; getCursor: (row: Row) => unknown; pageSize?: number },
): Page<Item> {
  const { toItem, getCursor, pageSize = PAGE_SIZE } = options;
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getCursor(lastRow))).toString("base64url")
      : null,
  };
}

/** Returns `undefined` for the first page. */
export function parseCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError(400, "invalid_cursor", "cursor is not a nextCursor value of this list");
  }
}

/** The cursor of a list ordered by a timestamp, then by id. */
export const timeCursorSchema = z.tuple([z.iso.datetime(), z.guid()]);
export const MIN_UUID = "00000000-0000-0000-0000-000000000000";
export const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
