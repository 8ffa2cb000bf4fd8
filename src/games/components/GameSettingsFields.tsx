import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field, FormValue, SegmentedControl, Stepper } from "@/components/ui";
import { AmountField } from "@/ledger";
import { FORMATS } from "@/lib/score";
import { formatLevel } from "@/lib/text";
import { MAX_LEVEL, MIN_LEVEL, type GameSettingsValues } from "../formValues";
import { CourtField, type CourtBooking } from "./CourtField";

// These fields read `GameSettingsValues` from a `FormProvider`.

const DURATION_RANGE = { min: 15, max: 360, step: 15 };
const LEVEL_RANGE = { min: MIN_LEVEL, max: MAX_LEVEL, step: 0.5, formatValue: formatLevel };

/** Moving one end past the other takes the other along. */
function LevelFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<GameSettingsValues>();
  const { field: levelMin } = useController({ control, name: "levelMin" });
  const { field: levelMax } = useController({ control, name: "levelMax" });

  function setRange(min: number, max: number): void {
    levelMin.onChange(Number(formatLevel(min)));
    levelMax.onChange(Number(formatLevel(max)));
  }

  return (
    <View className="flex-row flex-wrap items-end gap-x-2 gap-y-3">
      <View className="grow basis-[150px]">
        <Stepper
          {...LEVEL_RANGE}
          label={t("games.form.levelMin")}
          value={levelMin.value}
          onChange={(level) => setRange(level, Math.max(level, levelMax.value))}
        />
      </View>
      <View className="grow basis-[150px]">
        <Stepper
          {...LEVEL_RANGE}
          label={t("games.form.levelMax")}
          value={levelMax.value}
          onChange={(level) => setRange(Math.min(level, levelMin.value), level)}
        />
      </View>
    </View>
  );
}

export function FormatField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<GameSettingsValues>();
  return (
    <FormValue control={control} name="format">
      {({ value, onChange }) => (
        <Field label={t("games.form.format")}>
          <SegmentedControl
            options={FORMATS.map((format) => ({
              value: format,
              label: t(`common.formats.${format}`),
            }))}
            value={value}
            onChange={onChange}
          />
        </Field>
      )}
    </FormValue>
  );
}

/** Duration, court, levels and fee. `FormatField` is apart, so that it can sit beside a lineup. */
export function GameSettingsFields(booking: CourtBooking): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<GameSettingsValues>();
  return (
    <>
      <FormValue control={control} name="durationMin">
        {(field) => (
          <Stepper
            {...field}
            {...DURATION_RANGE}
            label={t("games.form.duration")}
            formatValue={(minutes) => t("games.form.minutes", { minutes })}
          />
        )}
      </FormValue>
      <CourtField {...booking} />
      <LevelFields />
      <FormValue control={control} name="feeAmount">
        {(field) => (
          <AmountField {...field} label={t("games.form.fee")} hint={t("games.form.feeHint")} />
        )}
      </FormValue>
    </>
  );
}
