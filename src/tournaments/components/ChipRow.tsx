import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Chip, type Option } from "@/components/ui";
import { SCREEN_PADDING } from "@/theme/constants";

type Props<Value> = { options: Option<Value>[]; value: Value; onChange(value: Value): void };

/** A single choice among chips in one row, which scrolls to the screen's edges. */
export function ChipRow<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -SCREEN_PADDING }}
    >
      <View role="radiogroup" className="flex-row gap-2 px-5">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
