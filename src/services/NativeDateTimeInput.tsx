import DateTimePicker, { type DateTimePickerEvent } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, View } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/i18n/language";
import { useTheme } from "@/theme/ThemeProvider";
import type { DateTimeInputProps } from "./types";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Android opens a dialog. iOS shows its wheels under the field until the field is tapped again. */
export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, initialValue, minDate, maxDate, onChange, children } = props;
  const locale = useLocale();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = value || initialValue || lightFormat(new Date(), VALUE_FORMATS[mode]);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
    // The wheels report only a change, so the date that they open on would not count as chosen.
    if (Platform.OS === "ios" && !value) {
      onChange(pickerValue);
    }
  }

  function handleChange(event: DateTimePickerEvent, date?: Date): void {
    setIsOpen(Platform.OS === "ios");
    if (event.type === "set" && date) {
      onChange(lightFormat(date, VALUE_FORMATS[mode]));
    }
  }

  return (
    <View>
      <Touchable aria-label={label} aria-valuetext={value} onPress={togglePicker}>
        {children}
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === "ios" ? "spinner" : "default"}
          value={parseISO(mode === "date" ? `${pickerValue}T12:00` : `2000-01-01T${pickerValue}`)}
          minimumDate={minDate ? parseISO(minDate) : undefined}
          maximumDate={maxDate ? parseISO(`${maxDate}T23:59`) : undefined}
          startOnYearSelection={mode === "date" && !value}
          minuteInterval={5}
          locale={locale}
          themeVariant={colorScheme}
          is24Hour
          onChange={handleChange}
        />
      )}
    </View>
  );
}
