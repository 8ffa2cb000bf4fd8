import { defineClubScope } from "../../http/access.ts";
import { schedules } from "./tables.ts";

export const scheduleScope = defineClubScope("scheduleId", schedules, schedules.clubId);
