import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "@/components/ui";
import { formatTime, getDatePart } from "@/lib/wallClock";
import { useDates } from "@/session";

type Props = { value: string; error?: string; onChange(value: string): void };

/** Edits a `localStartsAt` as a date and a time. */
export function StartFields({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { today } = useDates();
  const date = getDatePart(value);
  const time = formatTime(value);
  return (
    <>
      <DateTimeField
        mode="date"
        label={t("tournaments.form.date")}
        value={date}
        minDate={today}
        onChange={(newDate) => onChange(`${newDate}T${time}`)}
      />
      <DateTimeField
        mode="time"
        label={t("tournaments.form.time")}
        value={time}
        error={error}
        onChange={(newTime) => onChange(`${date}T${newTime}`)}
      />
    </>
  );
}
