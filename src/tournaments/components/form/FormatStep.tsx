import clsx from "clsx";
import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Field,
  FormTextField,
  Icon,
  SegmentedControl,
  Text,
  Touchable,
  type IconName,
} from "@/components/ui";
import { groupPlayers } from "../../entrants";
import { getDefaultDuration, getEntrantSize, type TournamentValues } from "../../formValues";
import { isRotationType, type TournamentType } from "../../types";

const MAX_NAME_LENGTH = 60;
const TYPES: { type: TournamentType; icon: IconName }[] = [
  { type: "knockout", icon: "trophy-outline" },
  { type: "groups", icon: "grid-outline" },
  { type: "americano", icon: "sync-outline" },
  { type: "mexicano", icon: "podium-outline" },
];

type OptionProps = { type: TournamentType; icon: IconName; isSelected: boolean; onPress(): void };

function TypeOption({ type, icon, isSelected, onPress }: OptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        "flex-row items-center gap-3 rounded-card border-2 bg-card p-3",
        isSelected ? "border-link" : "border-border",
      )}
    >
      <View
        className={clsx(
          "h-11 w-11 items-center justify-center rounded-button",
          isSelected ? "bg-primary" : "bg-tint",
        )}
      >
        <Icon name={icon} size={22} color={isSelected ? "onPrimary" : "link"} />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{t(`tournaments.types.${type}.name`)}</Text>
        <Text variant="caption" color="muted">
          {t(`tournaments.types.${type}.description`)}
        </Text>
      </View>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "link" : "muted"}
      />
    </Touchable>
  );
}

type Props = { form: UseFormReturn<TournamentValues>; values: TournamentValues };

export function FormatStep({ form, values }: Props): ReactNode {
  const { t } = useTranslation();

  /** Keeps the chosen players, regrouped if singles become pairs or the reverse. */
  function changeStructure({
    type = values.type,
    format = values.format,
  }: Partial<TournamentValues>): void {
    const entrantSize = getEntrantSize({ type, format });
    if (entrantSize !== getEntrantSize(values)) {
      form.setValue("entrants", groupPlayers(values.entrants.flat(), entrantSize));
    }
    if (isRotationType(type) !== isRotationType(values.type)) {
      form.setValue("matchDurationMinutes", getDefaultDuration(type));
    }
    form.setValue("type", type, { shouldDirty: true });
    form.setValue("format", format, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t("tournaments.form.name")}
        placeholder={t("tournaments.form.namePlaceholder")}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <Field label={t("tournaments.form.type")}>
        <View role="radiogroup" className="gap-2">
          {TYPES.map(({ type, icon }) => (
            <TypeOption
              key={type}
              type={type}
              icon={icon}
              isSelected={type === values.type}
              onPress={() => changeStructure({ type })}
            />
          ))}
        </View>
      </Field>
      {!isRotationType(values.type) && (
        <SegmentedControl<TournamentValues["format"]>
          options={[
            { value: "singles", label: t("common.formats.singles") },
            { value: "doubles", label: t("common.formats.doubles") },
          ]}
          value={values.format}
          onChange={(format) => changeStructure({ format })}
        />
      )}
    </>
  );
}
