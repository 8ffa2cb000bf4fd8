import { addDays, addMinutes } from "date-fns";
import { describe, expect, it } from "vitest";
import { setDevPlan } from "../../../dev/routes.ts";
import {
  createClubChat,
  createPrivateChat,
  getMessages,
  insertHistory,
  listConversations,
  listMessages,
  muteConversation,
  postConversation,
  postMessage,
  sendText,
  setReadMark,
} from "../../../test/chatFactories.ts";
import {
  addMember,
  createClub,
  createGame,
  createUser,
  getSuccessBody,
  uploadPhoto,
} from "../../../test/factories.ts";
import { clock, context, createClient, START_TIME } from "../../../test/testServer.ts";

async function createGameChat() {
  const setup = await createClub({ playerCount: 3 });
  const game = await createGame(setup, { lineup: setup.players.slice(0, 2) });
  const conversation = await getSuccessBody(
    postConversation(setup.players[0], setup.club, { gameId: game.id }),
  );
  await sendText(setup.players[0], conversation);
  return { ...setup, game, conversation };
}

async function listKinds(user, club) {
  const { items } = await listConversations(user, club);
  return items.map(({ kind }) => kind);
}

describe("the conversation list", () => {
  it("holds only the club's chat before anyone writes", async () => {
    const { club, sender } = await createPrivateChat();

    expect(await listKinds(sender, club)).toEqual(["club"]);
  });

  it("puts the club's chat first, then the latest message", async () => {
    const { club, players } = await createGameChat();
    clock.setNow(addMinutes(START_TIME, 1));
    const { body } = await postConversation(players[2], club, { userId: players[0].id });
    await sendText(players[2], body);

    expect(await listKinds(players[0], club)).toEqual(["club", "private", "game"]);
  });

  it("lists every conversation once across pages", async () => {
    const { club, manager, players } = await createClub({ playerCount: 31 });
    for (const player of players) {
      await sendText(player, (await postConversation(player, club, { userId: manager.id })).body);
    }

    const firstPage = await listConversations(manager, club);
    const secondPage = await listConversations(manager, club, { cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size, firstPage.unreadCount]).toEqual([32, 32, 31]);
  });

  it("shows the last message and counts the unread ones", async () => {
    const { club, sender, recipient, conversation } = await createPrivateChat();
    await sendText(recipient, conversation, "Hi");
    await sendText(sender, conversation, "Rematch?");

    const { items } = await listConversations(recipient, club);

    expect(items[1]).toMatchObject({ unreadCount: 1, lastMessage: { body: "Rematch?" } });
  });

  it("stops counting unread messages at 100", async () => {
    const { club, players, conversation } = await createClubChat();
    await insertHistory(players[0], conversation, 150);

    expect((await listConversations(players[1], club)).unreadCount).toBe(100);
  });

  it("leaves a muted conversation out of the total", async () => {
    const { club, sender, recipient, conversation } = await createPrivateChat();
    await sendText(sender, conversation);
    await muteConversation(recipient, conversation);

    const { items, unreadCount } = await listConversations(recipient, club);

    expect([items[1].unreadCount, unreadCount]).toEqual([1, 0]);
  });

  it("does not count messages from before a member joined", async () => {
    const { club, manager, conversation } = await createClubChat();
    await sendText(manager, conversation);
    clock.setNow(addMinutes(START_TIME, 1));

    const newMember = await addMember(club, await createUser());

    expect((await listConversations(newMember, club)).unreadCount).toBe(0);
  });
});

describe("a private conversation", () => {
  it("is the same from both sides", async () => {
    const { club, sender, recipient, conversation } = await createPrivateChat();

    const response = await postConversation(recipient, club, { userId: sender.id });

    expect(response.body.id).toBe(conversation.id);
  });

  it("cannot be read by a manager", async () => {
    const { manager, sender, conversation } = await createPrivateChat();
    await sendText(sender, conversation);

    const response = await getMessages(manager, conversation);

    expect([response.status, response.body.code]).toEqual([403, "not_in_conversation"]);
  });

  it("keeps its media from a manager who knows the id", async () => {
    const { manager, sender, conversation } = await createPrivateChat();
    const photo = await uploadPhoto(sender);
    await postMessage(sender, conversation, { mediaUrl: photo.url });
    const { search: ownSignature } = new URL((await uploadPhoto(manager)).url);

    const response = await createClient(manager).get(`/media/${photo.id}${ownSignature}`);

    expect(response.status).toBe(403);
  });

  it("cannot be written to by a manager", async () => {
    const { manager, conversation } = await createPrivateChat();

    expect((await postMessage(manager, conversation, { body: "Hello" })).status).toBe(403);
  });

  it("is not listed for a manager", async () => {
    const { club, manager, sender, conversation } = await createPrivateChat();
    await sendText(sender, conversation);

    expect(await listKinds(manager, club)).toEqual(["club"]);
  });

  it("cannot be opened with a user outside the club", async () => {
    const { club, manager } = await createClub();

    const response = await postConversation(manager, club, { userId: (await createUser()).id });

    expect(response.body.code).toBe("player_not_a_member");
  });
});

describe("a game's conversation", () => {
  it("admits a manager", async () => {
    const { manager, conversation } = await createGameChat();

    expect((await listMessages(manager, conversation)).items).toHaveLength(1);
  });

  it("refuses a member who is not in the lineup", async () => {
    const { club, players, game } = await createGameChat();

    const response = await postConversation(players[2], club, { gameId: game.id });

    expect(response.body.code).toBe("not_in_conversation");
  });

  it("closes to a player who withdraws", async () => {
    const { players, game, conversation } = await createGameChat();

    await createClient(players[1]).delete(`/games/${game.id}/signups/me`);

    expect((await getMessages(players[1], conversation)).status).toBe(403);
  });

  it("cannot be opened through another club", async () => {
    const { game } = await createGameChat();
    const { club, manager } = await createClub();

    expect((await postConversation(manager, club, { gameId: game.id })).status).toBe(404);
  });

  it("is listed for a manager who opened it", async () => {
    const { club, manager, conversation } = await createGameChat();

    await setReadMark(manager, conversation, { sequence: 1 });

    expect(await listKinds(manager, club)).toEqual(["club", "game"]);
  });

  it("leaves the list 30 days after the game", async () => {
    const { club, players } = await createGameChat();

    clock.setNow(addDays(START_TIME, 32));
    await setDevPlan(context, players[0].id, "player");

    expect(await listKinds(players[0], club)).toEqual(["club"]);
  });
});

describe("a read mark", () => {
  it("clears the unread count", async () => {
    const { club, sender, recipient, conversation } = await createPrivateChat();
    await sendText(sender, conversation);

    await setReadMark(recipient, conversation, { sequence: 1 });

    expect((await listConversations(recipient, club)).unreadCount).toBe(0);
  });

  it("shows the sender what was read, and never moves back", async () => {
    const { sender, recipient, conversation } = await createPrivateChat();
    await insertHistory(sender, conversation, 3);

    await setReadMark(recipient, conversation, { sequence: 2 });
    await setReadMark(recipient, conversation, { sequence: 1 });

    expect((await listMessages(sender, conversation)).conversation.readByOthersSequence).toBe(2);
  });

  it("does not cover messages that are sent later", async () => {
    const { club, sender, recipient, conversation } = await createPrivateChat();
    await setReadMark(recipient, conversation, { sequence: 50 });

    await sendText(sender, conversation);

    expect((await listConversations(recipient, club)).unreadCount).toBe(1);
  });
});
