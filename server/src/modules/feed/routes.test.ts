import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns";
import { and, eq } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { createClub, createGame, postResult, uploadPhoto } from "../../../test/factories.ts";
import {
  createMoment,
  downloadMedia,
  getFeed,
  uploadFixture,
} from "../../../test/mediaFactories.ts";
import { connectSocket } from "../../../test/socketClient.ts";
import { clock, context, createClient, START_TIME } from "../../../test/testServer.ts";
import { memberships } from "../members/tables.ts";
import { MOMENT_PAGE_SIZE } from "./queries.ts";
import { deleteUserMoments } from "./service.ts";

function postMoment(club, user, input) {
  return createClient(user).post(`/clubs/${club.id}/moments`).send(input);
}

function replaceNewsProvider(listArticles) {
  const { newsProvider } = context;
  context.newsProvider = { listArticles };
  onTestFinished(() => {
    context.newsProvider = newsProvider;
  });
}

describe("posting a moment", () => {
  it("shows it to members with its uploader, time and caption as typed", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    await createMoment(club, players[0], { caption: '<b>"Vamos"</b> 🎾 יאללה' });

    const { items } = await getFeed(club, manager);

    expect(items).toMatchObject([
      {
        uploader: { name: "Player 1" },
        createdAt: "2027-01-11T10:00:00+02:00",
        caption: '<b>"Vamos"</b> 🎾 יאללה',
        media: { type: "photo" },
      },
    ]);
  });

  it("links a game with its players and result", async () => {
    const setup = await createClub({ playerCount: 2 });
    const game = await createGame(setup, {
      lineup: setup.players,
      localStartsAt: "2027-01-10T19:00",
    });
    await postResult(setup.players[0], game);

    const moment = await createMoment(setup.club, setup.manager, { gameId: game.id });

    expect(moment.game).toMatchObject({
      startsAt: "2027-01-10T19:00:00+02:00",
      courtName: "Court 1",
      players: [
        { name: "Player 1", side: "A" },
        { name: "Player 2", side: "B" },
      ],
      result: { winnerSide: "A" },
    });
  });

  it("tells connected members", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const socket = await connectSocket(players[0]);

    await createMoment(club, manager);

    expect(await socket.waitForFrame("feed.updated")).toMatchObject({ clubId: club.id });
  });

  it("stores a retried request once", async () => {
    const { club, manager } = await createClub();
    const id = randomUUID();
    await createMoment(club, manager, { id });

    await createMoment(club, manager, { id });

    expect((await getFeed(club, manager)).items).toHaveLength(1);
  });

  it("refuses another club's game", async () => {
    const { club, manager } = await createClub();
    const game = await createGame(await createClub());
    const photo = await uploadPhoto(manager);

    const response = await postMoment(club, manager, { mediaUrl: photo.url, gameId: game.id });

    expect(response.status).toBe(404);
  });

  it("refuses another user's upload", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const photo = await uploadPhoto(players[0]);

    const response = await postMoment(club, manager, { mediaUrl: photo.url });

    expect(response.status).toBe(403);
  });

  it("refuses a voice message", async () => {
    const { club, manager } = await createClub();
    const voice = await uploadFixture(manager, "voice.m4a");

    const response = await postMoment(club, manager, { mediaUrl: voice.url });

    expect(response.body.code).toBe("photo_or_video_required");
  });

  it("offers started games to link, the viewer's own first", async () => {
    const setup = await createClub({ playerCount: 3 });
    const [viewer, second, third] = setup.players;
    const ownGame = await createGame(setup, {
      lineup: [viewer, second],
      localStartsAt: "2027-01-09T19:00",
    });
    const otherGame = await createGame(setup, {
      lineup: [second, third],
      localStartsAt: "2027-01-10T19:00",
    });
    await createGame(setup, { localStartsAt: "2027-01-12T19:00" });

    const response = await createClient(viewer).get(`/clubs/${setup.club.id}/linkable-games`);

    expect(response.body.items.map(({ id }) => id)).toEqual([ownGame.id, otherGame.id]);
  });
});

describe("listing moments", () => {
  it("pages through every moment, newest first", async () => {
    const { club, manager } = await createClub();
    const expectedIds = [];
    for (let index = 0; index <= MOMENT_PAGE_SIZE; index += 1) {
      clock.setNow(addMinutes(START_TIME, index));
      expectedIds.unshift((await createMoment(club, manager)).id);
    }

    const firstPage = await getFeed(club, manager);
    const secondPage = await getFeed(club, manager, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  });

  it("hides the moments of a removed member", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    await createMoment(club, players[0]);

    await context.database
      .update(memberships)
      .set({ status: "removed" })
      .where(and(eq(memberships.clubId, club.id), eq(memberships.userId, players[0].id)));

    expect((await getFeed(club, manager)).items).toEqual([]);
  });
});

describe("deleting a moment", () => {
  it("stops serving its file", async () => {
    const { club, players } = await createClub({ playerCount: 1 });
    const moment = await createMoment(club, players[0]);

    await createClient(players[0]).delete(`/moments/${moment.id}`);

    expect((await downloadMedia(moment.media.url)).status).toBe(404);
  });

  it("is allowed for a manager", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    const moment = await createMoment(club, players[0]);

    await createClient(manager).delete(`/moments/${moment.id}`);

    expect((await getFeed(club, manager)).items).toEqual([]);
  });

  it("is refused for another player", async () => {
    const { club, players } = await createClub({ playerCount: 2 });
    const moment = await createMoment(club, players[0]);

    const response = await createClient(players[1]).delete(`/moments/${moment.id}`);

    expect(response.status).toBe(403);
  });

  it("covers only the deleted user's moments", async () => {
    const { club, manager, players } = await createClub({ playerCount: 1 });
    await createMoment(club, players[0]);
    const keptMoment = await createMoment(club, manager);

    await deleteUserMoments(context, players[0].id);

    expect((await getFeed(club, manager)).items).toMatchObject([{ id: keptMoment.id }]);
  });
});

describe("news", () => {
  it("comes with the first page", async () => {
    const { club, manager } = await createClub();

    const { news } = await getFeed(club, manager);

    expect(news[0]).toMatchObject({ source: "Sample News", url: "https://news.example.com/0" });
  });

  it.each([
    ["fails", () => Promise.reject(new Error("503"))],
    ["never responds", () => new Promise(() => undefined)],
  ])("is left out, and the moments stay, when the provider %s", async (_, listArticles) => {
    const { club, manager } = await createClub();
    const moment = await createMoment(club, manager);
    replaceNewsProvider(listArticles);

    const feed = await getFeed(club, manager);

    expect(feed).toMatchObject({ news: [], items: [{ id: moment.id }] });
  });

  it("drops an article whose link is not https", async () => {
    const { club, manager } = await createClub();
    const article = { title: "Final", source: "News", url: "tel:123", publishedAt: START_TIME };
    replaceNewsProvider(async () => [article]);

    const { news } = await getFeed(club, manager);

    expect(news).toEqual([]);
  });
});
