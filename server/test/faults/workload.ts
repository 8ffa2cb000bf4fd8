import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

const MAX_ATTEMPT_COUNT = 200;

/**
 * Creates random operations on one club. Like the app, a client repeats a request that got no answer
 * or a server error, on any process. `acknowledged` records what the server confirmed.
 */
export function createWorkload({ random, getServerUrl, setup }) {
  const { club, manager, players, upcomingGames, playedGames, conversationId, cardRows } = setup;
  const acknowledged = {
    signups: [],
    resultGameIds: new Set(),
    predictions: [],
    ledgerRequestIds: [],
    messageIds: [],
    tradeIds: [],
  };
  const statistics = { retryCount: 0 };

  /** Returns whether the server accepted the request. */
  async function sendRequest(user, method, path, body = {}) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const response = await fetch(getServerUrl() + path, {
        method,
        headers: { authorization: `Bearer ${user.token}`, "content-type": "application/json" },
        body: JSON.stringify(body),
      }).catch(() => undefined);
      await response?.body?.cancel().catch(() => undefined);
      if (response && response.status < 500) {
        return response.ok;
      }
      statistics.retryCount += 1;
      await sleep(20);
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPT_COUNT} times`);
  }

  const createScore = () => ({
    sets: [
      random.pickItem([
        { a: 6, b: 2 },
        { a: 2, b: 6 },
      ]),
    ],
  });

  async function signUp() {
    const [player, game] = [random.pickItem(players), random.pickItem(upcomingGames)];
    if (await sendRequest(player, "POST", `/games/${game.id}/signups`)) {
      acknowledged.signups.push({ gameId: game.id, userId: player.id });
    }
  }

  async function enterResult() {
    const game = random.pickItem(playedGames);
    if (await sendRequest(manager, "POST", `/games/${game.id}/result`, createScore())) {
      acknowledged.resultGameIds.add(game.id);
    }
  }

  async function correctResult() {
    await sendRequest(
      manager,
      "PUT",
      `/games/${random.pickItem(playedGames).id}/result`,
      createScore(),
    );
  }

  async function placeStake() {
    const [player, game] = [random.pickItem(players), random.pickItem(upcomingGames)];
    const body = { side: random.pickItem(["A", "B"]), stake: 10 + random.getIndex(400) };
    if (await sendRequest(player, "POST", `/games/${game.id}/predictions`, body)) {
      acknowledged.predictions.push({ gameId: game.id, userId: player.id });
    }
  }

  async function tradeCards() {
    const [offered, requested] = random.pickDistinctItems(cardRows, 2);
    const [sender, recipient] = [offered, requested].map(({ ownerId }) =>
      players.find(({ id }) => id === ownerId),
    );
    const id = randomUUID();
    const cardIds = { offeredCardIds: [offered.id], requestedCardIds: [requested.id] };
    await sendRequest(sender, "POST", `/clubs/${club.id}/trades`, {
      id,
      toId: recipient.id,
      ...cardIds,
    });
    if (await sendRequest(recipient, "POST", `/trades/${id}/acceptance`)) {
      acknowledged.tradeIds.push(id);
    }
  }

  async function recordEntry() {
    const entry = {
      id: randomUUID(),
      userIds: [random.pickItem(players).id],
      kind: random.pickItem(["charge", "payment"]),
      amount: 1 + random.getIndex(5000),
    };
    if (await sendRequest(manager, "POST", `/clubs/${club.id}/ledger-entries`, entry)) {
      acknowledged.ledgerRequestIds.push(entry.id);
    }
  }

  async function sendMessage() {
    const message = { id: randomUUID(), body: "Court 2 is free" };
    const path = `/conversations/${conversationId}/messages`;
    if (await sendRequest(random.pickItem(players), "POST", path, message)) {
      acknowledged.messageIds.push(message.id);
    }
  }

  const operations = [
    signUp,
    enterResult,
    correctResult,
    placeStake,
    tradeCards,
    recordEntry,
    sendMessage,
  ];
  return { acknowledged, statistics, runOperation: () => random.pickItem(operations)() };
}
