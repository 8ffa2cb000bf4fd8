import { useState, type ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Lineup } from "@/components/Lineup";
import { MemberPickerSheet } from "@/components/MemberPickerSheet";
import { Card, DateTimeField, Field, useSheet } from "@/components/ui";
import { formatTime, getDatePart } from "@/lib/wallClock";
import { fitLineupToFormat, type GameValues } from "../formValues";

// These fields read `GameValues` from a `FormProvider`.

export function StartFields(limits: { minDate?: string; maxDate?: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<GameValues>();
  const { field, fieldState } = useController({ control, name: "localStartsAt" });
  const date = getDatePart(field.value);
  const time = formatTime(field.value);
  return (
    <>
      <DateTimeField
        {...limits}
        mode="date"
        label={t("games.form.date")}
        value={date}
        onChange={(newDate) => field.onChange(`${newDate || date}T${time}`)}
      />
      <DateTimeField
        mode="time"
        label={t("games.form.startTime")}
        value={time}
        onChange={(newTime) => field.onChange(`${date}T${newTime || time}`)}
        error={fieldState.error?.message}
      />
    </>
  );
}

type Slot = Pick<Schemas["Signup"], "side" | "slotIndex">;

export function LineupField({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<GameValues>();
  const { field, fieldState } = useController({ control, name: "signups" });
  const format = useWatch({ control, name: "format" });
  const [slot, setSlot] = useState<Slot>({ side: "A", slotIndex: 0 });
  const pickerSheet = useSheet();
  const signups = fitLineupToFormat(field.value, format);

  function openPicker(side: Slot["side"], slotIndex: number): void {
    setSlot({ side, slotIndex });
    pickerSheet.open();
  }

  function removePlayer({ userId }: { userId: string }): void {
    field.onChange(signups.filter((signup) => signup.userId !== userId));
  }

  return (
    <Field label={label} hint={t("games.form.lineupHint")} error={fieldState.error?.message}>
      <Card>
        <Lineup
          format={format}
          signups={signups}
          openSlotText={t("games.form.addPlayer")}
          onPressOpenSlot={openPicker}
          onPressPlayer={removePlayer}
        />
      </Card>
      <MemberPickerSheet
        {...pickerSheet.props}
        title={t("games.form.pickPlayer", { side: slot.side })}
        excludedIds={signups.map(({ userId }) => userId)}
        onSelect={(member) => field.onChange([...signups, { ...member, ...slot }])}
      />
    </Field>
  );
}
