import { useState, type ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useApiForm, useDiscardConfirmation } from "@/api/useApiForm";
import { Button, Header, QueryContent, Screen, ScrollBody, Text } from "@/components/ui";
import { navigateBack } from "@/lib/navigation";
import { showSuccessToast } from "@/lib/toast";
import { getSettingsValues, toGameBody, type GameValues } from "../formValues";
import { useGame } from "../hooks";
import { LineupField, StartFields } from "./GameFields";
import { FormatField, GameSettingsFields } from "./GameSettingsFields";

function EditGameForm({ game }: { game: Schemas["Game"] }): ReactNode {
  const { t } = useTranslation();
  const [initialValues] = useState<GameValues>({
    ...getSettingsValues(game),
    localStartsAt: game.startsAt.slice(0, 16),
    signups: game.signups,
  });

  /** An untouched lineup is left out, so that a sign-up made since the form opened is kept. */
  function saveGame(values: GameValues): Promise<Schemas["Game"]> {
    const { signups, ...fields } = toGameBody(values);
    const initialSignups = toGameBody(initialValues).signups;
    const isLineupChanged = JSON.stringify(signups) !== JSON.stringify(initialSignups);
    return requestApi("put", "/games/{gameId}", {
      params: { gameId: game.id },
      body: isLineupChanged ? { ...fields, signups } : fields,
    });
  }

  const apiForm = useApiForm({
    defaultValues: initialValues,
    mutationFn: saveGame,
    invalidates: ["games"],
    onSuccess() {
      showSuccessToast(t("games.toasts.saved"));
      navigateBack();
    },
  });
  useDiscardConfirmation(apiForm);
  const localStartsAt = useWatch({ control: apiForm.control, name: "localStartsAt" });

  const footer = (
    <Button
      label={t("games.form.saveChanges")}
      requiresConnection
      isLoading={apiForm.isSubmitting}
      onPress={apiForm.submitForm}
    />
  );
  return (
    <Screen header={<Header title={t("games.editGame")} />} footer={footer}>
      <ScrollBody>
        <FormProvider {...apiForm.form}>
          <FormatField />
          <LineupField label={t("games.form.lineup")} />
          <StartFields />
          <GameSettingsFields localStartsAt={localStartsAt} gameId={game.id} />
        </FormProvider>
        <Text variant="caption" color="muted">
          {t("games.form.editNotice")}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

export function EditGameScreen({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGame(gameId);
  if (query.data) {
    return <EditGameForm game={query.data} />;
  }
  return (
    <Screen header={<Header title={t("games.editGame")} />}>
      <ScrollBody>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}
