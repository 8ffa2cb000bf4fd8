import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLocale } from "@/i18n/language";
import { formatWallClock } from "@/lib/wallClock";
import { useServices } from "@/services/context";
import type { DateTimeInputProps } from "@/services/types";
import { IconButton } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Field, getFieldFrameClasses } from "./TextField";
import { Touchable } from "./Touchable";

const DATE_FORMAT = { weekday: "short", day: "numeric", month: "short", year: "numeric" } as const;

type ValueProps = { icon?: IconName; text?: string; placeholder?: string; error?: string };

function PickerValue({ icon, text, placeholder, error }: ValueProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={getFieldFrameClasses(error)}>
      {icon && <Icon name={icon} color="muted" />}
      <Text color={text ? "foreground" : "muted"} numberOfLines={1} className="flex-1">
        {text || placeholder || t("common.choose")}
      </Text>
      <Icon name="chevron-down" size={16} color="muted" />
    </View>
  );
}

type SelectFieldProps = ValueProps & { label: string; hint?: string; onPress(): void };

/** A field that shows its value and opens a sheet. */
export function SelectField({ label, hint, onPress, ...value }: SelectFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={value.error}>
      <Touchable
        aria-label={value.text ? `${label}: ${value.text}` : label}
        onPress={() => onPress()}
      >
        <PickerValue {...value} />
      </Touchable>
    </Field>
  );
}

type DateTimeFieldProps = Omit<DateTimeInputProps, "children"> & { hint?: string; error?: string };

/** Opens the platform's picker. On iOS it expands below the field, so give it the full width. */
export function DateTimeField({ hint, error, ...input }: DateTimeFieldProps): ReactNode {
  const { DateTimeInput } = useServices();
  const locale = useLocale();
  const { mode, value, label } = input;
  const isDate = mode === "date";
  const text = isDate && value ? formatWallClock(value, locale, DATE_FORMAT) : value;
  return (
    <Field label={label} hint={hint} error={error}>
      <DateTimeInput {...input}>
        <PickerValue
          icon={isDate ? "calendar-outline" : "time-outline"}
          text={text}
          error={error}
        />
      </DateTimeInput>
    </Field>
  );
}

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
  hint?: string;
  error?: string;
};

export function Stepper(props: StepperProps): ReactNode {
  const { label, value, min, max, step = 1, formatValue = String, onChange, hint, error } = props;
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="min-h-14 flex-row items-center rounded-button border border-border bg-card px-1.5">
        <IconButton
          icon="remove"
          label={t("common.decrease", { label })}
          variant="secondary"
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="heading" align="center" isNumeric aria-live="polite" className="flex-1">
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          label={t("common.increase", { label })}
          variant="secondary"
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}
