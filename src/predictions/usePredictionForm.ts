import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { getErrorMessage } from "@/api/errors";
import { useApiMutation, useApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { playSuccessHaptic } from "@/lib/haptics";
import { showSuccessToast } from "@/lib/toast";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import { parseStake } from "./stake";

type Side = Schemas["Side"];

type Settings = { gameId: string; side: Side; initialStake: number; onPlaced(): void };

type PredictionForm = {
  stakeText: string;
  stake: number | null;
  changeStakeText(text: string): void;
  error: string | undefined;
  /** Absent while it loads and for a refused stake. */
  preview: Schemas["PayoutPreview"] | undefined;
  submitForm(): void;
  isSubmitting: boolean;
};

/** The server checks the stake and calculates its payout while the user types. */
export function usePredictionForm(settings: Settings): PredictionForm {
  const { gameId, side, initialStake, onPlaced } = settings;
  const { t } = useTranslation();
  const [stakeText, setStakeText] = useState(String(initialStake));
  const [submitError, setSubmitError] = useState<string>();
  const stake = parseStake(stakeText);
  const previewedStake = useDebouncedValue(stake);
  const isPreviewCurrent = stake !== null && stake === previewedStake;

  const mutation = useApiMutation({
    mutationFn: (body: { side: Side; stake: number }) =>
      requestApi("post", "/games/{gameId}/predictions", { params: { gameId }, body }),
    invalidates: ["games", "predictions"],
    onSuccess() {
      playSuccessHaptic();
      showSuccessToast(t("predictions.placed"));
      onPlaced();
    },
    onError: (error) => setSubmitError(getErrorMessage(error)),
  });
  const previewQuery = useApiQuery(
    "predictions",
    "/games/{gameId}/payout-preview",
    { params: { gameId }, query: { side, stake: previewedStake ?? 0 } },
    { enabled: isPreviewCurrent && !mutation.isPending && !mutation.isSuccess },
  );
  const previewError = isPreviewCurrent ? previewQuery.error : null;

  return {
    stakeText,
    stake,
    changeStakeText(text) {
      setSubmitError(undefined);
      setStakeText(text);
    },
    error: submitError ?? (previewError ? getErrorMessage(previewError) : undefined),
    preview: isPreviewCurrent && !previewError ? previewQuery.data : undefined,
    submitForm() {
      setSubmitError(stake === null ? t("predictions.stakeNotWhole") : undefined);
      if (stake !== null) {
        mutation.mutate({ side, stake });
      }
    },
    isSubmitting: mutation.isPending,
  };
}
