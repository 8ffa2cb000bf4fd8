import { useLocale } from "@/i18n/language";
import { useClub } from "@/session";
import type { AmountNotation } from "./parseAmount";

export type MoneyFormat = AmountNotation & { locale: string };

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Caches each `Intl.NumberFormat`, which is slow to construct on Hermes. */
function formatNumber(value: number, locale: string, options: Intl.NumberFormatOptions): string {
  const cacheKey = locale + JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

export function createMoneyFormat(locale: string, currency: string, decimals: number): MoneyFormat {
  const decimalSeparator = formatNumber(0.5, locale, {}).includes(",") ? "," : ".";
  return { locale, currency, decimals, decimalSeparator };
}

/** Formats `amount`, in minor units, as "€12.50" or "−€12.50". */
export function formatMoney(amount: number, { locale, currency, decimals }: MoneyFormat): string {
  const text = formatNumber(amount / 10 ** decimals, locale, {
    style: "currency",
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return text.replace("-", "−");
}

/** Hermes on iOS lacks `signDisplay`, so the plus sign takes the position of the locale's minus. */
export function formatMoneyChange(amount: number, format: MoneyFormat): string {
  return amount > 0 ? formatMoney(-amount, format).replace("−", "+") : formatMoney(amount, format);
}

/** Returns the text of an input field for `amount`, such as "12,50". */
export function formatAmountText(amount: number, notation: AmountNotation): string {
  const { decimals, decimalSeparator } = notation;
  return (amount / 10 ** decimals).toFixed(decimals).replace(".", decimalSeparator);
}

export function useMoneyFormat(): MoneyFormat {
  const { currency, currencyDecimals } = useClub();
  return createMoneyFormat(useLocale(), currency, currencyDecimals);
}

/** Returns a function that formats minor units in the club's currency and the user's locale. */
export function useFormatMoney(): (amount: number) => string {
  const format = useMoneyFormat();
  return (amount) => formatMoney(amount, format);
}
