// Draws the app icon, splash image and Android icons into assets/, with the server's sharp.
import { Buffer } from "node:buffer";
import { createRequire } from "node:module";

const sharp = createRequire(new URL("../server/", import.meta.url))("sharp");

const BLUE = "#1747C4";
const LIME = "#D9F43B";
const GRADIENT = `<linearGradient id="g" x2="0.6" y2="1">
  <stop stop-color="#1F56E0"/><stop offset="1" stop-color="#0A2058"/></linearGradient>
  <rect width="100" height="100" fill="url(#g)"/>`;

/** The shapes of `NetcordMark`. */
function drawMark(scale, ballColor, seamColor) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="#fff">
    <path d="M20 68V92M40 70V92M60 70V92M80 68V92M8 81H92" stroke-opacity="0.55" stroke-width="4" stroke-linecap="round"/>
    <path d="M6 63Q50 73 94 63" stroke-width="8" stroke-linecap="round"/>
    <circle cx="56" cy="35" r="28" fill="${ballColor}" stroke="none"/>
    <path d="M30 24Q54 30 48 62M65 8Q60 38 83 44" stroke="${seamColor}" stroke-width="4"/></g>`;
}

const IMAGES = {
  icon: { size: 1024, content: GRADIENT + drawMark(0.66, LIME, BLUE) },
  "adaptive-icon": { size: 1024, content: drawMark(0.46, LIME, BLUE) },
  splash: { size: 512, content: drawMark(0.7, LIME, BLUE) },
  "notification-icon": { size: 96, content: drawMark(0.9, "#fff", "none") },
};

for (const [name, { size, content }] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(`assets/${name}.png`);
}
