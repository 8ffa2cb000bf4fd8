import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation, useApiQuery } from "@/api/hooks";
import { createQueryKey, type Topic } from "@/api/queryClient";
import type { Schemas } from "@/api/types";
import { useApiForm, type ApiForm } from "@/api/useApiForm";
import { playSuccessHaptic } from "@/lib/haptics";
import { navigateBack } from "@/lib/navigation";
import { showSuccessToast } from "@/lib/toast";
import { createDraft, toScoreInput, type ScoreDraft } from "./scoreDraft";
import type { Game, ResultDetail, ScoreInput } from "./types";

const RESULT_PATH = "/games/{gameId}/result";
const PREVIEW_PATH = "/games/{gameId}/result/preview";
const RESULT_TOPICS: Topic[] = [
  "games",
  "ranking",
  "players",
  "tournaments",
  "predictions",
  "awards",
];

export function useResultDetail(gameId: string): UseQueryResult<ResultDetail> {
  return useApiQuery("games", RESULT_PATH, { params: { gameId } });
}

export type PreviewQuery = UseQueryResult<Schemas["ResultPreview"]>;

export function useResultPreview(gameId: string, input: ScoreInput | null): PreviewQuery {
  const options = { params: { gameId }, body: input ?? {} };
  return useQuery({
    queryKey: createQueryKey("games", PREVIEW_PATH, options),
    queryFn: () => requestApi("post", PREVIEW_PATH, options),
    enabled: input !== null,
    gcTime: 0,
  });
}

export type ResultForm = {
  apiForm: ApiForm<{ score: Omit<ScoreDraft, "cursor"> }>;
  draft: ScoreDraft;
  setDraft(draft: ScoreDraft): void;
  isCorrection: boolean;
  /** False if the viewer may not change the result, or someone changed it since the form opened. */
  isEditable: boolean;
};

function leaveSavedForm(game: Game): void {
  if (game.tournamentId) {
    navigateBack();
  } else {
    router.dismissTo(`/${game.clubId}/result/${game.id}`);
  }
}

export function useResultForm(detail: ResultDetail): ResultForm {
  const { t } = useTranslation();
  // A refetch must not turn an entry into a correction of a score that the viewer has not seen.
  const [initialDetail] = useState(detail);
  const { cursor: initialCursor, ...initialScore } = createDraft(initialDetail.game.result);
  const isCorrection = initialDetail.game.result !== null;
  // The cursor is outside the form, so that moving it is not an unsaved change.
  const [cursor, setCursor] = useState(initialCursor);
  const [isSaved, setIsSaved] = useState(false);
  const apiForm = useApiForm({
    defaultValues: { score: initialScore },
    mutationFn: ({ score }: { score: typeof initialScore }) =>
      requestApi(isCorrection ? "put" : "post", RESULT_PATH, {
        params: { gameId: detail.game.id },
        body: toScoreInput({ ...score, cursor }) ?? {},
      }),
    invalidates: RESULT_TOPICS,
    onSuccess(game) {
      setIsSaved(true);
      playSuccessHaptic();
      showSuccessToast(t("results.saved"));
      leaveSavedForm(game);
    },
  });
  const { field } = useController({ control: apiForm.control, name: "score" });
  const isAllowed = detail.game.allowedActions.includes(
    isCorrection ? "correct_result" : "enter_result",
  );
  const isCurrent = detail.revisions.length === initialDetail.revisions.length;
  return {
    apiForm,
    draft: { ...field.value, cursor },
    setDraft({ cursor, ...score }) {
      setCursor(cursor);
      field.onChange(score);
    },
    isCorrection,
    isEditable: (isAllowed && isCurrent) || apiForm.isSubmitting || isSaved,
  };
}

export function useVoidResult(gameId: string): UseMutationResult<Game, Error, void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => requestApi("delete", RESULT_PATH, { params: { gameId } }),
    invalidates: RESULT_TOPICS,
    onSuccess: () => showSuccessToast(t("results.voided")),
  });
}
