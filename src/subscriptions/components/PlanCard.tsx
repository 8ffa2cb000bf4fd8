import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Icon, Text, Touchable } from "@/components/ui";
import { isolateLeftToRight } from "@/lib/text";

const BENEFIT_KEYS = ["first", "second", "third"] as const;

type Props = { offer: Schemas["PlanOffer"]; isSelected: boolean; onPress(): void };

export function PlanCard({ offer: { plan, price }, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        "gap-2 rounded-card border-2 bg-card p-4",
        isSelected ? "border-link" : "border-border",
      )}
    >
      <View className="flex-row items-center gap-2.5">
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          size={24}
          color={isSelected ? "link" : "muted"}
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
          <Text variant="heading">{t(`subscriptions.${plan}.name`)}</Text>
          {price && (
            <Text variant="small" weight="semibold" color="link">
              {t("subscriptions.pricePerMonth", { price: isolateLeftToRight(price) })}
            </Text>
          )}
        </View>
      </View>
      {BENEFIT_KEYS.map((key) => (
        <View key={key} className="flex-row gap-3 ps-1">
          <Icon name="checkmark" size={18} color="win" />
          <Text variant="small" color="muted" className="flex-1">
            {t(`subscriptions.${plan}.benefits.${key}`)}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}
