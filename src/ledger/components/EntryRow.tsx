import clsx from "clsx";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Icon, ListRow, Text, type IconName } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useIsNarrowScreen } from "@/lib/useIsNarrowScreen";
import { useDates } from "@/session";
import type { ColorName } from "@/theme/createTheme";
import { formatMoney, formatMoneyChange, useMoneyFormat } from "../money";

type Entry = Schemas["LedgerEntry"];
type EntryType = "charge" | "payment" | "gameFee" | "reversal";

const ENTRY_ICONS: Record<EntryType, IconName> = {
  charge: "receipt-outline",
  payment: "wallet-outline",
  gameFee: "tennisball-outline",
  reversal: "arrow-undo-outline",
};

export function getEntryType(entry: Entry): EntryType {
  if (entry.isReversal) {
    return "reversal";
  }
  return entry.game ? "gameFee" : entry.kind;
}

export function getEntryColor(entry: Entry): ColorName {
  if (entry.isReversed || entry.isReversal) {
    return "muted";
  }
  return entry.kind === "payment" ? "win" : "foreground";
}

/** A game fee has no note, so it and its reversal are titled by their cause. */
function getEntryTitle(t: TFunction, entry: Entry): string {
  return entry.note || t(`ledger.entry.${entry.game ? "gameFee" : getEntryType(entry)}`);
}

export function EntryRow({ entry, onPress }: { entry: Entry; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, today } = useDates();
  const format = useMoneyFormat();
  const isNarrowScreen = useIsNarrowScreen();
  const isThisYear = entry.createdAt.slice(0, 4) === today.slice(0, 4);
  const year = isThisYear ? undefined : "numeric";
  return (
    <ListRow
      title={getEntryTitle(t, entry)}
      subtitle={joinWithDots(
        formatDate(entry.createdAt, { day: "numeric", month: "short", year }),
        entry.isReversal && t("ledger.entry.reversal"),
        entry.isReversed && t("ledger.entry.reversed"),
      )}
      start={
        !isNarrowScreen && (
          <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
            <Icon name={ENTRY_ICONS[getEntryType(entry)]} color="link" />
          </View>
        )
      }
      end={
        <View className="items-end">
          <Text
            weight="bold"
            color={getEntryColor(entry)}
            isNumeric
            className={clsx(entry.isReversed && "line-through")}
          >
            {formatMoneyChange(entry.signedAmount, format)}
          </Text>
          <Text
            variant="caption"
            color="muted"
            isNumeric
            aria-label={t("ledger.entry.runningBalance", {
              amount: formatMoney(entry.balanceAfter, format),
            })}
          >
            {formatMoney(entry.balanceAfter, format)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
