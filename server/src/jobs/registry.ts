import type { Context } from "../context.ts";
import { deleteExpiredSignInRecords } from "../modules/accounts/dueWork.ts";
import { sendSignInCodeJob } from "../modules/accounts/jobs.ts";
import { sendPushJob } from "../modules/notifications/jobs.ts";
import type { Job } from "./job.ts";

export const jobs: Job[] = [sendSignInCodeJob, sendPushJob];

export const dueWorkSteps: ((context: Context) => Promise<void>)[] = [deleteExpiredSignInRecords];
