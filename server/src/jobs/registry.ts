import type { Context } from "../context.ts";
import { deleteExpiredSignInRecords } from "../modules/accounts/dueWork.ts";
import { sendSignInCodeJob } from "../modules/accounts/jobs.ts";
import { giveMonthlyAwards } from "../modules/awards/dueWork.ts";
import { issueMonthlyCards } from "../modules/cards/dueWork.ts";
import { notifyMessageJob } from "../modules/chat/jobs.ts";
import { suggestOpenGames, sendGameReminders } from "../modules/games/dueWork.ts";
import { announceGamesJob } from "../modules/games/jobs.ts";
import { chargeEndedGames, sendMondayReminders } from "../modules/ledger/dueWork.ts";
import { deleteUnattachedMedia, deleteInterruptedUploads } from "../modules/media/dueWork.ts";
import { deleteMediaFilesJob } from "../modules/media/jobs.ts";
import { deleteOldChatNotifications } from "../modules/notifications/dueWork.ts";
import { sendPushJob } from "../modules/notifications/jobs.ts";
import { refundOverduePredictions, topUpCoins } from "../modules/predictions/dueWork.ts";
import { announcePassedOptions } from "../modules/proposals/dueWork.ts";
import { extendSchedules } from "../modules/schedules/dueWork.ts";
import { refreshWeatherForecasts } from "../modules/weather/dueWork.ts";
import type { Job } from "./job.ts";

export const jobs: Job[] = [
  sendSignInCodeJob,
  notifyMessageJob,
  announceGamesJob,
  deleteMediaFilesJob,
  sendPushJob,
];

export const dueWorkSteps: ((context: Context) => Promise<void>)[] = [
  deleteExpiredSignInRecords,
  giveMonthlyAwards,
  issueMonthlyCards,
  suggestOpenGames,
  sendGameReminders,
  chargeEndedGames,
  sendMondayReminders,
  deleteUnattachedMedia,
  deleteInterruptedUploads,
  deleteOldChatNotifications,
  refundOverduePredictions,
  topUpCoins,
  announcePassedOptions,
  extendSchedules,
  refreshWeatherForecasts,
];
