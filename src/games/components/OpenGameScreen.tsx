import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useApiForm, useDiscardConfirmation } from "@/api/useApiForm";
import {
  Button,
  DateTimeField,
  FormValue,
  Header,
  ListCard,
  Screen,
  ScrollBody,
  SwitchRow,
} from "@/components/ui";
import { navigateBack } from "@/lib/navigation";
import { showSuccessToast } from "@/lib/toast";
import { addCalendarDays, formatTime, getDatePart, parseWallClock } from "@/lib/wallClock";
import { useAccount, useClub, useDates } from "@/session";
import { createDefaultValues, getDefaultStart, toGameBody, type GameValues } from "../formValues";
import { useScheduleSavedToast } from "../hooks";
import { LineupField, StartFields } from "./GameFields";
import { FormatField, GameSettingsFields } from "./GameSettingsFields";

const DEFAULT_SCHEDULE_DAYS = 12 * 7;

type Values = GameValues & { isWeekly: boolean; until: string };

function createGameOrSchedule(
  { clubId, id }: { clubId: string; id: string },
  { isWeekly, until, ...values }: Values,
): Promise<Schemas["Game"] | Schemas["SavedSchedule"]> {
  const params = { clubId };
  if (!isWeekly) {
    return requestApi("post", "/clubs/{clubId}/games", {
      params,
      body: { ...toGameBody(values), id },
    });
  }
  const { localStartsAt, durationMin, courtId, levelMin, levelMax, format, feeAmount } = values;
  const settings = { id, durationMin, courtId, levelMin, levelMax, format, feeAmount };
  const recurrence = {
    weekday: parseWallClock(localStartsAt).getUTCDay(),
    time: formatTime(localStartsAt),
    startDate: getDatePart(localStartsAt),
    until,
  };
  return requestApi("post", "/clubs/{clubId}/schedules", {
    params,
    body: { ...settings, ...recurrence },
  });
}

export function OpenGameScreen(props: { date?: string; isWeekly: boolean }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { user } = useAccount();
  const { localNow, today, formatDate } = useDates();
  const showScheduleSavedToast = useScheduleSavedToast();
  const [id] = useState(randomUUID);
  const defaultStart = getDefaultStart(localNow, props.date);
  const apiForm = useApiForm({
    defaultValues: {
      ...createDefaultValues(club, user.level, defaultStart),
      isWeekly: props.isWeekly,
      until: addCalendarDays(defaultStart, DEFAULT_SCHEDULE_DAYS),
    },
    mutationFn: (values: Values) => createGameOrSchedule({ clubId: club.id, id }, values),
    invalidates: ["games", "schedules", "club"],
    onSuccess(result) {
      if ("skippedDates" in result) {
        showScheduleSavedToast(result);
        navigateBack();
      } else {
        showSuccessToast(t("games.toasts.opened"));
        router.replace(`/${club.id}/game/${result.id}`);
      }
    },
  });
  useDiscardConfirmation(apiForm);
  const { form, control } = apiForm;
  const [localStartsAt, isWeekly] = useWatch({ control, name: ["localStartsAt", "isWeekly"] });
  const weekday = formatDate(localStartsAt, { weekday: "long" });

  const footer = (
    <Button
      label={isWeekly ? t("games.form.createSchedule") : t("games.form.openGame")}
      requiresConnection
      isLoading={apiForm.isSubmitting}
      onPress={apiForm.submitForm}
    />
  );
  return (
    <Screen header={<Header title={t("games.openGame")} />} footer={footer}>
      <ScrollBody>
        <FormProvider {...form}>
          <StartFields minDate={today} />
          <FormValue control={control} name="isWeekly">
            {({ value, onChange }) => (
              <ListCard>
                <SwitchRow
                  icon="repeat"
                  title={t("games.form.repeatWeekly")}
                  subtitle={t("games.everyWeek", { weekday, time: formatTime(localStartsAt) })}
                  value={value}
                  onChange={onChange}
                />
              </ListCard>
            )}
          </FormValue>
          {isWeekly && (
            <FormValue control={control} name="until">
              {(field) => (
                <DateTimeField
                  {...field}
                  mode="date"
                  label={t("games.form.until")}
                  hint={t("games.form.untilHint")}
                  minDate={getDatePart(localStartsAt)}
                />
              )}
            </FormValue>
          )}
          <FormatField />
          <GameSettingsFields localStartsAt={localStartsAt} />
          {!isWeekly && <LineupField label={t("games.form.optionalLineup")} />}
        </FormProvider>
      </ScrollBody>
    </Screen>
  );
}
