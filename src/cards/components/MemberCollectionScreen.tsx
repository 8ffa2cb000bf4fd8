import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar, Button, Header, Screen, Text } from "@/components/ui";
import { useClub } from "@/session";
import { useCollection, useNextPackText } from "../hooks";
import { CollectionGrid } from "./CollectionGrid";

export function MemberCollectionScreen({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const collection = useCollection(userId).data?.pages[0];
  const nextPackText = useNextPackText(collection);
  return (
    <Screen
      header={
        <Header title={t("cards.collection")}>
          {collection && (
            <View className="flex-row items-center gap-3">
              <Avatar player={collection.owner} size={48} />
              <View className="flex-1">
                <Text variant="heading" color="onHeader" numberOfLines={2}>
                  {collection.owner.name}
                </Text>
                <Text variant="small" color="onHeaderMuted">
                  {t("cards.cardCount", { count: collection.cardCount })}
                </Text>
              </View>
            </View>
          )}
        </Header>
      }
      footer={
        collection?.canOfferTrade &&
        collection.cardCount > 0 && (
          <Button
            label={t("cards.offerTrade")}
            icon="swap-horizontal"
            onPress={() => router.push(`/${club.id}/offer-trade?userId=${userId}`)}
          />
        )
      }
    >
      <CollectionGrid ownerId={userId} emptyMessage={nextPackText} />
    </Screen>
  );
}
