// Stored amounts depend on these lists. They are fixed here because the values of `Intl` differ
// between Node.js versions and between phones.
const ZERO_DECIMAL_CURRENCIES = new Set(
  `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PYG RWF SOS SYP
  UGX UZS VND VUV XAF XOF XPF YER`.split(/\s+/),
);
const THREE_DECIMAL_CURRENCIES = new Set(["BHD", "JOD", "KWD", "LYD", "OMR", "TND"]);

/** Returns the number of decimal digits that the minor unit of `currency` has. */
export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function toMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getCurrencyDecimals(currency);
}

/** Formats `amount`, in minor units, as "€12.50". */
export function formatMoney(amount: number, currency: string, language: string): string {
  const decimals = getCurrencyDecimals(currency);
  return toMajorUnits(amount, currency).toLocaleString(language, {
    style: "currency",
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    numberingSystem: "latn",
  });
}
