import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Schemas } from "@/api/types";
import { ListCard, ListRow, QueryContent, Section, Touchable } from "@/components/ui";
import { useAccount, useClub } from "@/session";
import { useCollection, useNextPackText } from "../hooks";
import { CardRowSkeleton } from "./CollectionGrid";
import { PackBanner } from "./PackBanner";
import { PlayerCard } from "./PlayerCard";

const PREVIEW_CARD_COUNT = 3;
/** The screen's padding and the gaps between the cards. */
const HORIZONTAL_SPACING = 64;
const MAX_CARD_WIDTH = 170;

type ContentProps = { collection: Schemas["Collection"]; cardWidth: number };

function PreviewContent({ collection, cardWidth }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const nextPackText = useNextPackText(collection);
  const { items, cardCount, pendingTradeCount } = collection;
  const openCollection = (): void => router.push(`/${club.id}/cards`);
  return (
    <>
      <PackBanner packCount={collection.unopenedPackCount} />
      {cardCount > 0 && (
        <Touchable
          aria-label={t("cards.openCollection")}
          onPress={openCollection}
          className="flex-row gap-3"
        >
          {items.slice(0, PREVIEW_CARD_COUNT).map((card) => (
            <PlayerCard key={card.id} card={card} width={cardWidth} />
          ))}
        </Touchable>
      )}
      <ListCard>
        <ListRow
          icon="albums-outline"
          title={t("cards.collection")}
          subtitle={cardCount === 0 ? nextPackText : undefined}
          value={cardCount > 0 ? t("cards.cardCount", { count: cardCount }) : undefined}
          onPress={openCollection}
        />
        {pendingTradeCount > 0 && (
          <ListRow
            icon="swap-horizontal"
            title={t("cards.trades")}
            value={t("cards.pendingCount", { total: pendingTradeCount })}
            onPress={() => router.push(`/${club.id}/cards?segment=trades`)}
          />
        )}
      </ListCard>
    </>
  );
}

/** The Me tab's section: the rarest cards, a waiting pack and pending trades. */
export function MyCardsPreview(): ReactNode {
  const { t } = useTranslation();
  const query = useCollection(useAccount().user.id);
  const availableWidth = useWindowDimensions().width - HORIZONTAL_SPACING;
  const cardWidth = Math.min(MAX_CARD_WIDTH, availableWidth / PREVIEW_CARD_COUNT);
  return (
    <Section label={t("cards.mine")}>
      <QueryContent
        query={query}
        skeleton={<CardRowSkeleton cardCount={PREVIEW_CARD_COUNT} cardWidth={cardWidth} />}
      >
        {({ pages: [collection] }) =>
          collection && <PreviewContent collection={collection} cardWidth={cardWidth} />
        }
      </QueryContent>
    </Section>
  );
}
