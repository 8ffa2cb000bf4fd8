import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MemberPickerSheet } from "@/components/MemberPickerSheet";
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  Text,
  useSheet,
} from "@/components/ui";
import { useAccount } from "@/session";
import { useNextPackText } from "../hooks";
import { useTradeOffer, type OfferParams } from "../useTradeOffer";
import { CardSelector } from "./CardSelector";

export function OfferTradeScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const params = useLocalSearchParams<OfferParams>();
  const offer = useTradeOffer(params);
  const partnerSheet = useSheet();
  const { offered, requested } = offer;
  const partner = requested.query.data?.pages[0]?.owner;
  const ownCollection = offered.query.data?.pages[0];
  const nextPackText = useNextPackText(ownCollection);
  const isComplete = offered.selectedIds.length > 0 && requested.selectedIds.length > 0;
  return (
    <Screen
      header={<Header title={t("cards.offerTrade")} />}
      footer={
        <>
          {!isComplete && (
            <Text variant="caption" color="muted" align="center">
              {t("cards.offerHint")}
            </Text>
          )}
          <Button
            label={t("cards.sendOffer")}
            icon="swap-horizontal"
            requiresConnection
            isDisabled={!isComplete}
            isLoading={offer.isSubmitting}
            onPress={offer.submitOffer}
          />
        </>
      }
    >
      <ScrollBody>
        {offer.partnerId ? (
          <>
            <ListCard>
              <ListRow
                title={partner?.name ?? t("cards.choosePartner")}
                subtitle={t("cards.partner")}
                icon="person-outline"
                start={partner && <Avatar player={partner} />}
                onPress={partnerSheet.open}
              />
            </ListCard>
            <CardSelector
              {...requested}
              label={t("cards.youGet")}
              firstCardId={params.cardId}
              emptyMessage={t("cards.partnerHasNoCards")}
            />
          </>
        ) : (
          <EmptyState
            icon="people-outline"
            title={t("cards.partnerQuestion")}
            message={t("cards.partnerHint")}
            action={{ label: t("cards.choosePartner"), onPress: partnerSheet.open }}
          />
        )}
        <CardSelector
          {...offered}
          label={t("cards.youGive")}
          firstCardId={params.cardId}
          emptyMessage={ownCollection?.unopenedPackCount ? t("cards.emptyWithPack") : nextPackText}
        />
      </ScrollBody>
      <MemberPickerSheet
        {...partnerSheet.props}
        title={t("cards.choosePartner")}
        excludedIds={[user.id]}
        onSelect={(member) => offer.selectPartner(member.userId)}
      />
    </Screen>
  );
}
