import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { getPageItems } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Badge, EmptyState, Icon, QueryContent, SectionLabel, Touchable } from "@/components/ui";
import { playSelectionHaptic } from "@/lib/haptics";
import type { CollectionQuery } from "../hooks";
import { CardRowSkeleton } from "./CollectionGrid";
import { getCardLabel, PlayerCard } from "./PlayerCard";

/** On common phone widths the last visible card is cut off, which shows that the list scrolls. */
const CARD_WIDTH = 128;

type OptionProps = {
  card: Schemas["Card"];
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
};

function CardOption({ card, isSelected, isDisabled, onPress }: OptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={getCardLabel(t, card)}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        "rounded-[19px] border-[3px] p-0.5",
        isSelected ? "border-link" : "border-transparent",
      )}
    >
      <PlayerCard card={card} width={CARD_WIDTH} />
      <View
        className={clsx(
          "absolute end-2.5 top-2.5 h-6 w-6 items-center justify-center rounded-full",
          isSelected ? "bg-accent" : "border-2 border-onInverse opacity-60",
        )}
      >
        {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
      </View>
    </Touchable>
  );
}

type Props = {
  label: string;
  query: CollectionQuery;
  /** The card that the offer started from, which is listed first. */
  firstCardId?: string;
  emptyMessage: string;
  selectedIds: string[];
  onChange(cardIds: string[]): void;
};

/** One side of an offer: a horizontal list of a member's cards, as checkboxes. */
export function CardSelector(props: Props): ReactNode {
  const { label, query, firstCardId, emptyMessage, selectedIds, onChange } = props;
  const { t } = useTranslation();
  const cards = getPageItems(query.data).sort(
    (first, second) => Number(second.id === firstCardId) - Number(first.id === firstCardId),
  );
  const isFull = selectedIds.length === query.data?.pages[0]?.maxCardsPerTradeSide;

  function toggleCard(cardId: string): void {
    playSelectionHaptic();
    const otherIds = selectedIds.filter((id) => id !== cardId);
    onChange(selectedIds.includes(cardId) ? otherIds : [...otherIds, cardId]);
  }

  return (
    <View role="group" aria-label={label} className="gap-2 pt-1">
      <View className="min-h-7 flex-row items-center justify-between gap-2">
        <SectionLabel label={label} />
        {selectedIds.length > 0 && (
          <Badge
            label={t(isFull ? "cards.limitReached" : "cards.cardCount", {
              count: selectedIds.length,
            })}
          />
        )}
      </View>
      <QueryContent
        query={query}
        skeleton={<CardRowSkeleton cardCount={3} cardWidth={CARD_WIDTH} />}
      >
        {() =>
          cards.length === 0 ? (
            <EmptyState
              icon="albums-outline"
              title={t("cards.emptyTitle")}
              message={emptyMessage}
            />
          ) : (
            <FlatList
              horizontal
              data={cards}
              extraData={selectedIds}
              keyExtractor={(card) => card.id}
              showsHorizontalScrollIndicator={false}
              className="-mx-5"
              contentContainerClassName="gap-0.5 px-4"
              renderItem={({ item: card }) => (
                <CardOption
                  card={card}
                  isSelected={selectedIds.includes(card.id)}
                  isDisabled={isFull && !selectedIds.includes(card.id)}
                  onPress={() => toggleCard(card.id)}
                />
              )}
            />
          )
        }
      </QueryContent>
    </View>
  );
}
