import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { router } from "expo-router";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui";
import { playSuccessHaptic } from "@/lib/haptics";
import { DEFAULT_BRAND } from "@/theme/createTheme";
import { toClubBody, type ClubValues } from "../clubValues";
import { useClubForm } from "../useClubForm";
import { ClubFormScreen } from "./ClubFormScreen";

function createDefaultValues(t: TFunction): ClubValues {
  return {
    ...DEFAULT_BRAND,
    name: "",
    logo: null,
    sport: "tennis",
    courts: [1, 2].map((number) => ({ name: t("clubs.form.courtName", { number }) })),
    paymentLink: "",
    currency: getLocales()[0]?.currencyCode ?? "EUR",
    timeZone: getCalendars()[0]?.timeZone ?? "UTC",
    location: null,
  };
}

function createClub(id: string, values: ClubValues): Promise<Schemas["Club"]> {
  const { courts, ...body } = toClubBody(values);
  return requestApi("post", "/clubs", {
    body: { ...body, id, courts: courts.map(({ name }) => name) },
  });
}

function openNewClub(club: Schemas["Club"]): void {
  playSuccessHaptic();
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace(`/${club.id}`);
}

export function CreateClubScreen(): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const clubForm = useClubForm({
    defaultValues: createDefaultValues(t),
    saveClub: (values) => createClub(id, values),
    onSaved: openNewClub,
  });

  function continueToDetails(): void {
    const { form } = clubForm;
    if (form.getValues("name").trim() === "") {
      form.setError("name", { message: t("errors.required") }, { shouldFocus: true });
      return;
    }
    form.clearErrors("name");
    clubForm.setSection("details");
  }

  return (
    <ClubFormScreen
      title={t("clubs.create.title")}
      clubForm={clubForm}
      footer={
        clubForm.section === "look" ? (
          <Button
            label={t("common.continue")}
            endIcon="arrow-forward"
            onPress={continueToDetails}
          />
        ) : (
          <Button
            label={t("clubs.create.submit")}
            requiresConnection
            isLoading={clubForm.isSubmitting}
            onPress={clubForm.submitForm}
          />
        )
      }
    />
  );
}
