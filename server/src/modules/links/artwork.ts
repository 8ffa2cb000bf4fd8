import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

export type Brand = { primaryColor: string; accentColor: string };

/** For a page that belongs to no club. */
export const DEFAULT_BRAND: Brand = { primaryColor: "#1747C4", accentColor: "#D9F43B" };

const BLACK = "#000000";
const WHITE = "#FFFFFF";
const MIN_TEXT_CONTRAST = 4.5;

/** Black reaches 4.5:1 on every color on which white does not. */
export function getTextColor(background: string): string {
  return colord(background).contrast(WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Returns the first letters of the first two words. Arabic letters would join, so it takes one. */
export function getInitials(name: string): string {
  const letters = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [...name].slice(0, 1);
  const letterCount = /^\p{Script=Arabic}/u.test(name) ? 1 : 2;
  return letters.slice(0, letterCount).join("").toUpperCase();
}

/** Returns a tilted court as an SVG group, for a view box of 1200 by 630. */
export function renderCourtLines({ primaryColor }: Brand): string {
  return `<g transform="translate(520 -60) rotate(18)" fill="none" stroke="${getTextColor(primaryColor)}" stroke-opacity=".14" stroke-width="6">
    <path d="M0 0h900v420H0zM0 52h900M0 368h900M210 52v316M690 52v316M210 210h480M450-20v460"/>
  </g>`;
}

/** Returns a ball as an SVG group, for a view box of 100 by 100. */
export function renderBall({ accentColor }: Brand): string {
  return `<g fill="none" stroke="${getTextColor(accentColor)}" stroke-width="4">
    <circle cx="50" cy="50" r="28"/>
    <path d="M31 30c11 11 11 29 0 40M69 30c-11 11-11 29 0 40"/>
  </g>`;
}
