import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/ui";
import { playSelectionHaptic } from "@/lib/haptics";
import type { Brand } from "@/theme/createTheme";
import { PALETTES, type PaletteName } from "@/theme/paletteColors";

type Props = { value: Brand; onChange(brand: Brand): void };

export function PalettePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="-m-1 flex-row flex-wrap">
      {(Object.keys(PALETTES) as PaletteName[]).map((name) => {
        const { primaryColor, accentColor } = PALETTES[name];
        const isSelected = primaryColor === value.primaryColor && accentColor === value.accentColor;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`clubs.palettes.${name}`)}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(PALETTES[name]);
            }}
            className={clsx(
              "w-1/5 rounded-[18px] border-2 p-0.5",
              isSelected ? "border-foreground" : "border-transparent",
            )}
          >
            <View
              className="h-11 items-end justify-end rounded-button border border-border p-1.5"
              style={{ backgroundColor: primaryColor }}
            >
              <View className="h-4 w-4 rounded-full" style={{ backgroundColor: accentColor }} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
