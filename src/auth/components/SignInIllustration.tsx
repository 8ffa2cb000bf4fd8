import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Lineup } from "@/components/Lineup";
import { Badge, Card, Text } from "@/components/ui";

const SAMPLE_SLOTS = [
  { nameKey: "first", side: "A", slotIndex: 0, level: 3.5 },
  { nameKey: "second", side: "A", slotIndex: 1, level: 4 },
  { nameKey: "third", side: "B", slotIndex: 0, level: 3.5 },
] as const;

/** A picture of a game card, hidden from screen readers. */
export function SignInIllustration(): ReactNode {
  const { t } = useTranslation();
  const signups = SAMPLE_SLOTS.map(({ nameKey, ...slot }) => ({
    ...slot,
    userId: nameKey,
    name: t(`auth.sample.${nameKey}`),
    photoUrl: null,
  }));
  return (
    <Card aria-hidden className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="small" weight="semibold" className="shrink">
          {t("auth.sample.time")}
        </Text>
        <Badge label={t("auth.sample.spotLeft")} tone="warning" />
      </View>
      <Lineup format="doubles" signups={signups} openSlotText={t("auth.sample.you")} />
    </Card>
  );
}
