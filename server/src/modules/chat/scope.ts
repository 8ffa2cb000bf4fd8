import { defineClubScope } from "../../http/access.ts";
import { conversations } from "./tables.ts";

/** Proves membership of the club only. `getAccessibleConversation` checks the conversation. */
export const conversationScope = defineClubScope(
  "conversationId",
  conversations,
  conversations.clubId,
);
