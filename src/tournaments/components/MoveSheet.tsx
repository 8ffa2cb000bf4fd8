import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { getErrorMessage, getFieldErrors } from "@/api/errors";
import { useApiMutation } from "@/api/hooks";
import { Button, ChipGroup, Field, Sheet, Text } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";
import { formatPairing, formatStage } from "../labels";
import type { TimedMatch } from "../matches";
import type { Tournament } from "../types";
import type { MatchSheetProps } from "../useMatchActions";
import { StartFields } from "./StartFields";

type FormProps = { tournament: Tournament; match: TimedMatch; onSaved(): void };

function MoveForm({ tournament, match, onSaved }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { courts } = useClub();
  const [localStartsAt, setLocalStartsAt] = useState(match.startsAt.slice(0, 16));
  const [courtId, setCourtId] = useState(match.courtId);
  const { mutate, error, isPending } = useApiMutation({
    mutationFn: () =>
      requestApi("put", "/tournaments/{tournamentId}/matches/{matchId}/slot", {
        params: { tournamentId: tournament.id, matchId: match.id },
        body: { localStartsAt, courtId },
      }),
    invalidates: ["tournaments", "games"],
    onError: null,
    onSuccess() {
      showSuccessToast(t("tournaments.move.done"));
      onSaved();
    },
  });
  const courtError = getFieldErrors(error).courtId;
  const timeError = error && !courtError ? getErrorMessage(error) : undefined;
  return (
    <>
      <Text variant="small" color="muted">
        {joinWithDots(formatStage(t, tournament, match), formatPairing(t, tournament, match))}
      </Text>
      <StartFields value={localStartsAt} error={timeError} onChange={setLocalStartsAt} />
      <Field label={t("tournaments.move.court")} error={courtError}>
        <ChipGroup
          options={courts.map(({ id, name }) => ({ value: id, label: name }))}
          value={courtId}
          onChange={setCourtId}
        />
      </Field>
      <Button
        label={t("tournaments.move.title")}
        requiresConnection
        isLoading={isPending}
        className="mt-2"
        onPress={mutate}
      />
    </>
  );
}

export function MoveSheet({ tournament, match, ...sheet }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t("tournaments.move.title")}>
      {match && (
        <MoveForm key={match.id} tournament={tournament} match={match} onSaved={sheet.onClose} />
      )}
    </Sheet>
  );
}
