import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/createTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: "button" | "radio" | "checkbox";
  onPress(): void;
};

export function Chip(props: ChipProps): ReactNode {
  const { label, icon, isSelected = false, isDisabled, role = "button", onPress } = props;
  const color = isSelected ? "onPrimary" : "link";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-chip border px-3.5",
        isSelected ? "border-primaryBorder bg-primary" : "border-tint bg-tint",
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export type Option<Value> = { value: Value; label: string; icon?: IconName; isDisabled?: boolean };

type SelectionProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** Wrapping chips, of which one is selected. */
export function ChipGroup<Value>({ options, value, onChange }: SelectionProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={String(optionValue)}
          {...option}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}

type SegmentStyle = { track: string; thumb: string; color: ColorName; selectedColor: ColorName };

const SEGMENT_STYLES: Record<"body" | "header", SegmentStyle> = {
  body: { track: "bg-tint", thumb: "bg-primary", color: "foreground", selectedColor: "onPrimary" },
  header: {
    track: "bg-headerOverlay",
    thumb: "bg-card",
    color: "onHeader",
    selectedColor: "foreground",
  },
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  surface = "body",
}: SelectionProps<Value> & { surface?: "body" | "header" }): ReactNode {
  const style = SEGMENT_STYLES[surface];
  return (
    <View role="tablist" className={clsx("flex-row rounded-button p-[3px]", style.track)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={option.isDisabled}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            className={clsx(
              "min-h-10 shrink grow items-center justify-center rounded-[11px] px-2",
              options.length === 2 && "basis-0",
              isSelected && style.thumb,
            )}
          >
            <Text
              variant="small"
              weight="semibold"
              align="center"
              color={isSelected ? style.selectedColor : style.color}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
