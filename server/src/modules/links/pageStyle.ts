import { getTextColor, type Brand } from "./artwork.ts";

export function renderPageStyle({ primaryColor, accentColor }: Brand): string {
  const onPrimary = getTextColor(primaryColor);
  return `
:root { color-scheme: light dark; --background: #F4F6FA; --card: #FFFFFF; --border: #E3E7EF; --text: #0E1526; --muted: #5B6478; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0E0F12; --card: #1A1C21; --border: #2B2E36; --text: #F5F6F8; --muted: #A0A7B6; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 16px/1.45 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
header { position: relative; padding: 64px 20px 104px; background: ${primaryColor}; color: ${onPrimary}; clip-path: polygon(0 0, 100% 0, 100% 86%, 0 100%); }
header > * { position: relative; }
header .court { position: absolute; inset: 0; width: 100%; height: 100%; }
.logo { display: block; width: 96px; height: 96px; margin: auto; border-radius: 26px; object-fit: cover; background: ${accentColor}; color: ${getTextColor(accentColor)}; font: 700 36px/96px system-ui, sans-serif; }
h1 { margin-top: 12px; font-size: 32px; line-height: 1.15; }
main { position: relative; display: grid; gap: 16px; width: min(100% - 40px, 420px); margin: -64px auto 24px; padding: 24px 20px; border: 1px solid var(--border); border-radius: 22px; background: var(--card); }
h2 { font-size: 22px; line-height: 1.2; }
main p, footer { color: var(--muted); }
a { display: grid; flex: 1; place-items: center; min-height: 48px; padding: 8px 16px; border: 1px solid var(--border); border-radius: 14px; color: inherit; font-weight: 600; text-decoration: none; }
a:active { opacity: .8; }
a.open { min-height: 56px; background: ${primaryColor}; color: ${onPrimary}; }
nav { display: flex; gap: 8px; }
code { display: block; color: var(--text); font: 700 26px/1.4 ui-monospace, monospace; letter-spacing: .15em; user-select: all; }
footer { padding: 0 20px 32px; font-size: 13px; }`;
}
