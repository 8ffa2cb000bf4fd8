import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Badge, Button, ListCard, ListRow, Sheet, Text, type SheetProps } from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { showSuccessToast } from "@/lib/toast";
import { getWritingDirection } from "@/lib/writingDirection";
import { useClub, useDates } from "@/session";
import { formatMoney, formatMoneyChange, useMoneyFormat } from "../money";
import { getEntryColor, getEntryType } from "./EntryRow";

type Entry = Schemas["LedgerEntry"];

function ReverseButton({ entry, onReversed }: { entry: Entry; onReversed(): void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const format = useMoneyFormat();
  const mutation = useApiMutation({
    mutationFn: () =>
      requestApi("post", "/ledger-entries/{entryId}/reversal", { params: { entryId: entry.id } }),
    invalidates: ["balances", "club"],
    onSuccess() {
      onReversed();
      showSuccessToast(t("ledger.entry.reverseDone"));
    },
  });

  async function confirmReversal(): Promise<void> {
    const amount = formatMoneyChange(-entry.signedAmount, format);
    const isConfirmed = await confirm({
      title: t("ledger.entry.reverseTitle"),
      message: t("ledger.entry.reverseMessage", { amount }),
      confirmLabel: t("ledger.entry.reverseConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  return (
    <Button
      label={t("ledger.entry.reverse")}
      icon="arrow-undo-outline"
      variant="danger"
      requiresConnection
      isLoading={mutation.isPending}
      onPress={confirmReversal}
    />
  );
}

export function EntrySheet({ entry, ...sheet }: SheetProps & { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { formatDate, formatDayAndTime } = useDates();
  const format = useMoneyFormat();
  const { game } = entry;

  function openGame(gameId: string): void {
    sheet.onClose();
    router.push(`/${club.id}/game/${gameId}`);
  }

  return (
    <Sheet {...sheet} title={t(`ledger.entry.${getEntryType(entry)}`)}>
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="hero" color={getEntryColor(entry)} isNumeric>
          {formatMoneyChange(entry.signedAmount, format)}
        </Text>
        {entry.isReversed && <Badge tone="warning" label={t("ledger.entry.reversed")} />}
      </View>
      {entry.note !== "" && (
        <Text style={{ writingDirection: getWritingDirection(entry.note) }}>{entry.note}</Text>
      )}
      <ListCard>
        {game && (
          <ListRow
            title={t("ledger.entry.game")}
            subtitle={formatDayAndTime(game.startsAt)}
            onPress={() => openGame(game.id)}
          />
        )}
        <ListRow
          title={t("ledger.entry.date")}
          value={formatDate(entry.createdAt, { day: "numeric", month: "short", year: "numeric" })}
        />
        <ListRow
          title={t("ledger.entry.recordedBy")}
          value={entry.createdByName ?? t("ledger.entry.automatic")}
        />
        <ListRow
          title={t("ledger.entry.balanceAfter")}
          value={formatMoney(entry.balanceAfter, format)}
        />
      </ListCard>
      {entry.canReverse && <ReverseButton entry={entry} onReversed={sheet.onClose} />}
    </Sheet>
  );
}
