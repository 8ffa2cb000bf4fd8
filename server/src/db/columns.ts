import { numeric, timestamp, uuid } from "drizzle-orm/pg-core";

// Drizzle infers the table types from these builders, so their return types stay inferred.
/* eslint-disable @typescript-eslint/explicit-function-return-type */

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision equals JavaScript's, so a value is exact as a pagination cursor. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const levelColumn = () => numeric({ precision: 2, scale: 1, mode: "number" });
