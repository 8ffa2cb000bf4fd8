import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useApiForm, type ApiForm } from "@/api/useApiForm";
import { playSuccessHaptic } from "@/lib/haptics";
import { navigateBack } from "@/lib/navigation";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";
import type { ChosenMember } from "./components/MembersField";

export type EntryValues = {
  kind: Schemas["LedgerEntryKind"];
  members: ChosenMember[];
  amount: number | null;
  note: string;
};

export function useEntryForm(
  defaults: Pick<EntryValues, "kind" | "members">,
): ApiForm<EntryValues> {
  const { t } = useTranslation();
  const club = useClub();
  // One id for every attempt, so that a retry after a timeout records nothing twice.
  const [id] = useState(randomUUID);
  const apiForm = useApiForm({
    defaultValues: { ...defaults, amount: null, note: "" },
    mutationFn: ({ kind, members, amount, note }: EntryValues) =>
      requestApi("post", "/clubs/{clubId}/ledger-entries", {
        params: { clubId: club.id },
        body: { id, kind, note, amount: amount ?? 0, userIds: members.map(({ userId }) => userId) },
      }),
    invalidates: ["balances", "club"],
    onSuccess(_entries, { kind }) {
      playSuccessHaptic();
      showSuccessToast(t(`ledger.form.${kind}.saved`));
      navigateBack();
    },
  });

  function submitForm(): void {
    if (apiForm.form.getValues("members").length === 0) {
      apiForm.form.setError("members", { message: t("ledger.form.membersRequired") });
    } else {
      apiForm.submitForm();
    }
  }

  return { ...apiForm, submitForm };
}
