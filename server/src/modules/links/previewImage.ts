import sharp, { type OverlayOptions } from "sharp";
import type { Context } from "../../context.ts";
import type { ClubRow } from "../clubs/tables.ts";
import { getMediaPath } from "../media/storage.ts";
import { renderBall, renderCourtLines } from "./artwork.ts";

/** Messengers do not all decode WebP, the format of stored logos. */
export const PREVIEW_IMAGE_CONTENT_TYPE = "image/jpeg";
export const PREVIEW_IMAGE_SIZE = { width: 1200, height: 630 };
const LOGO_SIZE = 340;

const TILE_SHAPE = `<rect width="100" height="100" rx="24"/>`;

function createTile(content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${LOGO_SIZE}" height="${LOGO_SIZE}" viewBox="0 0 100 100">${content}</svg>`,
  );
}

async function renderLogo(context: Context, club: ClubRow): Promise<OverlayOptions> {
  if (!club.logoMediaId) {
    return {
      input: createTile(`<g fill="${club.accentColor}">${TILE_SHAPE}</g>${renderBall(club)}`),
    };
  }
  const input = await sharp(getMediaPath(context, club.logoMediaId, "thumbnail"))
    .resize(LOGO_SIZE, LOGO_SIZE)
    .composite([{ input: createTile(TILE_SHAPE), blend: "dest-in" }])
    .png()
    .toBuffer();
  return { input };
}

/** Holds no text, because the server may lack a font for the script of the club's name. */
export async function renderPreviewImage(context: Context, club: ClubRow): Promise<Buffer> {
  const { width, height } = PREVIEW_IMAGE_SIZE;
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${club.primaryColor}"/>${renderCourtLines(club)}
  </svg>`;
  return sharp(Buffer.from(background))
    .composite([await renderLogo(context, club)])
    .jpeg()
    .toBuffer();
}
