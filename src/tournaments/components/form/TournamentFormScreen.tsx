import clsx from "clsx";
import { randomUUID } from "expo-crypto";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { BackHandler, View } from "react-native";
import { requestApi } from "@/api/client";
import { getFieldErrors } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { useApiForm, useDiscardConfirmation } from "@/api/useApiForm";
import { Button, FormValue, Header, Screen, ScrollBody, Text } from "@/components/ui";
import { navigateBack } from "@/lib/navigation";
import { useClub, useDates } from "@/session";
import {
  createDefaultValues,
  getEntrantSize,
  toSettings,
  toValues,
  type TournamentValues,
} from "../../formValues";
import { useTournament, useTournamentPreview } from "../../hooks";
import type { Tournament } from "../../types";
import { LoadingScreen } from "../LoadingScreen";
import { EntrantsStep } from "./EntrantsStep";
import { FormatStep } from "./FormatStep";
import { PreviewSummary } from "./PreviewSummary";
import { ScheduleStep } from "./ScheduleStep";

const STEPS = ["format", "entrants", "schedule"] as const;
type Step = (typeof STEPS)[number];

function StepIndicator({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      aria-label={t("tournaments.form.stepPosition", {
        number: stepIndex + 1,
        total: STEPS.length,
      })}
      className="flex-row gap-2"
    >
      {STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View
            className={clsx(
              "h-1.5 rounded-full",
              index <= stepIndex ? "bg-headerAccent" : "bg-headerOverlay",
            )}
          />
          <Text
            variant="caption"
            weight={name === step ? "semibold" : "regular"}
            color={name === step ? "onHeader" : "onHeaderMuted"}
            numberOfLines={1}
          >
            {t(`tournaments.form.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Makes Android's back button return to `previousStep`, like the header's arrow. */
function useHardwareBack(previousStep: Step | undefined, setStep: (step: Step) => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!previousStep) {
        return;
      }
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [previousStep, setStep]),
  );
}

type Props = {
  title: string;
  submitLabel: string;
  defaultValues: TournamentValues;
  saveTournament(input: Schemas["TournamentInput"]): Promise<Tournament>;
  onSaved(tournament: Tournament): void;
};

function TournamentForm({
  title,
  submitLabel,
  defaultValues,
  saveTournament,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>("format");
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  useHardwareBack(previousStep, setStep);
  const [entrantsError, setEntrantsError] = useState<string>();
  const apiForm = useApiForm({
    defaultValues,
    mutationFn: (values: TournamentValues) =>
      saveTournament({ ...toSettings(values), name: values.name }),
    invalidates: ["tournaments"],
    onSuccess: onSaved,
  });
  useDiscardConfirmation(apiForm);
  const { form, control } = apiForm;
  const values = useWatch({ control, compute: (values: TournamentValues) => values });
  const preview = useTournamentPreview(toSettings(values), step === "schedule");

  function leaveFormatStep(): void {
    if (values.name.trim() === "") {
      form.setError("name", { message: t("errors.required") }, { shouldFocus: true });
      return;
    }
    form.clearErrors();
    setEntrantsError(undefined);
    setStep("entrants");
  }

  async function leaveEntrantsStep(): Promise<void> {
    const { error } = await preview.refetch();
    const message = getFieldErrors(error).entrants;
    setEntrantsError(message);
    if (!message) {
      setStep("schedule");
    }
  }

  const footers: Record<Step, ReactNode> = {
    format: (
      <Button label={t("common.continue")} endIcon="arrow-forward" onPress={leaveFormatStep} />
    ),
    entrants: (
      <>
        {!!entrantsError && (
          <Text role="alert" variant="small" weight="medium" color="loss">
            {entrantsError}
          </Text>
        )}
        <Button
          label={t("common.continue")}
          endIcon="arrow-forward"
          requiresConnection
          isLoading={preview.isFetching}
          onPress={leaveEntrantsStep}
        />
      </>
    ),
    schedule: (
      <>
        <PreviewSummary query={preview} />
        <Button
          label={submitLabel}
          requiresConnection
          isLoading={apiForm.isSubmitting}
          onPress={apiForm.submitForm}
        />
      </>
    ),
  };

  return (
    <Screen
      header={
        <Header title={title} onBack={previousStep && (() => setStep(previousStep))}>
          <StepIndicator step={step} />
        </Header>
      }
      footer={footers[step]}
    >
      <ScrollBody key={step}>
        {step === "format" && <FormatStep form={form} values={values} />}
        {step === "entrants" && (
          <FormValue control={control} name="entrants">
            {(field) => (
              <EntrantsStep
                value={field.value}
                entrantSize={getEntrantSize(values)}
                onChange={(entrants) => {
                  setEntrantsError(undefined);
                  field.onChange(entrants);
                }}
              />
            )}
          </FormValue>
        )}
        {step === "schedule" && (
          <ScheduleStep
            control={control}
            values={values}
            preview={preview.data}
            errors={getFieldErrors(preview.error)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function CreateTournamentScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { today } = useDates();
  const [id] = useState(randomUUID);
  return (
    <TournamentForm
      title={t("tournaments.form.createTitle")}
      submitLabel={t("tournaments.form.create")}
      defaultValues={createDefaultValues(club, today)}
      saveTournament={(input) =>
        requestApi("post", "/clubs/{clubId}/tournaments", {
          params: { clubId: club.id },
          body: { ...input, id },
        })
      }
      onSaved={() => router.replace(`/${club.id}/tournament/${id}`)}
    />
  );
}

export function EditTournamentScreen({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const query = useTournament(tournamentId);
  const title = t("tournaments.form.editTitle");
  if (!query.data) {
    return <LoadingScreen title={title} query={query} />;
  }
  return (
    <TournamentForm
      title={title}
      submitLabel={t("common.save")}
      defaultValues={toValues(club, query.data)}
      saveTournament={(body) =>
        requestApi("put", "/tournaments/{tournamentId}", { params: { tournamentId }, body })
      }
      onSaved={navigateBack}
    />
  );
}
