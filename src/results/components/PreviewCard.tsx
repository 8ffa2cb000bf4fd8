import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { Card, Icon, Text, type IconName } from "@/components/ui";
import { formatSignedNumber, isolateLeftToRight, joinWithDots } from "@/lib/text";
import type { ColorName } from "@/theme/createTheme";
import type { PreviewQuery } from "../hooks";
import { toScoreInput, type ScoreDraft } from "../scoreDraft";
import { formatWinners } from "../text";
import type { Game, Outcome } from "../types";

type Tone = "pending" | "refused" | "accepted";
type Content = { tone: Tone; title: string; message?: string };
type Props = { game: Game; draft: ScoreDraft; preview: PreviewQuery };

const TONES: Record<Tone, { icon: IconName; className: string; color: ColorName }> = {
  pending: { icon: "hand-left-outline", className: "bg-tint", color: "link" },
  refused: { icon: "alert", className: "bg-warningTint", color: "warning" },
  accepted: { icon: "trophy", className: "bg-accent", color: "onAccent" },
};

function describePreview(
  t: TFunction,
  game: Game,
  outcome: Outcome,
  preview: Schemas["ResultPreview"],
): Content {
  const { winnerSide, winnerSetCount, loserSetCount, ratingDelta } = preview;
  const margin =
    outcome === "completed"
      ? isolateLeftToRight(`${winnerSetCount}–${loserSetCount}`)
      : t(`common.outcomes.${outcome}`);
  const message =
    ratingDelta === null
      ? t("results.notRated")
      : t(`results.ratingPreview.${game.format}`, {
          gain: formatSignedNumber(ratingDelta),
          loss: formatSignedNumber(-ratingDelta),
        });
  return {
    tone: "accepted",
    title: joinWithDots(formatWinners(t, game, winnerSide), margin),
    message,
  };
}

function getContent(t: TFunction, { game, draft, preview }: Props): Content {
  if (draft.outcome !== "completed" && !draft.winnerSide) {
    return { tone: "pending", title: t("results.chooseWinner") };
  }
  if (!toScoreInput(draft)) {
    return { tone: "pending", title: t("results.tapScore"), message: t("results.tapScoreHint") };
  }
  if (preview.data) {
    return describePreview(t, game, draft.outcome, preview.data);
  }
  if (preview.error) {
    return { tone: "refused", title: getErrorMessage(preview.error) };
  }
  return {
    tone: "pending",
    title: t(preview.isPaused ? "common.needsConnection" : "results.checking"),
  };
}

/** Says what the draft lacks, why the server refuses it, or what saving it will do. */
export function PreviewCard(props: Props): ReactNode {
  const { t } = useTranslation();
  const { tone, title, message } = getContent(t, props);
  const { icon, className, color } = TONES[tone];
  return (
    <Card aria-live="polite" className="min-h-[76px] flex-row items-center gap-3">
      <View className={`h-10 w-10 items-center justify-center rounded-full ${className}`}>
        <Icon name={icon} color={color} />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {!!message && (
          <Text variant="caption" color="muted">
            {message}
          </Text>
        )}
      </View>
    </Card>
  );
}
