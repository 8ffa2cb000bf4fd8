import { defineClubScope } from "../../http/access.ts";
import { proposals } from "./tables.ts";

export const proposalScope = defineClubScope("proposalId", proposals, proposals.clubId);
