import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipGroup, Field, FormTextField, FormValue } from "@/components/ui";
import type { ClubValues } from "../clubValues";
import { CourtsField } from "./CourtsField";
import { LocationField } from "./LocationField";
import { CurrencyField, TimeZoneField } from "./RegionFields";

const SPORTS = ["tennis", "padel", "pickleball"] as const;

type Props = { control: Control<ClubValues>; isCurrencyFixed: boolean };

export function DetailFields({ control, isCurrencyFixed }: Props): ReactNode {
  const { t } = useTranslation();
  const sportOptions = SPORTS.map((value) => ({ value, label: t(`common.sports.${value}`) }));
  return (
    <View className="gap-4">
      <FormValue control={control} name="sport">
        {({ value, onChange }) => (
          <Field label={t("clubs.form.sport")}>
            <ChipGroup options={sportOptions} value={value} onChange={onChange} />
          </Field>
        )}
      </FormValue>
      <FormValue control={control} name="courts">
        {(field) => <CourtsField {...field} />}
      </FormValue>
      <FormTextField
        control={control}
        name="paymentLink"
        label={t("clubs.form.paymentLink")}
        hint={t("clubs.form.paymentLinkHint")}
        placeholder="https://"
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormValue control={control} name="currency">
        {(field) => <CurrencyField {...field} isFixed={isCurrencyFixed} />}
      </FormValue>
      <FormValue control={control} name="timeZone">
        {(field) => <TimeZoneField {...field} />}
      </FormValue>
      <FormValue control={control} name="location">
        {(field) => <LocationField {...field} />}
      </FormValue>
    </View>
  );
}
