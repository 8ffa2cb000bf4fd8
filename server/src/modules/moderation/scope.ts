import { defineClubScope } from "../../http/access.ts";
import { reports } from "./tables.ts";

export const reportScope = defineClubScope("reportId", reports, reports.clubId);
