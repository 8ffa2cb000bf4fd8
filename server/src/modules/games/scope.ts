import { defineClubScope } from "../../http/access.ts";
import { games } from "./tables.ts";

export const gameScope = defineClubScope("gameId", games, games.clubId);
