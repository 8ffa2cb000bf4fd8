import { addDays } from "date-fns";
import { describe, expect, it } from "vitest";
import { createClub, createGame, listNotifications } from "../../../test/factories.ts";
import {
  buildScheduleInput,
  cancelGame,
  createSchedule,
  editGame,
  listGames,
  signUp,
} from "../../../test/gameFactories.ts";
import { clock, context, createClient, runJobs, START_TIME } from "../../../test/testServer.ts";
import { runDueWork } from "../../jobs/worker.ts";
import { extendSchedules } from "./dueWork.ts";

async function listLocalStarts({ manager, club }) {
  const { items } = await listGames(manager, club);
  return items.map(({ startsAt }) => startsAt.slice(5, 16));
}

async function createScheduledClub(overrides = {}) {
  const setup = await createClub({ playerCount: 1 });
  const schedule = await createSchedule(setup, overrides);
  const { items: games } = await listGames(setup.manager, setup.club);
  return { ...setup, schedule, games };
}

function editSchedule({ club, manager, schedule }, overrides) {
  return createClient(manager)
    .put(`/schedules/${schedule.id}`)
    .send(buildScheduleInput(club, overrides));
}

function endSchedule({ manager, schedule }, body) {
  return createClient(manager).post(`/schedules/${schedule.id}/end`).send(body);
}

describe("a new schedule", () => {
  it("creates the games of the next 14 days", async () => {
    const setup = await createScheduledClub();

    expect(await listLocalStarts(setup)).toEqual(["01-12T19:00", "01-19T19:00"]);
  });

  it("sends a fitting player one notification for the batch", async () => {
    const { players } = await createScheduledClub();
    await runJobs();

    expect(await listNotifications(players[0], "game_fits")).toHaveLength(1);
  });

  it("gives its games the fee", async () => {
    const { games } = await createScheduledClub({ feeAmount: 900 });

    expect(games.map(({ feeAmount }) => feeAmount)).toEqual([900, 900]);
  });

  it("skips and reports a date whose court is booked", async () => {
    const setup = await createClub();
    await createGame(setup, { localStartsAt: "2027-01-19T20:00" });

    const schedule = await createSchedule(setup);

    expect(schedule).toMatchObject({ upcomingGameCount: 1, skippedDates: ["2027-01-19"] });
    expect(await listNotifications(setup.manager, "schedule_conflict")).toHaveLength(1);
  });

  it("names the field of an end before the first game", async () => {
    const { club, manager } = await createClub();

    const response = await createClient(manager)
      .post(`/clubs/${club.id}/schedules`)
      .send(buildScheduleInput(club, { until: "2027-01-11" }));

    expect(response.body).toMatchObject({ details: { field: "until" } });
  });
});

describe("the periodic job", () => {
  it("creates and sends nothing twice when it runs twice after three days of downtime", async () => {
    const setup = await createScheduledClub();
    await runJobs();
    clock.setNow(addDays(START_TIME, 3));

    await Promise.all([runDueWork(context), runDueWork(context)]);
    await runDueWork(context);
    await runJobs();

    expect(await listLocalStarts(setup)).toEqual(["01-19T19:00", "01-26T19:00"]);
    expect(await listNotifications(setup.players[0], "game_fits")).toHaveLength(2);
  });

  it("stops at the until date", async () => {
    const setup = await createScheduledClub({ until: "2027-01-26" });
    clock.setNow(addDays(START_TIME, 14));

    await extendSchedules(context);

    expect(await listLocalStarts(setup)).toEqual(["01-26T19:00"]);
  });
});

describe("editing a schedule", () => {
  it("moves its games with their players", async () => {
    const setup = await createScheduledClub();
    await signUp(setup.players[0], setup.games[0]);

    await editSchedule(setup, { time: "20:00" });

    const { items } = await listGames(setup.players[0], setup.club, { filter: "mine" });
    expect(items).toMatchObject([{ startsAt: "2027-01-12T20:00:00+02:00" }]);
  });

  it("leaves an edited game as it is", async () => {
    const setup = await createScheduledClub();
    await editGame(setup, setup.games[0], { localStartsAt: "2027-01-13T08:00" });

    await editSchedule(setup, { time: "20:00" });

    expect(await listLocalStarts(setup)).toEqual(["01-13T08:00", "01-19T20:00"]);
  });

  it("leaves a cancelled game cancelled", async () => {
    const setup = await createScheduledClub();
    await cancelGame(setup, setup.games[0]);

    await editSchedule(setup, { time: "20:00" });

    expect(await listLocalStarts(setup)).toEqual(["01-19T20:00"]);
  });

  it("replaces its games when the weekday changes, and changes back", async () => {
    const setup = await createScheduledClub();

    await editSchedule(setup, { weekday: 4 });
    const thursdayStarts = await listLocalStarts(setup);
    await editSchedule(setup, { weekday: 2 });

    expect(thursdayStarts).toEqual(["01-14T19:00", "01-21T19:00"]);
    expect(await listLocalStarts(setup)).toEqual(["01-12T19:00", "01-19T19:00"]);
  });
});

describe("ending a schedule", () => {
  it("keeps its open games and creates no more", async () => {
    const setup = await createScheduledClub();

    await endSchedule(setup, {});
    clock.setNow(addDays(START_TIME, 7));
    await extendSchedules(context);

    expect(await listLocalStarts(setup)).toEqual(["01-19T19:00"]);
  });

  it("cancels its open games on request", async () => {
    const setup = await createScheduledClub();

    await endSchedule(setup, { shouldCancelGames: true });

    expect(await listLocalStarts(setup)).toEqual([]);
  });

  it("removes it from the list", async () => {
    const setup = await createScheduledClub();

    await endSchedule(setup, {});

    const response = await createClient(setup.manager).get(`/clubs/${setup.club.id}/schedules`);
    expect(response.body.items).toEqual([]);
  });
});
