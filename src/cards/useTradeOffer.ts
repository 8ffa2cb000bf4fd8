import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { getPageItems } from "@/api/hooks";
import { useApiForm, useDiscardConfirmation } from "@/api/useApiForm";
import { playSuccessHaptic } from "@/lib/haptics";
import { showSuccessToast } from "@/lib/toast";
import { useAccount, useClub } from "@/session";
import { useCompleteCollection, type CollectionQuery } from "./hooks";

/** `cardId` is a card of `userId` if that is given, and otherwise a card of the user. */
export type OfferParams = { userId?: string; cardId?: string };

type OfferValues = { toId: string; offeredCardIds: string[]; requestedCardIds: string[] };
type OfferSide = {
  query: CollectionQuery;
  selectedIds: string[];
  onChange(cardIds: string[]): void;
};

type TradeOffer = {
  partnerId: string;
  selectPartner(userId: string): void;
  offered: OfferSide;
  requested: OfferSide;
  submitOffer(): void;
  isSubmitting: boolean;
};

/** A card that another trade moves drops out of the selection. */
function filterOwnedIds(cardIds: string[], query: CollectionQuery): string[] {
  const cards = getPageItems(query.data);
  return cardIds.filter((cardId) => cards.some(({ id }) => id === cardId));
}

export function useTradeOffer({ userId, cardId }: OfferParams): TradeOffer {
  const { t } = useTranslation();
  const club = useClub();
  const [id] = useState(randomUUID);
  const initialCardIds = cardId ? [cardId] : [];
  const apiForm = useApiForm({
    defaultValues: {
      toId: userId ?? "",
      offeredCardIds: userId ? [] : initialCardIds,
      requestedCardIds: userId ? initialCardIds : [],
    },
    mutationFn: (values: OfferValues) =>
      requestApi("post", "/clubs/{clubId}/trades", {
        params: { clubId: club.id },
        body: { id, ...values },
      }),
    invalidates: ["cards"],
    onSuccess() {
      playSuccessHaptic();
      showSuccessToast(t("cards.offerSent"));
      router.dismissTo(`/${club.id}/cards?segment=trades`);
    },
  });
  useDiscardConfirmation(apiForm);
  const { form, control } = apiForm;
  const [toId, offeredCardIds, requestedCardIds] = useWatch({
    control,
    name: ["toId", "offeredCardIds", "requestedCardIds"],
  });
  const ownQuery = useCompleteCollection(useAccount().user.id);
  const partnerQuery = useCompleteCollection(toId);

  const offered: OfferSide = {
    query: ownQuery,
    selectedIds: filterOwnedIds(offeredCardIds, ownQuery),
    onChange: (cardIds) => form.setValue("offeredCardIds", cardIds, { shouldDirty: true }),
  };
  const requested: OfferSide = {
    query: partnerQuery,
    selectedIds: filterOwnedIds(requestedCardIds, partnerQuery),
    onChange: (cardIds) => form.setValue("requestedCardIds", cardIds, { shouldDirty: true }),
  };

  return {
    partnerId: toId,
    selectPartner: (partnerId) => form.setValue("toId", partnerId),
    offered,
    requested,
    submitOffer() {
      offered.onChange(offered.selectedIds);
      requested.onChange(requested.selectedIds);
      apiForm.submitForm();
    },
    isSubmitting: apiForm.isSubmitting,
  };
}
