import { Logger, run, type Runner, type RunnerOptions, type TaskList } from "graphile-worker";
import type { Context } from "../context.ts";
import { dueWorkSteps, jobs } from "./registry.ts";

const WORKER_CONCURRENCY = 4;

/**
 * Runs all timed work. Each step derives what is due from the data, so a second run does nothing
 * and a run after downtime catches up. A failing step does not block the later ones.
 */
export async function runDueWork(context: Context): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of dueWorkSteps) {
    await runStep(context).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

function createTaskList(context: Context): TaskList {
  const taskList: TaskList = { run_due_work: () => runDueWork(context) };
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.run(context, job.payloadSchema.parse(payload));
  }
  return taskList;
}

export function createWorkerOptions(context: Context): RunnerOptions {
  const logger = new Logger((scope) => (level, message, metadata) => {
    if (level === "error") {
      context.logger.error({ err: metadata?.error ?? new Error(message) }, scope.label);
    }
  });
  return { pgPool: context.pool, taskList: createTaskList(context), noHandleSignals: true, logger };
}

export function startWorker(context: Context): Promise<Runner> {
  return run({
    ...createWorkerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    crontab: "* * * * * run_due_work ?max=1",
  });
}
