import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Avatar,
  Button,
  DateTimeField,
  FormTextField,
  FormValue,
  Icon,
  SelectField,
  Stepper,
  useSheet,
} from "@/components/ui";
import { LANGUAGE_NAMES } from "@/i18n/language";
import { formatLevel } from "@/lib/text";
import { usePickPhoto } from "@/lib/usePickPhoto";
import type { ProfileValues } from "../useProfileForm";
import { LanguageSheet } from "./LanguageSheet";

const MIN_BIRTH_DATE = "1900-01-01";
const INITIAL_PICKER_DATE = "1990-01-01";

function getLevelBand(
  level: number,
): "beginner" | "improver" | "intermediate" | "advanced" | "elite" {
  if (level < 2.5) {
    return "beginner";
  }
  if (level < 3.5) {
    return "improver";
  }
  if (level < 4.5) {
    return "intermediate";
  }
  return level < 6 ? "advanced" : "elite";
}

type PhotoFieldProps = {
  name: string;
  value: ProfileValues["photo"];
  onChange(photo: ProfileValues["photo"]): void;
};

function PhotoField({ name, value, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto(({ id, url }) => onChange({ id, url }));
  return (
    <View className="flex-row items-center gap-4">
      {value || name.trim() ? (
        <Avatar player={{ name: name.trim(), photoUrl: value?.url ?? null }} size={80} />
      ) : (
        <View className="h-20 w-20 items-center justify-center rounded-full bg-tint">
          <Icon name="person" size={36} color="link" />
        </View>
      )}
      <View className="shrink items-start">
        <Button
          label={value ? t("profile.changePhoto") : t("profile.addPhoto")}
          icon="camera-outline"
          variant="secondary"
          size="small"
          requiresConnection
          isLoading={pickPhoto.isPending}
          onPress={pickPhoto.mutate}
        />
        {value && (
          <Button
            label={t("profile.removePhoto")}
            variant="ghost"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useTranslation();
  const name = useWatch({ control, name: "name" });
  const languageSheet = useSheet();
  return (
    <View className="gap-4">
      <FormValue control={control} name="photo">
        {(field) => <PhotoField {...field} name={name} />}
      </FormValue>
      <FormTextField
        control={control}
        name="name"
        label={t("profile.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormValue control={control} name="birthDate">
        {(field) => (
          <DateTimeField
            {...field}
            mode="date"
            label={t("profile.birthDate")}
            hint={t("profile.birthDateHint")}
            initialValue={INITIAL_PICKER_DATE}
            minDate={MIN_BIRTH_DATE}
            maxDate={lightFormat(new Date(), "yyyy-MM-dd")}
          />
        )}
      </FormValue>
      <FormValue control={control} name="level">
        {(field) => (
          <Stepper
            {...field}
            label={t("profile.level")}
            hint={t(`profile.levelBands.${getLevelBand(field.value)}`)}
            min={1}
            max={7}
            step={0.5}
            formatValue={formatLevel}
          />
        )}
      </FormValue>
      <FormValue control={control} name="language">
        {({ value, onChange }) => (
          <>
            <SelectField
              label={t("profile.language")}
              icon="globe-outline"
              text={LANGUAGE_NAMES[value]}
              onPress={languageSheet.open}
            />
            <LanguageSheet {...languageSheet.props} value={value} onChange={onChange} />
          </>
        )}
      </FormValue>
    </View>
  );
}
