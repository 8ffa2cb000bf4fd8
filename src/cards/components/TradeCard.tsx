import clsx from "clsx";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Avatar, Badge, Button, Card, Icon, Text } from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { playSuccessHaptic } from "@/lib/haptics";
import { joinWithDots } from "@/lib/text";
import { showSuccessToast } from "@/lib/toast";
import { useDates } from "@/session";
import { PlayerCard } from "./PlayerCard";

type Trade = Schemas["Trade"];
type TradeAction = Trade["allowedActions"][number];

const SINGLE_CARD_WIDTH = 92;
const GROUPED_CARD_WIDTH = 62;

const STATUS_TONES: Record<Trade["status"], ComponentProps<typeof Badge>["tone"]> = {
  pending: "warning",
  accepted: "accent",
  declined: "danger",
  cancelled: "neutral",
};

const ACTION_PATHS = {
  accept: "/trades/{tradeId}/acceptance",
  decline: "/trades/{tradeId}/rejection",
  cancel: "/trades/{tradeId}/cancellation",
} as const;

type TradeSideProps = { label: string; cards: Schemas["Card"][]; movedCardIds: string[] };

function TradeSide({ label, cards, movedCardIds }: TradeSideProps): ReactNode {
  const width = cards.length === 1 ? SINGLE_CARD_WIDTH : GROUPED_CARD_WIDTH;
  return (
    <View className="flex-1 items-center gap-2">
      <Text variant="caption" weight="medium" color="muted" align="center">
        {label}
      </Text>
      <View className="grow flex-row flex-wrap content-center justify-center gap-1">
        {cards.map((card) => (
          <View key={card.id} className={clsx(movedCardIds.includes(card.id) && "opacity-30")}>
            <PlayerCard card={card} width={width} />
          </View>
        ))}
      </View>
    </View>
  );
}

function TradeActions({ trade }: { trade: Trade }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mutation = useApiMutation({
    mutationFn: (action: TradeAction) =>
      requestApi("post", ACTION_PATHS[action], { params: { tradeId: trade.id } }),
    invalidates: ["cards"],
    onSuccess(_, action) {
      playSuccessHaptic();
      showSuccessToast(t(`cards.actionDone.${action}`));
    },
  });

  async function runAction(action: TradeAction): Promise<void> {
    const isConfirmed =
      action === "accept" ||
      (await confirm({
        title: t(`cards.actionQuestion.${action}`),
        confirmLabel: t(`cards.actions.${action}`),
        isDestructive: true,
      }));
    if (isConfirmed) {
      mutation.mutate(action);
    }
  }

  return (
    <View className="flex-row-reverse gap-2">
      {trade.allowedActions.map((action) => (
        <Button
          key={action}
          label={t(`cards.actions.${action}`)}
          variant={action === "accept" ? "primary" : "secondary"}
          size="small"
          className="flex-1"
          requiresConnection
          isDisabled={mutation.isPending}
          isLoading={mutation.isPending && mutation.variables === action}
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );
}

export function TradeCard({ trade }: { trade: Trade }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useDates();
  const { isIncoming, partner, status, offeredCards, requestedCards, movedCardIds } = trade;
  const isAccepted = status === "accepted";
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar player={partner} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {partner.name}
          </Text>
          <Text variant="caption" color="muted">
            {joinWithDots(
              t(isIncoming ? "cards.incoming" : "cards.outgoing"),
              formatAge(trade.createdAt),
            )}
          </Text>
        </View>
        <Badge label={t(`cards.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <View className="flex-row rounded-button bg-background px-1 py-3">
        <TradeSide
          label={t(isAccepted ? "cards.youGave" : "cards.youGive")}
          cards={isIncoming ? requestedCards : offeredCards}
          movedCardIds={movedCardIds}
        />
        <View className="mt-6 h-9 w-9 items-center justify-center self-center rounded-full bg-tint">
          <Icon name="swap-horizontal" color="link" />
        </View>
        <TradeSide
          label={t(isAccepted ? "cards.youGot" : "cards.youGet")}
          cards={isIncoming ? offeredCards : requestedCards}
          movedCardIds={movedCardIds}
        />
      </View>
      {movedCardIds.length > 0 && (
        <Badge
          label={t("errors.card_unavailable")}
          tone="danger"
          icon="alert-circle"
          className="self-center"
        />
      )}
      {trade.allowedActions.length > 0 && <TradeActions key={trade.id} trade={trade} />}
    </Card>
  );
}
