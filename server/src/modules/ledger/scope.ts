import { defineClubScope } from "../../http/access.ts";
import { ledgerEntries } from "./tables.ts";

export const ledgerEntryScope = defineClubScope("entryId", ledgerEntries, ledgerEntries.clubId);
