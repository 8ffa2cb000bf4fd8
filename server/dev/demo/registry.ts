import type { Context } from "../../src/context.ts";
import type { DemoClub } from "./demoClub.ts";
import { seedResults } from "./seedResults.ts";

/** In order: a step may use the data of the earlier ones. */
export const seedSteps: ((context: Context, demo: DemoClub) => Promise<void>)[] = [seedResults];
