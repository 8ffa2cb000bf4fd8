import { useState } from "react";
import { getFieldErrors } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { useApiForm, useDiscardConfirmation, type ApiForm } from "@/api/useApiForm";
import type { ClubValues, FormSection } from "./clubValues";

type Settings = {
  defaultValues: ClubValues;
  saveClub(values: ClubValues): Promise<Schemas["Club"]>;
  onSaved(club: Schemas["Club"]): void;
};

export type ClubForm = ApiForm<ClubValues> & {
  section: FormSection;
  setSection(section: FormSection): void;
};

/** A form in two sections. A refused save shows the section that has the refused field. */
export function useClubForm({ defaultValues, saveClub, onSaved }: Settings): ClubForm {
  const [section, setSection] = useState<FormSection>("look");

  function showRefusedField(error: unknown): never {
    const fieldNames = Object.keys(getFieldErrors(error));
    if (fieldNames.length > 0) {
      setSection(fieldNames.includes("name") ? "look" : "details");
    }
    throw error;
  }

  const apiForm = useApiForm({
    defaultValues,
    mutationFn: (values: ClubValues) => saveClub(values).catch(showRefusedField),
    invalidates: ["account", "club", "games", "schedules", "tournaments"],
    onSuccess: onSaved,
  });
  useDiscardConfirmation(apiForm);
  return { ...apiForm, section, setSection };
}
