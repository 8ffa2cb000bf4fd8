import { sql } from "drizzle-orm";
import { blocks } from "../src/modules/moderation/tables.ts";
import { createClub, getSuccessBody } from "./factories.ts";
import { clock, context, createClient } from "./testServer.ts";

export function listConversations(user, club, query = {}) {
  return getSuccessBody(createClient(user).get(`/clubs/${club.id}/conversations`).query(query));
}

export function postConversation(user, club, input) {
  return createClient(user).post(`/clubs/${club.id}/conversations`).send(input);
}

export async function createClubChat({ playerCount = 2 } = {}) {
  const setup = await createClub({ playerCount });
  const { items } = await listConversations(setup.manager, setup.club);
  return { ...setup, conversation: items[0] };
}

/** A conversation between `sender` and `recipient`, of whom neither is the manager. */
export async function createPrivateChat() {
  const setup = await createClub({ playerCount: 2 });
  const [sender, recipient] = setup.players;
  const conversation = await getSuccessBody(
    postConversation(sender, setup.club, { userId: recipient.id }),
  );
  return { ...setup, sender, recipient, conversation };
}

export function postMessage(user, conversation, input) {
  return createClient(user).post(`/conversations/${conversation.id}/messages`).send(input);
}

export function sendText(user, conversation, body = "Hello") {
  return getSuccessBody(postMessage(user, conversation, { body }));
}

export function getMessages(user, conversation, query = {}) {
  return createClient(user).get(`/conversations/${conversation.id}/messages`).query(query);
}

export function listMessages(user, conversation, query = {}) {
  return getSuccessBody(getMessages(user, conversation, query));
}

export function deleteMessage(user, message) {
  const path = `/conversations/${message.conversationId}/messages/${message.id}`;
  return createClient(user).delete(path);
}

export function setReadMark(user, conversation, input) {
  const path = `/conversations/${conversation.id}/read-mark`;
  return getSuccessBody(createClient(user).put(path).send(input));
}

export function muteConversation(user, conversation) {
  const path = `/conversations/${conversation.id}/mute`;
  return getSuccessBody(createClient(user).put(path).send({ isMuted: true }));
}

export function insertBlock(blocker, blocked) {
  return context.database
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.getNow() });
}

/** Fills an empty conversation with messages whose bodies are "1", "2" and so on. */
export async function insertHistory(sender, conversation, messageCount) {
  await context.database.execute(sql`
    insert into messages (conversation_id, sequence, revision, sender_id, type, body, created_at)
    select ${conversation.id}, number, number, ${sender.id}, 'text', number, ${clock.getNow()}
    from generate_series(1, ${messageCount}::int) as number`);
  await context.database.execute(sql`
    update conversations set last_sequence = ${messageCount}, revision = ${messageCount}
    where id = ${conversation.id}`);
}
