import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { useSignOut } from "@/auth";
import { EntryScreen, Wordmark } from "@/components/EntryScreen";
import { Button, CardsSkeleton, ListCard, ListRow, QueryContent, Text } from "@/components/ui";
import { useAccount } from "@/session";
import { useContactSupport, usePlans, usePurchasePlan, useRestorePurchase } from "../hooks";
import { PlanCard } from "./PlanCard";

export function SubscribeScreen(): ReactNode {
  const { t } = useTranslation();
  const { subscription } = useAccount();
  const [plan, setPlan] = useState<Schemas["Plan"]>(subscription?.plan ?? "player");
  const plans = usePlans();
  const purchase = usePurchasePlan();
  const restore = useRestorePurchase();
  const contactSupport = useContactSupport();
  const signOut = useSignOut();
  const textKey = subscription ? "lapsed" : "welcome";
  return (
    <EntryScreen
      hero={
        <>
          <Wordmark />
          <View className="gap-2">
            <Text role="heading" variant="hero" color="onHeader">
              {t(`subscriptions.${textKey}.title`)}
            </Text>
            <Text color="onHeaderMuted">{t(`subscriptions.${textKey}.message`)}</Text>
          </View>
        </>
      }
      footer={
        <Button
          label={t(`subscriptions.${plan}.subscribe`)}
          requiresConnection
          isDisabled={!plans.data}
          isLoading={purchase.isPending}
          onPress={() => purchase.mutate(plan)}
        />
      }
    >
      <QueryContent query={plans} skeleton={<CardsSkeleton cardCount={2} />}>
        {(offers) =>
          offers.map((offer) => (
            <PlanCard
              key={offer.plan}
              offer={offer}
              isSelected={offer.plan === plan}
              onPress={() => setPlan(offer.plan)}
            />
          ))
        }
      </QueryContent>
      <Button
        label={t("subscriptions.restore")}
        variant="ghost"
        size="small"
        requiresConnection
        isLoading={restore.isPending}
        onPress={restore.mutate}
      />
      <ListCard>
        <ListRow
          icon="help-buoy-outline"
          title={t("subscriptions.contactSupport")}
          onPress={contactSupport}
        />
        <ListRow icon="log-out-outline" title={t("auth.signOut")} onPress={signOut} />
        <ListRow
          icon="trash-outline"
          title={t("account.deleteAccount")}
          isDestructive
          onPress={() => router.push("/delete-account")}
        />
      </ListCard>
    </EntryScreen>
  );
}
