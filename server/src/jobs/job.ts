import { sql } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context.ts";

export type Job<Payload = unknown> = {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Attempt n is retried after e^n seconds. */
  maxAttempts: number;
  run(context: Context, payload: Payload): Promise<void>;
};

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  context: Context,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await context.database.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttempts})`,
  );
}
