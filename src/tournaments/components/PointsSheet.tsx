import clsx from "clsx";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Button, Chip, Field, Sheet, Text, Touchable } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { playSelectionHaptic, playSuccessHaptic } from "@/lib/haptics";
import { SIDES } from "@/lib/score";
import { SCREEN_PADDING } from "@/theme/constants";
import { formatSide } from "../labels";
import { getSideUserIds, listPlayers } from "../matches";
import { type Match, type Side, type Tournament } from "../types";
import type { MatchSheetProps } from "../useMatchActions";
import { AvatarStack } from "./AvatarStack";

const MIN_CELL_WIDTH = 54;
const CELL_PADDING = 3;

/** Divides the sheet's width into equal columns that each fit a two-digit chip. */
function useCellWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (SCREEN_PADDING - CELL_PADDING);
  const columnCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * Math.max(fontScale, 1)));
  return Math.floor(gridWidth / columnCount);
}

type FormProps = { tournament: Tournament; match: Match; onSaved(): void };

/** One tap gives a side its points, and the other side gets the rest of the total. */
function PointsForm({ tournament, match, onSaved }: FormProps): ReactNode {
  const { t } = useTranslation();
  const total = tournament.pointsPerMatch ?? 0;
  const cellWidth = useCellWidth();
  // Numbers run from the left in every language.
  const directionClass = useIsRightToLeft() ? "flex-row-reverse" : "flex-row";
  const [points, setPoints] = useState(match.points);
  const [activeSide, setActiveSide] = useState<Side>("A");
  const mutation = useApiMutation({
    mutationFn: (body: Schemas["MatchPoints"]) =>
      requestApi("put", "/tournaments/{tournamentId}/matches/{matchId}/points", {
        params: { tournamentId: tournament.id, matchId: match.id },
        body,
      }),
    invalidates: ["tournaments", "games"],
    onSuccess() {
      playSuccessHaptic();
      onSaved();
    },
  });

  function choosePoints(pointCount: number): void {
    const A = activeSide === "A" ? pointCount : total - pointCount;
    playSelectionHaptic();
    setPoints({ A, B: total - A });
  }

  return (
    <>
      <View role="tablist" className="flex-row gap-3">
        {SIDES.map((side) => (
          <Touchable
            key={side}
            role="tab"
            aria-selected={side === activeSide}
            onPress={() => setActiveSide(side)}
            className={clsx(
              "flex-1 items-center rounded-card border-2 bg-card px-3 py-2",
              side === activeSide ? "border-link" : "border-border",
            )}
          >
            <AvatarStack players={listPlayers(tournament, getSideUserIds(match, side))} size={28} />
            <Text variant="small" weight="medium" numberOfLines={1} className="max-w-full">
              {formatSide(t, tournament, match, side)}
            </Text>
            <Text variant="hero" color={points ? "foreground" : "muted"} isNumeric>
              {points?.[side] ?? "–"}
            </Text>
          </Touchable>
        ))}
      </View>
      <Field
        label={t("tournaments.points.label", {
          names: formatSide(t, tournament, match, activeSide),
        })}
        hint={t("tournaments.points.hint", { total })}
      >
        <View
          role="radiogroup"
          className={clsx("flex-wrap", directionClass)}
          style={{ margin: -CELL_PADDING }}
        >
          {Array.from({ length: total + 1 }, (_, pointCount) => (
            <View key={pointCount} style={{ width: cellWidth, padding: CELL_PADDING }}>
              <Chip
                role="radio"
                label={String(pointCount)}
                isSelected={points?.[activeSide] === pointCount}
                onPress={() => choosePoints(pointCount)}
              />
            </View>
          ))}
        </View>
      </Field>
      <Button
        label={t("tournaments.points.save")}
        requiresConnection
        isDisabled={!points}
        isLoading={mutation.isPending}
        onPress={() => points && mutation.mutate(points)}
      />
    </>
  );
}

export function PointsSheet({ tournament, match, ...sheet }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t("tournaments.points.title")}>
      {match && (
        <PointsForm key={match.id} tournament={tournament} match={match} onSaved={sheet.onClose} />
      )}
    </Sheet>
  );
}
