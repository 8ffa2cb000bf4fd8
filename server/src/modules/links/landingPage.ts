import escapeHtml from "escape-html";
import type { Request, Response } from "express";
import type { Config } from "../../config.ts";
import type { Context } from "../../context.ts";
import { LANGUAGES, type Language } from "../../i18n/languages.ts";
import { getTranslator, type Translator } from "../../i18n/translate.ts";
import type { ClubRow } from "../clubs/tables.ts";
import { toClubPreview } from "../clubs/views.ts";
import { DEFAULT_BRAND, getInitials, renderBall, renderCourtLines } from "./artwork.ts";
import { renderPageStyle } from "./pageStyle.ts";
import { PREVIEW_IMAGE_SIZE } from "./previewImage.ts";

const APP_NAME = "Netcord";
const APP_SCHEME = "netcord";
const RIGHT_TO_LEFT_LANGUAGES: Language[] = ["he", "ar"];

export type LinkKind = "invite" | "game" | "result" | "ranking" | "tournament" | "expired";

type Link = { kind: LinkKind; club?: ClubRow };
type Page = Link & { path: string; language: Language; t: Translator };

function renderOpenGraphTags({ PUBLIC_URL }: Config, { kind, club, path, t }: Page): string {
  const properties = {
    type: "website",
    site_name: APP_NAME,
    url: PUBLIC_URL + path,
    title: club?.name ?? APP_NAME,
    description: t(`links.${kind}.description`),
    ...(club && {
      image: `${PUBLIC_URL}/clubs/${club.id}/preview-image`,
      "image:width": String(PREVIEW_IMAGE_SIZE.width),
      "image:height": String(PREVIEW_IMAGE_SIZE.height),
    }),
  };
  return Object.entries(properties)
    .map(([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`)
    .join("\n");
}

function renderLogo(context: Context, club: ClubRow | undefined): string {
  if (!club) {
    return `<svg class="logo" viewBox="0 0 100 100" aria-hidden="true">${renderBall(DEFAULT_BRAND)}</svg>`;
  }
  const { logoUrl } = toClubPreview(context, club);
  return logoUrl
    ? `<img class="logo" src="${escapeHtml(logoUrl)}" alt="">`
    : `<div class="logo" aria-hidden="true">${escapeHtml(getInitials(club.name))}</div>`;
}

function renderHeader(context: Context, { club, t }: Page): string {
  const brand = club ?? DEFAULT_BRAND;
  return `<header>
<svg class="court" viewBox="0 0 1200 630" preserveAspectRatio="xMidYMid slice" aria-hidden="true">${renderCourtLines(brand)}</svg>
${renderLogo(context, club)}
<h1 dir="auto">${escapeHtml(club?.name ?? APP_NAME)}</h1>
${club ? `<p>${escapeHtml(t(`links.sports.${club.sport}`))}</p>` : ""}
</header>`;
}

function renderStoreLinks(config: Config, t: Translator): string {
  const stores = { "App Store": config.IOS_STORE_URL, "Google Play": config.ANDROID_STORE_URL };
  const links = Object.entries(stores).flatMap(([name, url]) =>
    url ? [`<a href="${escapeHtml(url)}">${name}</a>`] : [],
  );
  if (links.length === 0) {
    return "";
  }
  return `<p>${escapeHtml(t("links.install"))}</p><nav>${links.join("")}</nav>`;
}

function renderCard(config: Config, { kind, club, path, t }: Page): string {
  const appUrl = `${APP_SCHEME}://${kind === "expired" ? "" : path.slice(1)}`;
  // A link does not survive an installation from the store, so the page shows the code to type.
  const inviteCode =
    kind === "invite" && club
      ? `<p>${escapeHtml(t("links.inviteCode"))}<code dir="ltr">${club.inviteCode}</code></p>`
      : "";
  return `<main>
<h2>${escapeHtml(t(`links.${kind}.title`))}</h2>
<p>${escapeHtml(t(`links.${kind}.description`))}</p>
<a class="open" role="button" href="${escapeHtml(appUrl)}">${escapeHtml(t("links.open"))}</a>
${renderStoreLinks(config, t)}
${inviteCode}
</main>`;
}

function renderPage(context: Context, page: Page): string {
  const { club, language, t } = page;
  const brand = club ?? DEFAULT_BRAND;
  return `<!doctype html>
<html lang="${language}" dir="${RIGHT_TO_LEFT_LANGUAGES.includes(language) ? "rtl" : "ltr"}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="${brand.primaryColor}">
<title>${escapeHtml(club?.name ?? APP_NAME)}</title>
${renderOpenGraphTags(context.config, page)}
<style>${renderPageStyle(brand)}</style>
</head>
<body>
${renderHeader(context, page)}
${renderCard(context.config, page)}
<footer>${escapeHtml(t("links.footer"))}</footer>
</body>
</html>`;
}

/** The page shows only what a non-member may see: the club's name, logo, colors and sport. */
export function sendLandingPage(
  context: Context,
  request: Request,
  response: Response,
  link: Link,
): void {
  const acceptedLanguage = request.acceptsLanguages(...LANGUAGES);
  const language = LANGUAGES.find((language) => language === acceptedLanguage) ?? "en";
  const page = { ...link, path: request.path, language, t: getTranslator(language) };
  response
    .status(link.kind === "expired" ? 404 : 200)
    .vary("accept-language")
    .send(renderPage(context, page));
}
