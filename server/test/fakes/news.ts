import { subHours } from "date-fns";
import type { Clock, NewsProvider } from "../../src/adapters/types.ts";

const TITLES = [
  "Qualifier saves three match points to reach a first final",
  "Five drills that make a second serve hold up under pressure",
  "New indoor season opens with a record doubles entry list",
];

export function createFakeNewsProvider(clock: Clock): NewsProvider {
  return {
    listArticles: async () =>
      TITLES.map((title, index) => ({
        title,
        source: "Sample News",
        url: `https://news.example.com/${index}`,
        publishedAt: subHours(clock.getNow(), 2 + index * 5),
      })),
  };
}
