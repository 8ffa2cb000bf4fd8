import { addHours, subDays } from "date-fns";
import { beforeAll, describe, expect, it } from "vitest";
import { createProductionSettings, startServerProcess } from "../../dev/processes.ts";
import { createRandom } from "../../dev/random.ts";
import { cards } from "../../src/modules/cards/tables.ts";
import { getOrCreateConversation } from "../../src/modules/chat/service.ts";
import { replayResults } from "../../src/modules/ratings/rules.ts";
import { createClub, createGame, getSuccessBody } from "../factories.ts";
import { clock, context, createClient } from "../testServer.ts";
import { createWorkload } from "./workload.ts";

const OPERATION_COUNT = 600;
const CLIENT_COUNT = 8;
const CARDS_PER_PLAYER = 3;
const APPLICATION_NAME = "netcord_fault_test";

const random = createRandom(process.env.FAULT_SEED ?? "20270111");
const selectRows = async (statement) => (await context.pool.query(statement)).rows;
const selectValues = async (statement) => (await selectRows(statement)).flatMap(Object.values);

/** The processes use the system clock, so the games are placed around the real time. */
async function createSetup() {
  const now = new Date();
  const getLocalTime = (hours) => addHours(now, hours).toISOString().slice(0, 16);
  clock.setNow(subDays(now, 3));
  const setup = await createClub({ playerCount: 16, timeZone: "UTC" });
  const { club, players } = setup;
  const upcomingGames = [];
  const playedGames = [];
  for (let index = 0; index < 12; index += 1) {
    const courtId = club.courts[index % 2].id;
    const localStartsAt = getLocalTime(48 + index);
    upcomingGames.push(await createGame(setup, { localStartsAt, courtId, format: "doubles" }));
    const [predictor, otherPredictor, ...lineup] = random.pickDistinctItems(players, 4);
    const game = await createGame(setup, { localStartsAt: getLocalTime(-48 + 2 * index), lineup });
    for (const [side, user] of Object.entries({ A: predictor, B: otherPredictor })) {
      const request = createClient(user).post(`/games/${game.id}/predictions`);
      await getSuccessBody(request.send({ side, stake: 10 + random.getIndex(90) }));
    }
    playedGames.push(game);
  }
  const card = { clubId: club.id, rarity: "common", issuedMonth: "2020-01", isRevealed: true };
  const newCards = players.flatMap(({ id }) =>
    Array.from({ length: CARDS_PER_PLAYER }, () => ({ ...card, ownerId: id, subjectUserId: id })),
  );
  const cardRows = await context.database.insert(cards).values(newCards).returning();
  const conversation = await getOrCreateConversation(context, club.id, { kind: "club" });
  return { ...setup, upcomingGames, playedGames, cardRows, conversationId: conversation.id };
}

function startProcess() {
  const { DATABASE_URL, MEDIA_DIRECTORY } = context.config;
  const settings = createProductionSettings(DATABASE_URL, MEDIA_DIRECTORY);
  return startServerProcess(["--import", "tsx", "src/main.ts"], {
    ...settings,
    PGAPPNAME: APPLICATION_NAME,
  });
}

function dropConnections() {
  return selectRows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = '${APPLICATION_NAME}'`);
}

describe("after a killed process and dropped database connections", () => {
  let workload;
  let survivorExitCode;

  beforeAll(async () => {
    const setup = await createSetup();
    const servers = [await startProcess(), await startProcess()];
    workload = createWorkload({ random, setup, getServerUrl: () => random.pickItem(servers).url });
    const faultsByOperationIndex = {
      40: dropConnections,
      120: () => servers[0].stop("SIGKILL"),
      200: dropConnections,
      400: dropConnections,
    };
    let operationIndex = 0;

    async function runClient() {
      while (operationIndex < OPERATION_COUNT) {
        operationIndex += 1;
        await faultsByOperationIndex[operationIndex]?.();
        await workload.runOperation();
      }
    }

    try {
      await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
      survivorExitCode = servers[1].child.exitCode;
    } finally {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    }
  }, 600_000);

  it("the faults interrupted requests, and the other process survived", () => {
    expect(workload.statistics.retryCount).toBeGreaterThan(0);
    expect(survivorExitCode).toBeNull();
  });

  it.each([
    ["messageIds", "select id from messages"],
    ["ledgerRequestIds", "select request_id from ledger_entries"],
  ])("%s holds each acknowledged write exactly once", async (name, statement) => {
    expect((await selectValues(statement)).sort()).toEqual(workload.acknowledged[name].sort());
  });

  it.each([
    ["signups", `select game_id as "gameId", user_id as "userId" from signups`],
    ["predictions", `select game_id as "gameId", user_id as "userId" from predictions`],
  ])("every acknowledged row of %s exists", async (name, statement) => {
    expect(workload.acknowledged[name]).not.toHaveLength(0);
    expect(await selectRows(statement)).toEqual(
      expect.arrayContaining(workload.acknowledged[name]),
    );
  });

  it.each([
    ["resultGameIds", "select game_id from results"],
    ["tradeIds", "select id from trades where status = 'accepted'"],
  ])("every acknowledged id of %s exists", async (name, statement) => {
    const ids = [...workload.acknowledged[name]];

    expect(ids).not.toHaveLength(0);
    expect(await selectValues(statement)).toEqual(expect.arrayContaining(ids));
  });

  it("ratings equal a replay", async () => {
    const results = await selectRows(`
      select game_id as "gameId",
        array_agg(user_id) filter (where side = winner_side) as "winnerIds",
        array_agg(user_id) filter (where side <> winner_side) as "loserIds"
      from results join signups using (game_id) group by game_id order by min(starts_at)`);
    const changes = replayResults(new Map(), results);
    const storedRatings = await selectRows("select user_id, rating from player_ratings");

    expect(new Map(storedRatings.map((row) => [row.user_id, row.rating]))).toEqual(
      new Map(changes.map(({ userId, after }) => [userId, after])),
    );
  });

  it("coins are conserved", async () => {
    const [netChange] = await selectValues(`
      select ((select sum(amount) from coin_changes)
        + (select sum(stake) from predictions where status = 'open'))::int`);

    expect(netChange).toBe(0);
  });

  it("each player keeps as many cards after one-for-one trades", async () => {
    const counts = await selectValues(
      "select count(*)::int from cards where issued_month = '2020-01' group by owner_id",
    );

    expect(counts).toEqual(Array(16).fill(CARDS_PER_PLAYER));
  });

  it("balances equal payments minus charges", async () => {
    const expectedBalances = await selectRows(`
      select user_id, sum(case kind when 'payment' then amount else -amount end)::int as balance
      from ledger_entries group by user_id order by user_id`);

    expect(await selectRows("select user_id, balance::int from balances order by user_id")).toEqual(
      expectedBalances,
    );
  });

  it("no game or player is overbooked", async () => {
    const overbookings = await selectRows(`
      select game_id from signups group by game_id having count(*) > 4
      union select first.game_id from signups first join signups second using (user_id)
      where first.game_id <> second.game_id
        and first.starts_at < second.ends_at and second.starts_at < first.ends_at`);

    expect(overbookings).toEqual([]);
  });
});
