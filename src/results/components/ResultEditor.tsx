import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { isRetryableError } from "@/api/errors";
import { useDiscardConfirmation } from "@/api/useApiForm";
import { Button, Header, Screen, ScrollBody, Text } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useDates } from "@/session";
import { useResultPreview, type ResultForm } from "../hooks";
import { toScoreInput } from "../scoreDraft";
import type { Game } from "../types";
import { PreviewCard } from "./PreviewCard";
import { CellKeypad, ScoreOptions, WinnerChoice } from "./ScoreControls";
import { ScoreGrid } from "./ScoreGrid";

/** A shorter screen omits the date and has the preview below the keypad, so that no key needs scrolling. */
const MIN_TALL_SCREEN_HEIGHT = 760;

export function ResultEditor({ game, form }: { game: Game; form: ResultForm }): ReactNode {
  const { apiForm, draft, setDraft, isCorrection } = form;
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  const input = toScoreInput(draft);
  const preview = useResultPreview(game.id, input);
  const isRefused = preview.isError && !isRetryableError(preview.error);
  const hasSets = draft.outcome !== "walkover";
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const previewCard = <PreviewCard game={game} draft={draft} preview={preview} />;
  useDiscardConfirmation(apiForm);
  return (
    <Screen
      header={<Header title={t(isCorrection ? "results.correct" : "results.enter")} />}
      footer={
        <Button
          label={t(isCorrection ? "results.saveCorrection" : "results.save")}
          requiresConnection
          isDisabled={!input || isRefused}
          isLoading={apiForm.isSubmitting}
          onPress={apiForm.submitForm}
        />
      }
    >
      <ScrollBody>
        {isTallScreen && (
          <Text variant="caption" color="muted">
            {joinWithDots(formatDayAndTime(game.startsAt), game.court.name)}
          </Text>
        )}
        {hasSets && (
          <ScoreGrid
            game={game}
            sets={draft.sets}
            cursor={draft.cursor}
            onSelectCell={(cursor) => setDraft({ ...draft, cursor })}
          />
        )}
        {isTallScreen && previewCard}
        {draft.outcome !== "completed" && (
          <WinnerChoice game={game} draft={draft} onChange={setDraft} />
        )}
        {hasSets && <CellKeypad game={game} draft={draft} onChange={setDraft} />}
        {!isTallScreen && previewCard}
        <ScoreOptions draft={draft} onChange={setDraft} />
      </ScrollBody>
    </Screen>
  );
}
