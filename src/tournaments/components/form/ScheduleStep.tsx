import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Chip, ChipGroup, Field, FormValue, ListCard, Stepper, SwitchRow } from "@/components/ui";
import { useClub } from "@/session";
import { POINT_TOTALS, type TournamentValues } from "../../formValues";
import { isRotationType } from "../../types";
import { StartFields } from "../StartFields";

const DURATION_RANGE = { min: 10, max: 240, step: 5 };
const MAX_ROUND_COUNT = 32;

type CourtsProps = { value: string[]; error?: string; onChange(value: string[]): void };

/** Keeps the chosen courts in the club's order, which is the order that the schedule fills. */
function CourtsField({ value, error, onChange }: CourtsProps): ReactNode {
  const { t } = useTranslation();
  const { courts } = useClub();

  function toggleCourt(courtId: string): void {
    const courtIds = courts.map(({ id }) => id);
    onChange(courtIds.filter((id) => (id === courtId ? !value.includes(id) : value.includes(id))));
  }

  return (
    <Field label={t("tournaments.form.courts")} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {courts.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            icon={value.includes(id) ? "checkmark" : "add"}
            label={name}
            isSelected={value.includes(id)}
            onPress={() => toggleCourt(id)}
          />
        ))}
      </View>
    </Field>
  );
}

type Props = {
  control: Control<TournamentValues>;
  values: TournamentValues;
  preview: Schemas["TournamentPreview"] | undefined;
  /** The preview's errors, by field. */
  errors: Record<string, string>;
};

export function ScheduleStep({ control, values, preview, errors }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormValue control={control} name="localStartsAt">
        {(field) => <StartFields {...field} error={errors.localStartsAt} />}
      </FormValue>
      <FormValue control={control} name="courtIds">
        {(field) => (
          <CourtsField {...field} error={errors.courtIds && t("tournaments.form.courtsRequired")} />
        )}
      </FormValue>
      <FormValue control={control} name="matchDurationMinutes">
        {(field) => (
          <Stepper
            {...field}
            {...DURATION_RANGE}
            label={t("tournaments.form.duration")}
            formatValue={(minutes) => t("tournaments.minutes", { minutes })}
          />
        )}
      </FormValue>
      {values.type === "groups" && (
        <FormValue control={control} name="groupCount">
          {({ value, onChange }) => (
            <Stepper
              label={t("tournaments.tabs.groups")}
              hint={t("tournaments.types.groups.description")}
              value={value ?? preview?.groupCount ?? 1}
              min={1}
              max={Math.floor(values.entrants.length / 2)}
              error={errors.groupCount}
              onChange={onChange}
            />
          )}
        </FormValue>
      )}
      {isRotationType(values.type) && (
        <>
          <FormValue control={control} name="roundCount">
            {({ value, onChange }) => (
              <Stepper
                label={t("tournaments.tabs.rounds")}
                value={value ?? preview?.roundCount ?? 1}
                min={1}
                max={MAX_ROUND_COUNT}
                onChange={onChange}
              />
            )}
          </FormValue>
          <FormValue control={control} name="pointsPerMatch">
            {({ value, onChange }) => (
              <Field label={t("tournaments.columns.average.name")}>
                <ChipGroup
                  options={POINT_TOTALS.map((total) => ({ value: total, label: String(total) }))}
                  value={value}
                  onChange={onChange}
                />
              </Field>
            )}
          </FormValue>
        </>
      )}
      <FormValue control={control} name="isSeeded">
        {({ value, onChange }) => (
          <ListCard>
            <SwitchRow
              title={t("tournaments.drawKinds.seeded.name")}
              subtitle={t("tournaments.drawKinds.seeded.description")}
              value={value}
              onChange={onChange}
            />
          </ListCard>
        )}
      </FormValue>
    </>
  );
}
