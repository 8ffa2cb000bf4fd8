import { expect, it } from "vitest";
import { memberships } from "../../src/modules/members/tables.ts";
import { context } from "../../test/testServer.ts";
import { seedDemoData } from "./index.ts";

it("creates the demo club once", { timeout: 240_000 }, async () => {
  await seedDemoData(context);
  const membershipCount = await context.database.$count(memberships);

  await seedDemoData(context);

  expect(membershipCount).toBeGreaterThanOrEqual(40);
  expect(await context.database.$count(memberships)).toBe(membershipCount);
});
