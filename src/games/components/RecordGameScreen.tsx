import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiForm, useDiscardConfirmation } from "@/api/useApiForm";
import { Button, Header, Screen, ScrollBody } from "@/components/ui";
import { useAccount, useClub, useDates } from "@/session";
import {
  createDefaultValues,
  getDefaultPastStart,
  toGameBody,
  type GameValues,
} from "../formValues";
import { LineupField, StartFields } from "./GameFields";
import { FormatField, GameSettingsFields } from "./GameSettingsFields";

export function RecordGameScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { user } = useAccount();
  const { localNow, today } = useDates();
  const [id] = useState(randomUUID);
  const apiForm = useApiForm({
    defaultValues: createDefaultValues(club, user.level, getDefaultPastStart(localNow)),
    mutationFn: (values: GameValues) =>
      requestApi("post", "/clubs/{clubId}/games", {
        params: { clubId: club.id },
        body: { ...toGameBody(values), id },
      }),
    invalidates: ["games"],
    onSuccess(game) {
      const screen = game.allowedActions.includes("enter_result") ? "enter-result" : "game";
      router.replace(`/${club.id}/${screen}/${game.id}`);
    },
  });
  useDiscardConfirmation(apiForm);
  const localStartsAt = useWatch({ control: apiForm.control, name: "localStartsAt" });

  const footer = (
    <Button
      label={t("games.form.continueToScore")}
      endIcon="arrow-forward"
      requiresConnection
      isLoading={apiForm.isSubmitting}
      onPress={apiForm.submitForm}
    />
  );
  return (
    <Screen header={<Header title={t("games.recordGame")} />} footer={footer}>
      <ScrollBody>
        <FormProvider {...apiForm.form}>
          <FormatField />
          <LineupField label={t("games.form.whoPlayed")} />
          <StartFields maxDate={today} />
          <GameSettingsFields localStartsAt={localStartsAt} />
        </FormProvider>
      </ScrollBody>
    </Screen>
  );
}
