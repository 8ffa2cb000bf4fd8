import { expect, it } from "vitest";
import { createClub, createUser } from "../../../test/factories.ts";
import { clock, context, createClient } from "../../../test/testServer.ts";
import { createSession } from "../accounts/service.ts";
import { runSubscriptionCommand } from "./command.ts";

function runCommand(line) {
  return runSubscriptionCommand(context, line.split(" "));
}

it("activates a plan for one month", async () => {
  const { identifier } = await createUser({ plan: null });

  const output = await runCommand(`activate ${identifier.toUpperCase()} --plan manager`);

  expect(output).toBe(`${identifier}: manager plan, active until 2027-02-11T08:00:00.000Z`);
});

it("adds a renewal to the remaining time", async () => {
  const { identifier } = await createUser({ plan: null });
  await runCommand(`activate ${identifier} --plan player`);

  const output = await runCommand(`activate ${identifier} --plan player --months 12`);

  expect(output).toContain("active until 2028-02-11");
});

it("finds an account by a phone number with spaces", async () => {
  await createSession(context, "+972502345678", "en");

  expect(await runCommand("show +972 50-234 5678")).toBe("+972502345678: no subscription");
});

it("closes the club to a user whose subscription was ended", async () => {
  const { club, manager } = await createClub();

  await runCommand(`end ${manager.identifier}`);

  expect((await createClient(manager).get(`/clubs/${club.id}`)).status).toBe(402);
});

it("gives the club back when an expired subscription is renewed", async () => {
  const { club, manager } = await createClub();
  clock.setNow(new Date("2030-01-01T00:00:00Z"));

  await runCommand(`activate ${manager.identifier} --plan manager`);

  expect((await createClient(manager).get(`/clubs/${club.id}`)).body).toEqual(club);
});

it.each([
  ["activate {identifier}", "--plan must be player or manager"],
  ["activate {identifier} --plan player --months two", "--months must be an integer from 1 to 120"],
  ["show nobody@example.com", "No account has the identifier nobody@example.com"],
  ["renew {identifier}", "Usage:"],
])("explains why %s fails", async (line, expectedMessage) => {
  const { identifier } = await createUser();

  await expect(runCommand(line.replace("{identifier}", identifier))).rejects.toThrow(
    expectedMessage,
  );
});
