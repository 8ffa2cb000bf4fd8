import { subHours } from "date-fns";
import type { Clock, NewsProvider } from "../../src/adapters/types.ts";

const TITLES = [
  "Qualifier saves three match points to reach a first final",
  "Five drills that make a second serve hold up under pressure",
  "New indoor season opens with a record doubles entry list",
];

const ARABIC_TITLES = [
  "لاعب من التصفيات ينقذ ثلاث نقاط حاسمة ويبلغ أول نهائي له",
  "خمسة تمارين لإرسال ثانٍ يصمد تحت الضغط",
  "موسم الصالات يبدأ بعدد قياسي من المشاركين في الزوجي",
];

export function createFakeNewsProvider(clock: Clock): NewsProvider {
  return {
    listArticles: async (language) =>
      (language === "ar" ? ARABIC_TITLES : TITLES).map((title, index) => ({
        title,
        source: "Sample News",
        url: `https://news.example.com/${index}`,
        publishedAt: subHours(clock.getNow(), 2 + index * 5),
      })),
  };
}
