import { defineClubScope } from "../../http/access.ts";
import { trades } from "./tables.ts";

export const tradeScope = defineClubScope("tradeId", trades, trades.clubId);
