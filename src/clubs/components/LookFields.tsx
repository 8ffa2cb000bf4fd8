import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormTextField, SectionLabel, SegmentedControl } from "@/components/ui";
import type { ColorScheme } from "@/theme/createTheme";
import { useTheme } from "@/theme/ThemeProvider";
import type { ClubValues } from "../clubValues";
import { BrandPreview } from "./BrandPreview";
import { ColorField } from "./ColorField";
import { LogoField } from "./LogoField";
import { PalettePicker } from "./PalettePicker";

const AS_USER_EDIT = { shouldDirty: true };

export function LookFields({ form }: { form: UseFormReturn<ClubValues> }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [previewScheme, setPreviewScheme] = useState(useTheme().colorScheme);
  const [name, logo, primaryColor, accentColor] = useWatch({
    control,
    name: ["name", "logo", "primaryColor", "accentColor"],
  });
  const club = { name, logoUrl: logo?.url ?? null, primaryColor, accentColor };
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("clubs.form.name")}
        placeholder={t("clubs.form.namePlaceholder")}
        autoCapitalize="words"
      />
      <LogoField club={club} onChange={(newLogo) => setValue("logo", newLogo, AS_USER_EDIT)} />
      <SectionLabel label={t("clubs.form.colors")} className="pt-2" />
      <PalettePicker
        value={club}
        onChange={(brand) => {
          setValue("primaryColor", brand.primaryColor, AS_USER_EDIT);
          setValue("accentColor", brand.accentColor, AS_USER_EDIT);
        }}
      />
      <View className="flex-row flex-wrap gap-2">
        {(["primaryColor", "accentColor"] as const).map((colorName) => (
          <ColorField
            key={colorName}
            club={club}
            name={colorName}
            onChange={(color) => setValue(colorName, color, AS_USER_EDIT)}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-3 pt-1">
        <SectionLabel label={t("clubs.preview.title")} className="flex-1" />
        <View className="w-44">
          <SegmentedControl<ColorScheme>
            options={[
              { value: "light", label: t("account.appearances.light") },
              { value: "dark", label: t("account.appearances.dark") },
            ]}
            value={previewScheme}
            onChange={setPreviewScheme}
          />
        </View>
      </View>
      <BrandPreview club={club} colorScheme={previewScheme} />
    </>
  );
}
