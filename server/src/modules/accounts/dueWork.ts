import { lt } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { rateLimits, signInCodes } from "./tables.ts";

export async function deleteExpiredSignInRecords({ database, clock }: Context): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.getNow()));
  // rate-limiter-flexible reads the system clock.
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
