import { defineClubScope } from "../../http/access.ts";
import { tournaments } from "./tables.ts";

export const tournamentScope = defineClubScope("tournamentId", tournaments, tournaments.clubId);
