import type { UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { useApiForm, type ApiForm } from "@/api/useApiForm";
import { playSuccessHaptic } from "@/lib/haptics";
import { addCalendarDays } from "@/lib/wallClock";
import { useClub, useDates } from "@/session";

const DEFAULT_TIME = "19:00";
const DEFAULT_DURATION_MIN = 90;

export type ProposalValues = {
  format: Schemas["Format"];
  partner: Schemas["Player"] | null;
  secondOpponent: Schemas["Player"] | null;
  localOptions: string[];
  durationMin: number;
};

export function useProposalForm(opponentId: string): ApiForm<ProposalValues> {
  const { id: clubId } = useClub();
  const { today } = useDates();
  const [id] = useState(randomUUID);

  function createProposal(values: ProposalValues): Promise<Schemas["Proposal"]> {
    const { format, partner, secondOpponent, localOptions, durationMin } = values;
    const players =
      format === "doubles" && partner && secondOpponent
        ? { toIds: [opponentId, secondOpponent.userId], partnerId: partner.userId }
        : { toIds: [opponentId] };
    return requestApi("post", "/clubs/{clubId}/proposals", {
      params: { clubId },
      body: { id, ...players, localOptions, durationMin },
    });
  }

  return useApiForm({
    defaultValues: {
      format: "singles",
      partner: null,
      secondOpponent: null,
      localOptions: [`${addCalendarDays(today, 1)}T${DEFAULT_TIME}`],
      durationMin: DEFAULT_DURATION_MIN,
    },
    mutationFn: createProposal,
    invalidates: ["conversations", "messages"],
    onSuccess: ({ conversationId }) =>
      router.dismissTo(`/${clubId}/conversation/${conversationId}`),
  });
}

export type Answer = { action: "accept"; optionIndex: number } | { action: "decline" };

export function useAnswerProposal(
  proposalId: string,
): UseMutationResult<Schemas["Proposal"], Error, Answer> {
  const params = { proposalId };
  return useApiMutation({
    mutationFn: (answer: Answer) =>
      answer.action === "accept"
        ? requestApi("post", "/proposals/{proposalId}/acceptance", {
            params,
            body: { optionIndex: answer.optionIndex },
          })
        : requestApi("post", "/proposals/{proposalId}/refusal", { params }),
    invalidates: ["messages", "conversations", "games"],
    onSuccess: ({ status }) => status === "accepted" && playSuccessHaptic(),
    onError: null,
  });
}
