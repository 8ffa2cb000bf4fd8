import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { getPageItems } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import {
  EmptyState,
  PagedList,
  SegmentedControl,
  Skeleton,
  Touchable,
  useSheet,
} from "@/components/ui";
import { useAccount } from "@/session";
import { SCREEN_PADDING } from "@/theme/constants";
import { RARITIES, useCollection } from "../hooks";
import { CardDetailSheet } from "./CardDetailSheet";
import { CARD_HEIGHT_RATIO, getCardLabel, getCardRadius, PlayerCard } from "./PlayerCard";

type Card = Schemas["Card"];

const CARD_GAP = 12;
const TARGET_CARD_WIDTH = 180;

function useGridLayout(): { columnCount: number; cardWidth: number } {
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const columnCount = Math.max(2, Math.floor(gridWidth / TARGET_CARD_WIDTH));
  return { columnCount, cardWidth: (gridWidth - (columnCount - 1) * CARD_GAP) / columnCount };
}

function splitIntoRows(cards: Card[], columnCount: number): Card[][] {
  return Array.from({ length: Math.ceil(cards.length / columnCount) }, (_, rowIndex) =>
    cards.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

type CardRowSkeletonProps = { cardCount: number; cardWidth: number; rowCount?: number };

export function CardRowSkeleton(props: CardRowSkeletonProps): ReactNode {
  const { cardCount, cardWidth: width, rowCount = 1 } = props;
  const style = { width, height: width * CARD_HEIGHT_RATIO, borderRadius: getCardRadius(width) };
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3 overflow-hidden">
          {Array.from({ length: cardCount }, (_, index) => (
            <View key={index} className="bg-border" style={style} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

type Props = { ownerId: string; emptyMessage: string; header?: ReactNode; footer?: ReactNode };

export function CollectionGrid({ ownerId, emptyMessage, header, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const { columnCount, cardWidth } = useGridLayout();
  const isOwn = useAccount().user.id === ownerId;
  const [rarity, setRarity] = useState<Schemas["Rarity"]>();
  const [selectedCard, setSelectedCard] = useState<Card>();
  const sheet = useSheet();
  const query = useCollection(ownerId, rarity);
  const collection = query.data?.pages[0];
  const rarityOptions = RARITIES.map((value) => ({ value, label: t(`cards.rarities.${value}`) }));

  function openDetail(card: Card): void {
    setSelectedCard(card);
    sheet.open();
  }

  return (
    <>
      <PagedList
        query={query}
        items={splitIntoRows(getPageItems(query.data), columnCount)}
        layout="cards"
        getKey={(row) => row.map(({ id }) => id).join()}
        renderItem={(row) => (
          <View className="flex-row gap-3">
            {row.map((card) => (
              <Touchable
                key={card.id}
                aria-label={getCardLabel(t, card)}
                onPress={() => openDetail(card)}
              >
                <PlayerCard card={card} width={cardWidth} />
              </Touchable>
            ))}
          </View>
        )}
        header={
          <>
            {header}
            {(!!rarity || !!collection?.cardCount) && (
              <SegmentedControl
                options={[{ value: undefined, label: t("common.all") }, ...rarityOptions]}
                value={rarity}
                onChange={setRarity}
              />
            )}
          </>
        }
        footer={!!collection?.cardCount && footer}
        skeleton={<CardRowSkeleton rowCount={2} cardCount={columnCount} cardWidth={cardWidth} />}
        empty={
          <EmptyState
            icon="albums-outline"
            title={t(rarity ? "cards.emptyRarityTitle" : "cards.emptyTitle")}
            message={rarity ? t("cards.emptyRarityMessage") : emptyMessage}
          />
        }
      />
      {selectedCard && (
        <CardDetailSheet
          {...sheet.props}
          card={selectedCard}
          canTrade={isOwn || !!collection?.canOfferTrade}
        />
      )}
    </>
  );
}
