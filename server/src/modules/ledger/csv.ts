import { stringify } from "csv-stringify/sync";
import type { Context } from "../../context.ts";
import type { Member } from "../../http/access.ts";
import { getTranslator } from "../../i18n/translate.ts";
import { getCurrencyDecimals, toMajorUnits } from "../../lib/money.ts";
import { getClubRow } from "../clubs/service.ts";
import { listAllBalances } from "./balanceQueries.ts";
import { getDisplayName, listAllEntries } from "./entryQueries.ts";

export const CSV_CONTENT_TYPE = "text/csv";

/** A number is an amount in minor units. */
type CsvRow = (string | number)[];

function formatCsv(rows: CsvRow[], currency: string, language: string): string {
  // A spreadsheet in a language with a decimal comma expects semicolons between the cells.
  const hasDecimalComma = (0.5).toLocaleString(language).includes(",");
  const formatAmount = (amount: number): string =>
    toMajorUnits(amount, currency)
      .toFixed(getCurrencyDecimals(currency))
      .replace(".", hasDecimalComma ? "," : ".");
  return stringify(rows, {
    // Without the byte order mark, Excel reads the file in a legacy encoding.
    bom: true,
    delimiter: hasDecimalComma ? ";" : ",",
    record_delimiter: "windows",
    quoted_string: true,
    escape_formulas: true,
    cast: { number: formatAmount },
  });
}

/** Returns `2027-01-12 19:00`, which spreadsheets parse in every language. */
function formatCsvTime(clubTime: string): string {
  return clubTime.slice(0, 16).replace("T", " ");
}

export async function createBalancesCsv(context: Context, manager: Member): Promise<string> {
  const t = getTranslator(manager.language);
  const { currency } = await getClubRow(context, manager.clubId);
  const members = await listAllBalances(context, manager.clubId, "all");
  const header = [
    t("ledger.csv.member"),
    t("ledger.csv.status"),
    t("ledger.csv.charged"),
    t("ledger.csv.paid"),
    t("ledger.csv.balance"),
    t("ledger.csv.currency"),
    t("ledger.csv.remindedOn"),
  ];
  const rows = members.map((member) => [
    getDisplayName(manager, member.name),
    t(member.isActive ? "ledger.csv.active" : "ledger.csv.inactive"),
    member.chargedAmount,
    member.paidAmount,
    member.balance,
    currency,
    member.remindedOn ?? "",
  ]);
  return formatCsv([header, ...rows], currency, manager.language);
}

export async function createEntriesCsv(context: Context, manager: Member): Promise<string> {
  const t = getTranslator(manager.language);
  const { currency } = await getClubRow(context, manager.clubId);
  const entries = await listAllEntries(context, manager);
  const header = [
    t("ledger.csv.date"),
    t("ledger.csv.member"),
    t("ledger.csv.type"),
    t("ledger.csv.amount"),
    t("ledger.csv.balance"),
    t("ledger.csv.currency"),
    t("ledger.csv.note"),
    t("ledger.csv.recordedBy"),
  ];
  const rows = entries.map((entry) => [
    formatCsvTime(entry.createdAt),
    entry.memberName,
    t(`ledger.csv.${entry.isReversal ? "reversal" : entry.kind}`),
    entry.signedAmount,
    entry.balanceAfter,
    currency,
    entry.game ? t("ledger.csv.gameFee", { time: formatCsvTime(entry.game.startsAt) }) : entry.note,
    entry.createdByName ?? t("ledger.csv.automatic"),
  ]);
  return formatCsv([header, ...rows], currency, manager.language);
}
