import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Sheet, Text, Touchable } from "@/components/ui";
import { isolateLeftToRight } from "@/lib/text";
import { BrandPreview, type PreviewClub } from "./BrandPreview";
import { ColorPicker } from "./ColorPicker";

type Props = {
  club: PreviewClub;
  name: "primaryColor" | "accentColor";
  onChange(color: string): void;
};

/** The color is applied when the sheet closes, so a drag redraws only the sheet's preview. */
export function ColorField({ club, name, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [draftColor, setDraftColor] = useState<string | null>(null);
  const label = t(`clubs.color.${name}`);
  const color = draftColor ?? club[name];

  function closeSheet(): void {
    onChange(color);
    setDraftColor(null);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${club[name]}`}
        onPress={() => setDraftColor(club[name])}
        className="min-h-14 grow basis-36 flex-row items-center gap-2.5 rounded-button border border-border bg-card px-3 py-2"
      >
        <View
          className="h-8 w-8 rounded-full border border-border"
          style={{ backgroundColor: club[name] }}
        />
        <View className="flex-1">
          <Text variant="small" weight="medium">
            {label}
          </Text>
          <Text variant="caption" color="muted">
            {isolateLeftToRight(club[name])}
          </Text>
        </View>
      </Touchable>
      <Sheet isOpen={draftColor !== null} onClose={closeSheet} title={label}>
        <BrandPreview club={{ ...club, [name]: color }} isCompact />
        <ColorPicker initialColor={club[name]} onChange={setDraftColor} />
        <Button label={t("common.done")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
