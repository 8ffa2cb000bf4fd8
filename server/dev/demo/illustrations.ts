// The demo club's pictures, drawn as SVG.

const WIDTH = 1200;
const HEIGHT = 900;

type Palette = { sky: [string, string]; ground: string; court: string; sun: string };
type Point = [x: number, y: number];

const PALETTES = {
  sunset: { sky: ["#3B2A78", "#FF9A62"], ground: "#1B2150", court: "#2A55CF", sun: "#FFE3A3" },
  morning: { sky: ["#4FA8EE", "#E2F4FF"], ground: "#2E7D5B", court: "#2F7FE0", sun: "#FFFFFF" },
  night: { sky: ["#050A24", "#1C2F75"], ground: "#0A1233", court: "#1F49BD", sun: "#E8EEFF" },
} satisfies Record<string, Palette>;

function drawDocument(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`;
}

function drawBall([x, y]: Point, radius: number): string {
  return `<g transform="translate(${x} ${y}) rotate(28) scale(${radius / 100})">
    <radialGradient id="ball" cx=".32" cy=".3" r=".85">
      <stop stop-color="#F1FF7A"/><stop offset=".6" stop-color="#CFEA2E"/><stop offset="1" stop-color="#86A310"/>
    </radialGradient>
    <circle r="100" fill="url(#ball)"/>
    <path d="M-68-71C-22-34-22 34-68 71M68-71C22-34 22 34 68 71" fill="none" stroke="#FBFFE8" stroke-width="7"/>
  </g>`;
}

/** Projects a court position: `across` runs from -1 to 1, and `depth` from 0 (near) to 1 (far). */
function projectPoint(across: number, depth: number): Point {
  const scale = 1 / (1 + depth * 1.7);
  return [WIDTH / 2 + across * 640 * scale, 270 + 640 * scale];
}

function drawCourtLine(from: Point, to: Point): string {
  return `<path d="M${projectPoint(...from)}L${projectPoint(...to)}" stroke="#FFF" stroke-width="5" opacity=".9"/>`;
}

function drawPanel(from: Point, to: Point, height: number, style: string): string {
  const getTop = (position: Point): Point => {
    const [x, y] = projectPoint(...position);
    return [x, y - height / (1 + position[1] * 1.7)];
  };
  return `<path d="M${projectPoint(...from)}L${getTop(from)}L${getTop(to)}L${projectPoint(...to)}Z" ${style}/>`;
}

function drawGlassWalls(): string {
  const style = `fill="#CFE6FF" fill-opacity=".13" stroke="#0B1230" stroke-opacity=".75" stroke-width="4"`;
  const panels = [0, 0.2, 0.4, 0.6, 0.8].flatMap((start) => [
    drawPanel([-1, start], [-1, start + 0.2], 400, style),
    drawPanel([1, start], [1, start + 0.2], 400, style),
    drawPanel([start * 2 - 1, 1], [start * 2 - 0.6, 1], 400, style),
  ]);
  return panels.join("");
}

function drawPalm([x, y]: Point, scale: number, color: string): string {
  const leaves = [-75, -40, -8, 25, 60, 100, 135].map(
    (angle) =>
      `<path d="M0 0Q50-45 118 6Q55-14 0 0" transform="translate(14 -250) rotate(${angle * 1.5 - 135})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${color}">
    <path d="M-8 0Q-6-140 10-250H18Q8-140 8 0Z"/>${leaves.join("")}</g>`;
}

/** A glass-walled court seen from behind the baseline. */
export function drawCourt(timeOfDay: keyof typeof PALETTES): string {
  const { sky, ground, court, sun } = PALETTES[timeOfDay];
  const corners = [
    projectPoint(-1, 0),
    projectPoint(-1, 1),
    projectPoint(1, 1),
    projectPoint(1, 0),
  ];
  return drawDocument(`
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${sun}" stop-opacity=".7"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/></radialGradient>
    <pattern id="mesh" width="9" height="9" patternUnits="userSpaceOnUse"><path d="M0 0H9M0 0V9" stroke="#070B1E" stroke-width="3"/></pattern>
    <rect width="${WIDTH}" height="480" fill="url(#sky)"/>
    <circle cx="760" cy="270" r="260" fill="url(#glow)"/><circle cx="760" cy="270" r="62" fill="${sun}"/>
    <path d="M0 430Q180 340 380 410T760 400T1200 380V480H0Z" fill="${ground}" opacity=".45"/>
    <rect y="470" width="${WIDTH}" height="430" fill="${ground}"/>
    ${drawPalm([130, 480], 1.15, ground)}${drawPalm([270, 480], 0.75, ground)}${drawPalm([1060, 480], 1, ground)}
    <polygon points="${corners.join(" ")}" fill="${court}"/>
    ${drawCourtLine([-1, 0.1], [1, 0.1])}${drawCourtLine([-1, 0.85], [1, 0.85])}${drawCourtLine([0, 0.1], [0, 0.85])}
    ${drawGlassWalls()}
    ${drawPanel([-1, 0.42], [1, 0.42], 115, `fill="url(#mesh)" stroke="#FFF" stroke-width="5"`)}
    <ellipse cx="850" cy="842" rx="36" ry="10" opacity=".3"/>${drawBall([845, 812], 31)}`);
}

function drawRacket([x, y]: Point, angle: number, color: string): string {
  const offsets = [-90, -54, -18, 18, 54, 90];
  const holes = offsets
    .flatMap((holeX) => offsets.map((holeY): Point => [holeX, holeY]))
    .filter((hole) => Math.hypot(...hole) < 112)
    .map(([holeX, holeY]) => `<circle cx="${holeX}" cy="${holeY - 10}" r="8" opacity=".55"/>`);
  const outline =
    "M-26 240C-50 170-170 120-170-20A170 165 0 0 1 170-20C170 120 50 170 26 240V400H-26Z";
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <path d="${outline}" transform="translate(16 16)" opacity=".25"/>
    <path d="${outline}" fill="${color}" stroke="#11141B" stroke-width="14" stroke-linejoin="round"/>
    <path d="M-44 150H44L0 212Z" fill="#11141B"/>${holes.join("")}
    <rect x="-31" y="250" width="62" height="160" rx="12" fill="#F5F6F8"/>
    <path d="M-31 290l62-16M-31 325l62-16M-31 360l62-16M-31 395l62-16" stroke="#C3C9D6" stroke-width="4"/>
  </g>`;
}

/** Two rackets and balls on the turf, seen from above. */
export function drawRackets(turfColor: string): string {
  return drawDocument(`
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${turfColor}"/>
    <path d="M-20 730L1220 560M930 600L830-20" stroke="#FFF" stroke-width="26" opacity=".92"/>
    ${drawRacket([400, 330], -24, "#FF6B4A")}${drawRacket([770, 360], 27, "#F5F6F8")}
    ${drawBall([1050, 740], 52)}${drawBall([170, 620], 52)}${drawBall([930, 800], 52)}`);
}

/** A close view of a ball that touches the line. */
export function drawBallOnLine(): string {
  return drawDocument(`
    <linearGradient id="turf" x2="0" y2="1"><stop stop-color="#0C2A80"/><stop offset="1" stop-color="#2F68EE"/></linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#turf)"/>
    <path d="M930 0h50L520 900H230Z" fill="#F7F9FF"/>
    <ellipse cx="790" cy="655" rx="215" ry="52" opacity=".32"/>${drawBall([730, 470], 190)}`);
}
