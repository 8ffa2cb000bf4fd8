import { useEffect, useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { useApiForm, useDiscardConfirmation } from "@/api/useApiForm";
import {
  Button,
  ChipGroup,
  DateTimeField,
  Field,
  FormValue,
  Header,
  QueryContent,
  Screen,
  ScrollBody,
  Text,
} from "@/components/ui";
import {
  FormatField,
  GameSettingsFields,
  getSettingsValues,
  useScheduleSavedToast,
  type GameSettingsValues,
} from "@/games";
import { navigateBack } from "@/lib/navigation";
import { useDates } from "@/session";
import { getWeekdayDate, WEEKDAYS } from "../weekdays";
import { EndScheduleButton } from "./EndScheduleButton";

type Values = GameSettingsValues & Pick<Schemas["Schedule"], "weekday" | "time" | "until">;

function EditScheduleForm({ schedule }: { schedule: Schemas["Schedule"] }): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useDates();
  const showScheduleSavedToast = useScheduleSavedToast();
  const [isEnded, setIsEnded] = useState(false);
  const { id: scheduleId, weekday, time, until } = schedule;
  const apiForm = useApiForm({
    defaultValues: { ...getSettingsValues(schedule), weekday, time, until },
    mutationFn: (body: Values) =>
      requestApi("put", "/schedules/{scheduleId}", { params: { scheduleId }, body }),
    invalidates: ["schedules", "games"],
    onSuccess(savedSchedule) {
      showScheduleSavedToast(savedSchedule);
      navigateBack();
    },
  });
  useDiscardConfirmation({ ...apiForm, getIsSaved: () => isEnded || apiForm.getIsSaved() });
  useEffect(() => {
    if (isEnded) {
      navigateBack();
    }
  }, [isEnded]);
  const { form, control } = apiForm;
  const weekdayOptions = WEEKDAYS.map((value) => ({
    value,
    label: formatDate(getWeekdayDate(value), { weekday: "short" }),
  }));

  const footer = (
    <Button
      label={t("games.form.saveChanges")}
      requiresConnection
      isLoading={apiForm.isSubmitting}
      onPress={apiForm.submitForm}
    />
  );
  return (
    <Screen header={<Header title={t("schedules.editTitle")} />} footer={footer}>
      <ScrollBody>
        <Text variant="small" color="muted">
          {t("schedules.editNotice")}
        </Text>
        <FormValue control={control} name="weekday">
          {({ value, onChange }) => (
            <Field
              label={t("schedules.weekday")}
              hint={value === weekday ? undefined : t("schedules.weekdayHint")}
            >
              <ChipGroup options={weekdayOptions} value={value} onChange={onChange} />
            </Field>
          )}
        </FormValue>
        <FormValue control={control} name="time">
          {(field) => <DateTimeField {...field} mode="time" label={t("games.form.startTime")} />}
        </FormValue>
        <FormValue control={control} name="until">
          {(field) => (
            <DateTimeField {...field} mode="date" label={t("games.form.until")} minDate={today} />
          )}
        </FormValue>
        <FormProvider {...form}>
          <FormatField />
          <GameSettingsFields />
        </FormProvider>
        <EndScheduleButton scheduleId={scheduleId} onEnded={() => setIsEnded(true)} />
      </ScrollBody>
    </Screen>
  );
}

export function EditScheduleScreen({ scheduleId }: { scheduleId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("schedules", "/schedules/{scheduleId}", { params: { scheduleId } });
  if (query.data) {
    return <EditScheduleForm schedule={query.data} />;
  }
  return (
    <Screen header={<Header title={t("schedules.editTitle")} />}>
      <ScrollBody>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}
