import type { Context } from "../../src/context.ts";
import type { DemoClub } from "./demoClub.ts";
import { seedAwards } from "./seedAwards.ts";
import { seedCards } from "./seedCards.ts";
import { seedChat } from "./seedChat.ts";
import { seedClub } from "./seedClub.ts";
import { seedFeed } from "./seedFeed.ts";
import { seedGames } from "./seedGames.ts";
import { seedLedger } from "./seedLedger.ts";
import { seedPredictions } from "./seedPredictions.ts";
import { seedProposals } from "./seedProposals.ts";
import { seedResults } from "./seedResults.ts";
import { seedTournaments } from "./seedTournaments.ts";

/** In order: a step may use the data of the earlier ones. */
export const seedSteps: ((context: Context, demo: DemoClub) => Promise<void>)[] = [
  seedClub,
  seedResults,
  seedGames,
  seedTournaments,
  seedLedger,
  seedPredictions,
  seedCards,
  seedAwards,
  seedChat,
  seedProposals,
  seedFeed,
];
