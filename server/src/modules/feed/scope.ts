import { defineClubScope } from "../../http/access.ts";
import { moments } from "./tables.ts";

export const momentScope = defineClubScope("momentId", moments, moments.clubId);
