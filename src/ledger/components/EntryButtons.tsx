import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui";
import { useClub } from "@/session";

/** With `userId`, the form opens with that member chosen. */
export function EntryButtons({ userId }: { userId?: string }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();

  function openForm(kind: Schemas["LedgerEntryKind"]): void {
    router.push({
      pathname: "/[clubId]/record-entry",
      params: { clubId: club.id, kind, ...(userId && { userId }) },
    });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t("ledger.addCharge")}
        variant="secondary"
        requiresConnection
        className="flex-auto"
        onPress={() => openForm("charge")}
      />
      <Button
        label={t("ledger.recordPayment")}
        requiresConnection
        className="flex-auto"
        onPress={() => openForm("payment")}
      />
    </View>
  );
}
