import type { RequestHandler } from "express";
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible";
import { ApiError } from "./errors.ts";

/** Counts one use of `key`, and throws 429 past the limit. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    const message = `Rate limit exceeded; retry in ${retryAfterSeconds} seconds`;
    throw new ApiError(429, "too_many_requests", message, { retryAfterSeconds });
  }
}

/** Counts per process, because a shared counter would add a database write to every read. */
export function limitRequestRate(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, _response, next) => {
    await consumeRateLimit(limiter, String(request.ip));
    next();
  };
}
