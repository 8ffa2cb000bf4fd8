import { useLocale } from "@/i18n/language";
import { isolateLeftToRight } from "@/lib/text";

type CoinFormats = {
  /** "1,240". */
  formatCoins(coins: number): string;
  /** "×1.6". */
  formatMultiplier(multiplier: number): string;
};

export function useCoinFormats(): CoinFormats {
  const locale = useLocale();
  const coinFormat = new Intl.NumberFormat(locale);
  const multiplierFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return {
    formatCoins: (coins) => coinFormat.format(coins),
    formatMultiplier: (multiplier) => isolateLeftToRight(`×${multiplierFormat.format(multiplier)}`),
  };
}
