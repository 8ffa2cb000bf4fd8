import { fileURLToPath } from "node:url";
import { subMinutes } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../../src/context.ts";
import { openConversation, sendMessage, setReadMark } from "../../src/modules/chat/commands.ts";
import { getOrCreateConversation } from "../../src/modules/chat/service.ts";
import { signups } from "../../src/modules/games/tables.ts";
import { createMedia } from "../../src/modules/media/service.ts";
import { createFixedClock } from "../../test/fakes/clock.ts";
import { getItemAt, type DemoClub, type DemoMember } from "./demoClub.ts";

const VOICE_PATH = fileURLToPath(new URL("../../test/fixtures/voice.m4a", import.meta.url));
const VOICE_WAVEFORM = [20, 55, 80, 45, 95, 70, 30, 60, 100, 75, 40, 15, 50, 85, 65, 35, 55, 25];

/** `senderIndex` selects one of the script's senders. A line without a body is a voice message. */
type Line = { minutesAgo: number; senderIndex: number; body?: string; replyToIndex?: number };

const CLUB_LINES: Line[] = [
  { minutesAgo: 1560, senderIndex: 0, body: "New lights on courts 3 and 4 from tonight 🎉" },
  { minutesAgo: 1559, senderIndex: 0, body: "Last game now starts at 21:30." },
  { minutesAgo: 1540, senderIndex: 4, body: "Finally! No more guessing where the lob went" },
  { minutesAgo: 1500, senderIndex: 11, body: "מעולה, תודה מאיה!" },
  { minutesAgo: 190, senderIndex: 7, body: "Did anyone pick up a black Bullpadel racket?" },
  { minutesAgo: 175, senderIndex: 1, body: "It's at the front desk, Tom", replyToIndex: 4 },
  { minutesAgo: 174, senderIndex: 7, body: "Lifesaver 🙏" },
  { minutesAgo: 42, senderIndex: 5, body: "Good read on the bandeja: https://example.com/bandeja" },
  { minutesAgo: 12, senderIndex: 6, body: "Anyone up for a hit tomorrow morning?" },
];

const GAME_LINES: Line[] = [
  { minutesAgo: 95, senderIndex: 1, body: "I'll bring a new tube of balls" },
  { minutesAgo: 90, senderIndex: 0, body: "Great. Warm-up ten minutes early?" },
  { minutesAgo: 64, senderIndex: 1, body: "See you there 👍" },
];

const REMATCH_LINES: Line[] = [
  { minutesAgo: 1480, senderIndex: 1, body: "Good game today!" },
  { minutesAgo: 1475, senderIndex: 0 },
  { minutesAgo: 34, senderIndex: 1, body: "That third set was close. Rematch?" },
  { minutesAgo: 33, senderIndex: 0, body: "Any time. Send me some options" },
];

const LESSON_LINES: Line[] = [
  { minutesAgo: 4400, senderIndex: 1, body: "Is there a coach for beginners on Saturdays?" },
  { minutesAgo: 4380, senderIndex: 0, body: "Yes, at 10:00. Shall I keep you a spot?" },
  { minutesAgo: 300, senderIndex: 1 },
];

/** Each sender has read the conversation up to their own last line. */
async function sendLines(
  context: Context,
  conversationId: string,
  senders: DemoMember[],
  lines: Line[],
): Promise<void> {
  const messageIds: string[] = [];
  for (const { minutesAgo, senderIndex, body, replyToIndex } of lines) {
    const clock = createFixedClock(subMinutes(context.clock.getNow(), minutesAgo));
    const pastContext = { ...context, clock };
    const sender = getItemAt(senders, senderIndex);
    const voice = body ? undefined : await createMedia(pastContext, sender.userId, VOICE_PATH);
    const { id, sequence } = await sendMessage(pastContext, sender, conversationId, {
      body: body ?? "",
      mediaUrl: voice?.url,
      waveform: VOICE_WAVEFORM,
      replyToId: replyToIndex === undefined ? undefined : messageIds[replyToIndex],
    });
    messageIds.push(id);
    await setReadMark(pastContext, sender, conversationId, { sequence, isOpen: false });
  }
}

async function seedPrivateChat(
  context: Context,
  members: [DemoMember, DemoMember],
  lines: Line[],
): Promise<void> {
  const { id } = await openConversation(context, members[0], { userId: members[1].userId });
  await sendLines(context, id, members, lines);
}

/** Writes in the chat of the member's next game, if there is one. */
async function seedGameChat(context: Context, demo: DemoClub, member: DemoMember): Promise<void> {
  const [signup] = await context.database
    .select({ gameId: signups.gameId })
    .from(signups)
    .where(and(eq(signups.userId, member.userId), gt(signups.startsAt, context.clock.getNow())))
    .orderBy(signups.startsAt)
    .limit(1);
  if (!signup) {
    return;
  }
  const { id, otherPlayers } = await openConversation(context, member, signup);
  const otherPlayer = demo.members.find(({ userId }) => userId === otherPlayers[0]?.userId);
  await sendLines(context, id, [member, otherPlayer ?? demo.manager], GAME_LINES);
}

export async function seedChat(context: Context, demo: DemoClub): Promise<void> {
  const { club, manager, player, members } = demo;
  const clubChat = await getOrCreateConversation(context, club.id, { kind: "club" });
  await sendLines(context, clubChat.id, members, CLUB_LINES);
  await seedGameChat(context, demo, player);
  await seedPrivateChat(context, [player, getItemAt(members, 2)], REMATCH_LINES);
  await seedPrivateChat(context, [manager, getItemAt(members, 4)], REMATCH_LINES);
  await seedPrivateChat(context, [manager, player], LESSON_LINES);
}
