import clsx from "clsx";
import { useEffect, type ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Field, Text, Touchable } from "@/components/ui";
import { formatTimeRange } from "@/lib/wallClock";
import { useClub } from "@/session";
import type { GameSettingsValues } from "../formValues";

type TileProps = {
  name: string;
  availability: Schemas["CourtAvailability"] | undefined;
  isSelected: boolean;
  onPress(): void;
};

function CourtTile({ name, availability, isSelected, onPress }: TileProps): ReactNode {
  const { t } = useTranslation();
  const conflict = availability?.conflict;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        "min-h-14 grow basis-[45%] justify-center rounded-button border-[1.5px] px-3 py-2",
        isSelected ? "border-link bg-tint" : "border-border bg-card",
      )}
    >
      <Text weight="semibold" color={isSelected ? "link" : "foreground"} numberOfLines={1}>
        {name}
      </Text>
      {availability && (
        <Text variant="caption" color={conflict ? "warning" : "muted"}>
          {conflict
            ? t("games.form.courtBooked", {
                time: formatTimeRange(conflict.startsAt, conflict.endsAt),
              })
            : t("games.form.courtFree")}
        </Text>
      )}
    </Touchable>
  );
}

export type CourtBooking = {
  /** The start at which each court is marked as free or booked. */
  localStartsAt?: string;
  /** The game being edited. Without it, the selection follows the free courts until the user chooses. */
  gameId?: string;
};

export function CourtField({ localStartsAt = "", gameId }: CourtBooking): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { control, resetField } = useFormContext<GameSettingsValues>();
  const { field, fieldState } = useController({ control, name: "courtId" });
  const durationMin = useWatch({ control, name: "durationMin" });
  const { data } = useApiQuery(
    "games",
    "/clubs/{clubId}/court-availability",
    { params: { clubId: club.id }, query: { localStartsAt, durationMin, gameId } },
    { enabled: localStartsAt !== "", shouldKeepPreviousData: true },
  );
  const courts = data?.items ?? [];
  const isBooked = courts.some((court) => court.id === field.value && court.conflict);
  const freeCourtId = courts.find((court) => !court.conflict)?.id;
  const shouldSelectFreeCourt = isBooked && !gameId && !fieldState.isTouched;

  useEffect(() => {
    if (shouldSelectFreeCourt && freeCourtId) {
      resetField("courtId", { defaultValue: freeCourtId });
    }
  }, [shouldSelectFreeCourt, freeCourtId, resetField]);

  function selectCourt(courtId: string): void {
    field.onChange(courtId);
    field.onBlur();
  }

  return (
    <Field label={t("games.form.court")} error={fieldState.error?.message}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {club.courts.map(({ id, name }) => (
          <CourtTile
            key={id}
            name={name}
            availability={courts.find((court) => court.id === id)}
            isSelected={id === field.value}
            onPress={() => selectCourt(id)}
          />
        ))}
      </View>
    </Field>
  );
}
