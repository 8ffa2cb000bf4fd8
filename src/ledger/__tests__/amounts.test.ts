import { createMoneyFormat, formatAmountText, formatMoney, formatMoneyChange } from "../money";
import { parseAmount } from "../parseAmount";

const ENGLISH_EURO = createMoneyFormat("en", "EUR", 2);
const GERMAN_EURO = createMoneyFormat("de", "EUR", 2);
const YEN = createMoneyFormat("en", "JPY", 0);
const DINAR = createMoneyFormat("en", "KWD", 3);

describe("parseAmount", () => {
  it.each([
    ["12,50", 1250],
    ["12.50", 1250],
    ["١٢٫٥٠", 1250],
    ["۱۲،۵", 1250],
    ["１２．５０", 1250],
    [" €12.5 ", 1250],
    ["12,50 eur", 1250],
    ["\u200F12.50\u00A0€", 1250],
    ["12.", 1200],
    [",5", 50],
    ["0,500", 50],
    ["19.99", 1999],
    ["1,250.50", 125_050],
    ["1.250,50", 125_050],
    ["1\u202F250,50", 125_050],
    ["1’250.50", 125_050],
    ["١٬٢٥٠", 125_000],
    ["1,25,000", 12_500_000],
  ])("reads %j as %i cents in every locale", (text, amount) => {
    expect(parseAmount(text, ENGLISH_EURO)).toEqual({ amount });
    expect(parseAmount(text, GERMAN_EURO)).toEqual({ amount });
  });

  it.each([
    ["1,250", 125_000, 125],
    ["1.250", 125, 125_000],
  ])("resolves %j by the locale", (text, englishAmount, germanAmount) => {
    expect(parseAmount(text, ENGLISH_EURO)).toEqual({ amount: englishAmount });
    expect(parseAmount(text, GERMAN_EURO)).toEqual({ amount: germanAmount });
  });

  it("uses the currency's number of decimals", () => {
    expect(parseAmount("1,250", YEN)).toEqual({ amount: 1250 });
    expect(parseAmount("1.255", DINAR)).toEqual({ amount: 1255 });
    expect(parseAmount("12.5", YEN)).toEqual({ error: "too_many_decimals" });
  });

  it.each([
    ["0", "not_positive"],
    ["0,00", "not_positive"],
    ["-5", "not_positive"],
    ["−€5.00", "not_positive"],
    ["12.3456", "too_many_decimals"],
    ["", "invalid"],
    [".", "invalid"],
    ["abc", "invalid"],
    ["1e3", "invalid"],
    ["12 50", "invalid"],
    ["12€50", "invalid"],
    ["1,2,3", "invalid"],
    ["12..5", "invalid"],
    ["1.250.50", "invalid"],
  ])("refuses %j as %s", (text, error) => {
    expect(parseAmount(text, ENGLISH_EURO)).toEqual({ error });
  });

  it.each(["en", "he", "ar", "ru", "es", "fr", "de", "pt"])(
    "reads back the field text of an amount in %s",
    (language) => {
      for (const decimals of [0, 2, 3]) {
        const format = createMoneyFormat(`${language}-u-nu-latn`, "EUR", decimals);
        for (const amount of [1, 1250, 999_000, 99_999_999]) {
          expect(parseAmount(formatAmountText(amount, format), format)).toEqual({ amount });
        }
      }
    },
  );
});

describe("formatMoney", () => {
  it.each([
    [ENGLISH_EURO, "−€1,250.50"],
    [GERMAN_EURO, "−1.250,50\u00A0€"],
    [YEN, "−¥125,050"],
    [DINAR, "−KWD\u00A0125.050"],
  ])("formats minor units for %j", (format, expected) => {
    expect(formatMoney(-125_050, format)).toBe(expected);
  });

  it("marks an increase with a plus sign", () => {
    expect(formatMoneyChange(2000, ENGLISH_EURO)).toBe("+€20.00");
  });
});
