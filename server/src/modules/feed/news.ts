import { once } from "node:events";
import { addMinutes } from "date-fns";
import type { NewsArticle, NewsProvider } from "../../adapters/types.ts";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { formatClubTime } from "../../lib/clubTime.ts";
import type { Article } from "./schemas.ts";

const MAX_ARTICLE_COUNT = 6;
const PROVIDER_TIMEOUT_MS = 1500;
const CACHE_LIFETIME_MINUTES = 5;

type CacheEntry = { articles: Promise<NewsArticle[]>; expiresAt: Date };

/** Keyed by language. A failure is cached too, so an outage does not slow every request. */
const cacheByProvider = new WeakMap<NewsProvider, Map<string, CacheEntry>>();

async function throwOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, "abort");
  throw new Error(`The news provider did not respond within ${PROVIDER_TIMEOUT_MS} ms`);
}

/** The app opens `url`, so any scheme other than https is dropped. */
function isArticleValid({ url, publishedAt }: NewsArticle): boolean {
  return url.startsWith("https://") && !Number.isNaN(publishedAt.getTime());
}

async function fetchArticles(
  context: Context,
  provider: NewsProvider,
  language: string,
): Promise<NewsArticle[]> {
  const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
  try {
    const articles = await Promise.race([
      provider.listArticles(language, signal),
      throwOnAbort(signal),
    ]);
    return articles.filter(isArticleValid).slice(0, MAX_ARTICLE_COUNT);
  } catch (error) {
    context.logger.warn({ err: error }, "Fetching news failed");
    return [];
  }
}

function getCachedArticles(
  context: Context,
  provider: NewsProvider,
  language: string,
): Promise<NewsArticle[]> {
  const now = context.clock.getNow();
  const cache = cacheByProvider.get(provider) ?? new Map<string, CacheEntry>();
  const cached = cache.get(language);
  if (cached && now < cached.expiresAt) {
    return cached.articles;
  }
  const articles = fetchArticles(context, provider, language);
  cache.set(language, { articles, expiresAt: addMinutes(now, CACHE_LIFETIME_MINUTES) });
  cacheByProvider.set(provider, cache);
  return articles;
}

/** Returns no articles without a provider, and when the provider fails or times out. */
export async function listNews(context: Context, viewer: Member): Promise<Article[]> {
  if (!context.newsProvider) {
    return [];
  }
  const articles = await getCachedArticles(context, context.newsProvider, viewer.language);
  return articles.map(({ title, source, url, publishedAt }) => ({
    title,
    source,
    url,
    publishedAt: formatClubTime(publishedAt, viewer.timeZone),
  }));
}
