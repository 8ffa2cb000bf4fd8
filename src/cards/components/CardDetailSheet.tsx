import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { Schemas } from "@/api/types";
import { FormStrip } from "@/components/FormStrip";
import { Button, ListCard, ListRow, Sheet, Text, type SheetProps } from "@/components/ui";
import { formatLevel } from "@/lib/text";
import { useAccount, useClub } from "@/session";
import { CARD_HEIGHT_RATIO, PlayerCard } from "./PlayerCard";

const MIN_CARD_WIDTH = 130;
const MAX_CARD_WIDTH = 200;
/** The height of the backdrop and of everything in the sheet but the card. */
const RESERVED_HEIGHT = 460;

/** Shrinks the card on a short screen, so that the trade button needs no scrolling. */
function useCardWidth(): number {
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  return Math.min(Math.max(availableHeight / CARD_HEIGHT_RATIO, MIN_CARD_WIDTH), MAX_CARD_WIDTH);
}

function Statistic({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <View className="flex-1 items-center px-1">
      <Text variant="title" isNumeric>
        {value}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

type Props = SheetProps & { card: Schemas["Card"]; canTrade: boolean };

export function CardDetailSheet({ card, canTrade, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const cardWidth = useCardWidth();
  const isOwn = useAccount().user.id === card.ownerId;
  const tradeQuery = isOwn ? `cardId=${card.id}` : `cardId=${card.id}&userId=${card.ownerId}`;

  function openScreen(href: Href): void {
    sheet.onClose();
    router.push(href);
  }

  return (
    <Sheet {...sheet} title={card.subject.name}>
      <View className="items-center py-1">
        <PlayerCard card={card} width={cardWidth} />
      </View>
      <ListCard>
        <View className="flex-row px-2 py-3">
          <Statistic label={t("cards.level")} value={formatLevel(card.subject.level)} />
          <Statistic label={t("cards.wins")} value={card.winCount} />
          <Statistic label={t("cards.losses")} value={card.lossCount} />
        </View>
        {card.form.length > 0 && (
          <ListRow title={t("cards.form")} end={<FormStrip form={card.form} />} />
        )}
        <ListRow
          title={t("cards.viewProfile")}
          onPress={() => openScreen(`/${club.id}/player/${card.subject.userId}`)}
        />
      </ListCard>
      {canTrade && (
        <Button
          label={t(isOwn ? "cards.tradeThisCard" : "cards.askForCard")}
          icon="swap-horizontal"
          onPress={() => openScreen(`/${club.id}/offer-trade?${tradeQuery}`)}
        />
      )}
    </Sheet>
  );
}
