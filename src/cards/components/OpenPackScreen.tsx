import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Button, Header, Screen, Stripes, Text } from "@/components/ui";
import { playSelectionHaptic, playSuccessHaptic } from "@/lib/haptics";
import { useAccount, useClub } from "@/session";
import {
  ON_PALETTE_COLOR,
  ON_PALETTE_MUTED_COLOR,
  PACK_STAGE_COLOR,
} from "@/theme/collectibleColors";
import { useCollection, useNextPackText } from "../hooks";
import { FlippingCard } from "./FlippingCard";
import { CardBack, PackFan, PlayerCard } from "./PlayerCard";

const THUMBNAIL_WIDTH = 62;
const MAX_CARD_WIDTH = 250;
const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.29;

type RevealProps = { cards: Schemas["Card"][]; shownIndex: number; cardWidth: number };

function Reveal({ cards, shownIndex, cardWidth }: RevealProps): ReactNode {
  const { t } = useTranslation();
  const shownCard = cards[shownIndex];
  return (
    <>
      <Text aria-live="polite" weight="medium" style={{ color: ON_PALETTE_MUTED_COLOR }}>
        {t("cards.revealProgress", { number: shownIndex + 1, total: cards.length })}
      </Text>
      {shownCard && <FlippingCard key={shownCard.id} card={shownCard} width={cardWidth} />}
      <View className="flex-row gap-3 pt-2">
        {cards.map((card, index) => (
          <View key={card.id} style={{ opacity: index === shownIndex ? 0.25 : 1 }}>
            {index < shownIndex ? (
              <PlayerCard card={card} width={THUMBNAIL_WIDTH} />
            ) : (
              <CardBack width={THUMBNAIL_WIDTH} />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

type SealedPackProps = { title: string; message: string; cardWidth: number };

function SealedPack({ title, message, cardWidth }: SealedPackProps): ReactNode {
  return (
    <>
      <PackFan cardWidth={cardWidth * 0.7} />
      <View className="gap-2">
        <Text variant="title" align="center" style={{ color: ON_PALETTE_COLOR }}>
          {title}
        </Text>
        <Text align="center" style={{ color: ON_PALETTE_MUTED_COLOR }}>
          {message}
        </Text>
      </View>
    </>
  );
}

export function OpenPackScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { height } = useWindowDimensions();
  const cardWidth = Math.min(MAX_CARD_WIDTH, height * CARD_WIDTH_PER_WINDOW_HEIGHT);
  const collection = useCollection(useAccount().user.id).data?.pages[0];
  const nextPackText = useNextPackText(collection);
  const [shownIndex, setShownIndex] = useState(0);
  const opening = useApiMutation({
    mutationFn: () =>
      requestApi("post", "/clubs/{clubId}/pack-openings", { params: { clubId: club.id } }),
    invalidates: ["cards"],
    onSuccess: playSuccessHaptic,
  });
  const cards = opening.data?.cards;
  const hasPack = opening.isPending || collection?.unopenedPackCount !== 0;

  function showNextCard(): void {
    playSelectionHaptic();
    setShownIndex(shownIndex + 1);
  }

  function renderAction(): ReactNode {
    if (!cards && hasPack) {
      return (
        <Button
          label={t("cards.openPack")}
          icon="sparkles"
          requiresConnection
          isLoading={opening.isPending}
          onPress={opening.mutate}
        />
      );
    }
    if (cards && shownIndex < cards.length - 1) {
      return <Button label={t("cards.nextCard")} endIcon="arrow-forward" onPress={showNextCard} />;
    }
    return (
      <Button
        label={t("cards.openCollection")}
        onPress={() => router.dismissTo(`/${club.id}/cards`)}
      />
    );
  }

  return (
    <Screen header={<Header title={t("cards.packTitle")} />} footer={renderAction()}>
      <View className="flex-1" style={{ backgroundColor: PACK_STAGE_COLOR }}>
        <Stripes color={ON_PALETTE_COLOR} opacity={0.04} />
        <ScrollView contentContainerClassName="grow items-center justify-center gap-5 p-5">
          {cards ? (
            <Reveal cards={cards} shownIndex={shownIndex} cardWidth={cardWidth} />
          ) : (
            <SealedPack
              title={t(hasPack ? "cards.sealedTitle" : "cards.noPackTitle")}
              message={hasPack ? t("cards.sealedMessage") : nextPackText}
              cardWidth={cardWidth}
            />
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}
