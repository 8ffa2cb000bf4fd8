import { colord, type HsvColor } from "colord";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField } from "@/components/ui";
import { parseHexColor } from "../colorInput";
import { ColorSlider } from "./ColorSlider";

const MAX_HUE = 359;
const MAX_PERCENT = 100;

function toHex(color: HsvColor): string {
  return colord(color).toHex().toUpperCase();
}

type Props = { initialColor: string; onChange(color: string): void };

export function ColorPicker({ initialColor, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  // Kept as HSV, because black and gray have no hue to read back from a color code.
  const [color, setColor] = useState<HsvColor>(() => colord(initialColor).toHsv());
  const [code, setCode] = useState(initialColor);

  function changeChannel(change: Partial<HsvColor>): void {
    const newColor = { ...color, ...change };
    setColor(newColor);
    setCode(toHex(newColor));
    onChange(toHex(newColor));
  }

  function changeCode(text: string): void {
    setCode(text);
    const typedColor = parseHexColor(text);
    if (typedColor) {
      setColor(colord(typedColor).toHsv());
      onChange(typedColor);
    }
  }

  return (
    <View className="gap-1">
      <ColorSlider
        label={t("clubs.color.hue")}
        value={color.h}
        max={MAX_HUE}
        getColor={(h) => toHex({ h, s: MAX_PERCENT, v: MAX_PERCENT })}
        onChange={(h) => changeChannel({ h })}
      />
      <ColorSlider
        label={t("clubs.color.saturation")}
        value={color.s}
        max={MAX_PERCENT}
        getColor={(s) => toHex({ ...color, s })}
        onChange={(s) => changeChannel({ s })}
      />
      <ColorSlider
        label={t("clubs.color.brightness")}
        value={color.v}
        max={MAX_PERCENT}
        getColor={(v) => toHex({ ...color, v })}
        onChange={(v) => changeChannel({ v })}
      />
      <TextField
        label={t("clubs.color.code")}
        value={code}
        onChangeText={changeCode}
        error={parseHexColor(code) ? undefined : t("clubs.color.codeInvalid")}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
    </View>
  );
}
