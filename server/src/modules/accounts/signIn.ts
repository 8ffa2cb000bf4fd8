import { and, eq, gt, lt, sql } from "drizzle-orm";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { consumeRateLimit } from "../../http/rateLimit.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { calculateSignature } from "../../lib/signing.ts";
import { sendSignInCodeJob, signCode } from "./jobs.ts";
import { isEmailAddress, MAX_CODE_ATTEMPT_COUNT, parseIdentifier } from "./rules.ts";
import type { CodeRequest, CodeVerification, Session } from "./schemas.ts";
import { createSession } from "./service.ts";
import { signInCodes } from "./tables.ts";

/** `points` uses per `duration` seconds. The IP limits fit a whole club on one Wi-Fi network. */
const SIGN_IN_LIMITS = {
  codesPerIdentifier: { points: 5, duration: 15 * 60 },
  codesPerIpAddress: { points: 200, duration: 60 * 60 },
  attemptsPerIdentifier: { points: 15, duration: 60 * 60 },
  attemptsPerIpAddress: { points: 1000, duration: 60 * 60 },
};

async function consumeSignInLimit(
  context: Context,
  limitName: keyof typeof SIGN_IN_LIMITS,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    ...SIGN_IN_LIMITS[limitName],
    keyPrefix: limitName,
    storeClient: context.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  await consumeRateLimit(limiter, calculateSignature(context.config.SIGNING_SECRET, subject));
}

/** Returns the normalized identifier. The response is the same for known and unknown accounts. */
export async function requestSignInCode(
  context: Context,
  request: CodeRequest,
  ipAddress: string,
): Promise<{ identifier: string }> {
  const identifier = parseIdentifier(request.identifier, request.region);
  if (!isEmailAddress(identifier) && !context.smsSender) {
    throw new ApiError(422, "phone_sign_in_unavailable", "No SMS gateway is configured", {
      field: "identifier",
    });
  }
  await consumeSignInLimit(context, "codesPerIpAddress", ipAddress);
  await consumeSignInLimit(context, "codesPerIdentifier", identifier);
  await enqueueJob(context, sendSignInCodeJob, { identifier, language: request.language });
  return { identifier };
}

/** Runs outside a transaction, so that the attempt stays counted when the request fails. */
async function countCodeAttempt(context: Context, identifier: string): Promise<void> {
  const countedCodes = await context.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.identifier, identifier),
        gt(signInCodes.expiresAt, context.clock.getNow()),
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPT_COUNT),
      ),
    )
    .returning();
  if (countedCodes.length > 0) {
    return;
  }
  const [code] = await context.database
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.identifier, identifier));
  if (code && code.attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
    const message = `The code failed ${MAX_CODE_ATTEMPT_COUNT} attempts; request a new code`;
    throw new ApiError(429, "code_attempts_exceeded", message, { retryAfterSeconds: 0 });
  }
  throw new ApiError(422, "code_expired", "identifier has no unexpired code", { field: "code" });
}

export async function verifySignInCode(
  context: Context,
  verification: CodeVerification,
  ipAddress: string,
): Promise<Session> {
  const identifier = parseIdentifier(verification.identifier, verification.region);
  await consumeSignInLimit(context, "attemptsPerIpAddress", ipAddress);
  await consumeSignInLimit(context, "attemptsPerIdentifier", identifier);
  await countCodeAttempt(context, identifier);
  const usedCodes = await context.database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.identifier, identifier),
        eq(signInCodes.codeSignature, signCode(context, identifier, verification.code)),
      ),
    )
    .returning();
  if (usedCodes.length === 0) {
    throw new ApiError(422, "code_incorrect", "code does not match", { field: "code" });
  }
  return createSession(context, identifier, verification.language);
}
