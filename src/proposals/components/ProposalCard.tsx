import clsx from "clsx";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage } from "@/api/errors";
import type { Schemas } from "@/api/types";
import {
  Badge,
  Button,
  Icon,
  Text,
  Touchable,
  type BadgeTone,
  type IconName,
} from "@/components/ui";
import { getFirstName } from "@/lib/text";
import { useClub, useDates } from "@/session";
import { useAnswerProposal } from "../hooks";

type Proposal = Schemas["Proposal"];
type Props = { proposal: Proposal };

const STATUS_BADGES: Record<Proposal["status"], { tone: BadgeTone; icon: IconName }> = {
  pending: { tone: "warning", icon: "hourglass-outline" },
  accepted: { tone: "accent", icon: "checkmark" },
  declined: { tone: "danger", icon: "close" },
  expired: { tone: "neutral", icon: "time-outline" },
};

type TimeRowProps = {
  startsAt: string;
  icon: IconName;
  isHighlighted?: boolean;
  isStruck?: boolean;
};

function TimeRow({ startsAt, icon, isHighlighted, isStruck }: TimeRowProps): ReactNode {
  const { formatDayAndTime } = useDates();
  return (
    <View
      className={clsx(
        "min-h-11 flex-row items-center gap-2.5 rounded-button border px-3 py-2",
        isHighlighted ? "border-link bg-tint" : "border-border",
      )}
    >
      <Icon name={icon} color={isHighlighted ? "link" : "muted"} />
      <Text
        variant="small"
        weight={isHighlighted ? "semibold" : "regular"}
        color={isStruck ? "muted" : "foreground"}
        isNumeric
        className={clsx("flex-1", isStruck && "line-through")}
      >
        {formatDayAndTime(startsAt)}
      </Text>
    </View>
  );
}

function AnswerForm({ proposal: { id, options } }: Props): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerProposal(id);
  const [pressedIndex, setPressedIndex] = useState(0);
  // Options are in ascending order, so the passed ones come first.
  const firstFutureIndex = options.findIndex(({ isPast }) => !isPast);
  const selectedIndex = Math.max(pressedIndex, firstFutureIndex);
  const pendingAction = answer.isPending ? answer.variables.action : undefined;
  return (
    <>
      <View role="radiogroup" className="gap-2">
        {options.map(({ startsAt, isPast }, index) => (
          <Touchable
            key={startsAt}
            role="radio"
            aria-checked={index === selectedIndex}
            disabled={isPast || answer.isPending}
            onPress={() => {
              setPressedIndex(index);
              answer.reset();
            }}
          >
            <TimeRow
              startsAt={startsAt}
              icon={index === selectedIndex ? "radio-button-on" : "radio-button-off"}
              isHighlighted={index === selectedIndex}
              isStruck={isPast}
            />
          </Touchable>
        ))}
      </View>
      {answer.error && (
        <Text role="alert" variant="caption" color="loss">
          {getErrorMessage(answer.error)}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          label={t("proposals.decline")}
          variant="secondary"
          size="small"
          className="flex-auto"
          requiresConnection
          isDisabled={answer.isPending}
          isLoading={pendingAction === "decline"}
          onPress={() => answer.mutate({ action: "decline" })}
        />
        <Button
          label={t("proposals.accept")}
          size="small"
          className="flex-auto"
          requiresConnection
          isDisabled={answer.isPending}
          isLoading={pendingAction === "accept"}
          onPress={() => answer.mutate({ action: "accept", optionIndex: selectedIndex })}
        />
      </View>
    </>
  );
}

function Outcome({ proposal: { status, options, chosenTime, gameId } }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  return (
    <>
      {chosenTime ? (
        <TimeRow startsAt={chosenTime} icon="calendar" isHighlighted />
      ) : (
        options.map(({ startsAt, isPast }) => (
          <TimeRow
            key={startsAt}
            startsAt={startsAt}
            icon="calendar-outline"
            isStruck={isPast || status !== "pending"}
          />
        ))
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={t(`proposals.statuses.${status}`)} {...STATUS_BADGES[status]} />
        {gameId && (
          <Button
            label={t("proposals.viewGame")}
            variant="secondary"
            size="small"
            onPress={() => router.push(`/${clubId}/game/${gameId}`)}
          />
        )}
      </View>
    </>
  );
}

function formatSide(players: Schemas["Player"][]): string {
  return players.map(({ name }) => getFirstName(name)).join(" / ");
}

export function ProposalCard({ proposal }: Props): ReactNode {
  const { t } = useTranslation();
  const sides = { first: formatSide(proposal.fromPlayers), second: formatSide(proposal.toPlayers) };
  return (
    <View className="w-[290px] max-w-full gap-2 rounded-[18px] border border-border bg-card p-3.5">
      <View className="gap-1 pb-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold">{t("proposals.cardTitle")}</Text>
          <Badge label={t(`common.formats.${proposal.format}`)} />
        </View>
        <View className="flex-row justify-between gap-3">
          <Text variant="caption" color="muted" className="shrink">
            {t("proposals.sides", sides)}
          </Text>
          <Text variant="caption" color="muted" isNumeric>
            {t("proposals.minutes", { minutes: proposal.durationMin })}
          </Text>
        </View>
      </View>
      {proposal.allowedActions.includes("accept") ? (
        <AnswerForm key={proposal.id} proposal={proposal} />
      ) : (
        <Outcome proposal={proposal} />
      )}
    </View>
  );
}
