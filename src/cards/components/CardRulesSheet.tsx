import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { StripedGradient } from "@/components/StripedGradient";
import { ListCard, ListRow, Sheet, Text, type SheetProps } from "@/components/ui";
import { RARITY_PALETTES } from "@/theme/collectibleColors";
import { RARITIES } from "../hooks";

function RaritySwatch({ rarity }: { rarity: Schemas["Rarity"] }): ReactNode {
  const { gradient, highlight } = RARITY_PALETTES[rarity];
  return (
    <View
      className="h-11 w-8 overflow-hidden rounded-md border-2"
      style={{ borderColor: highlight }}
    >
      <StripedGradient colors={gradient} />
    </View>
  );
}

type Props = SheetProps & { collection: Schemas["Collection"] };

export function CardRulesSheet({ collection, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t("cards.rulesTitle")}>
      <Text color="muted">{t("cards.rules")}</Text>
      <ListCard>
        {RARITIES.map((rarity) => (
          <ListRow
            key={rarity}
            start={<RaritySwatch rarity={rarity} />}
            title={t(`cards.rarities.${rarity}`)}
            subtitle={t("cards.chance", { percent: collection.percentByRarity[rarity] })}
            value={t("cards.ownedCount", { total: collection.cardCountByRarity[rarity] })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
