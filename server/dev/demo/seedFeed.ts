import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { subMinutes } from "date-fns";
import sharp from "sharp";
import type { Context } from "../../src/context.ts";
import { listLinkableGames } from "../../src/modules/feed/queries.ts";
import { createMoment } from "../../src/modules/feed/service.ts";
import type { Media } from "../../src/modules/media/schemas.ts";
import { createMedia } from "../../src/modules/media/service.ts";
import { createReport } from "../../src/modules/moderation/service.ts";
import { createFixedClock } from "../../test/fakes/clock.ts";
import { getItemAt, type DemoClub } from "./demoClub.ts";
import { drawBallOnLine, drawCourt, drawRackets } from "./illustrations.ts";

const MOMENTS = [
  {
    memberIndex: 4,
    ageMinutes: 95,
    svg: drawCourt("sunset"),
    caption: "Match point with the last of the light. What a way to finish the week!",
    hasGame: true,
  },
  {
    memberIndex: 2,
    ageMinutes: 1300,
    svg: drawBallOnLine(),
    caption: "For the record: it was in.",
    hasGame: true,
  },
  {
    memberIndex: 0,
    ageMinutes: 3100,
    svg: drawCourt("morning"),
    caption: "Court 3 has new turf and is open for bookings again.",
  },
  { memberIndex: 1, ageMinutes: 5900, svg: drawCourt("night"), caption: "", hasGame: true },
  {
    memberIndex: 17,
    ageMinutes: 8800,
    svg: drawRackets("#1F8A62"),
    caption: "Rackets for sale, best prices in town. Message me today!",
    isReported: true,
  },
];

async function uploadDrawing(context: Context, userId: string, svg: string): Promise<Media> {
  const directory = await mkdtemp(join(tmpdir(), "netcord-demo-"));
  try {
    const path = join(directory, "drawing.jpg");
    await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toFile(path);
    return await createMedia(context, userId, path);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** A week of moments, one of which a member has reported. */
export async function seedFeed(context: Context, demo: DemoClub): Promise<void> {
  for (const { memberIndex, ageMinutes, svg, caption, hasGame, isReported } of MOMENTS) {
    const uploader = getItemAt(demo.members, memberIndex);
    const clock = createFixedClock(subMinutes(context.clock.getNow(), ageMinutes));
    const pastContext = { ...context, clock };
    const { url: mediaUrl } = await uploadDrawing(pastContext, uploader.userId, svg);
    const games = hasGame ? await listLinkableGames(pastContext, uploader) : [];
    const gameId = games.find(({ result }) => result)?.id;
    const moment = await createMoment(pastContext, uploader, { mediaUrl, caption, gameId });
    if (isReported) {
      const report = { contentKind: "moment", contentId: moment.id, reason: "spam" } as const;
      await createReport(context, getItemAt(demo.members, 6), report);
    }
  }
}
