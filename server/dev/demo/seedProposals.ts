import type { Context } from "../../src/context.ts";
import { acceptProposal } from "../../src/modules/proposals/answers.ts";
import { createProposal } from "../../src/modules/proposals/service.ts";
import { getItemAt, getLocalTime, type DemoClub } from "./demoClub.ts";

const DURATION_MIN = 90;

/** Each test login has a proposal to answer, and both play in a doubles match that was accepted. */
export async function seedProposals(context: Context, demo: DemoClub): Promise<void> {
  const { manager, player, members } = demo;
  const rival = getItemAt(members, 2);
  const rivalPartner = getItemAt(members, 3);
  const doublesProposal = await createProposal(context, player, {
    partnerId: manager.userId,
    toIds: [rival.userId, rivalPartner.userId],
    localOptions: [getLocalTime(context, 9, "15:00"), getLocalTime(context, 10, "15:00")],
    durationMin: DURATION_MIN,
  });
  await acceptProposal(context, rival, doublesProposal.id, 1);
  for (const recipient of [manager, player]) {
    await createProposal(context, rival, {
      toIds: [recipient.userId],
      localOptions: [
        getLocalTime(context, 3, "15:00"),
        getLocalTime(context, 5, "14:30"),
        getLocalTime(context, 6, "15:30"),
      ],
      durationMin: DURATION_MIN,
    });
  }
}
