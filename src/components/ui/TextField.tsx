import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import clsx from "clsx";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { useIsRightToLeft } from "@/i18n/language";
import type { ColorName } from "@/theme/createTheme";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type FieldProps = { label?: string; hint?: string; error?: string; children: ReactNode };

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      {!!label && (
        <Text variant="small" weight="medium" color="muted">
          {label}
        </Text>
      )}
      {children}
      {!!(error || hint) && (
        <Text role={error ? "alert" : undefined} variant="caption" color={error ? "loss" : "muted"}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

type InputProps = TextInputProps & {
  color?: ColorName;
  placeholderColor?: ColorName;
  ref?: Ref<TextInput>;
};

/** A text input in the app's font, without a frame. Inside a sheet, it moves the sheet up. */
export function Input({
  color = "foreground",
  placeholderColor = "muted",
  style,
  ...props
}: InputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const textAlign = useIsRightToLeft() ? "right" : "left";
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Component = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Component
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={1.5}
      placeholderTextColor={colors[placeholderColor]}
      style={[
        { flex: 1, minWidth: 0, paddingVertical: 12, fontFamily: "Rubik_400Regular", fontSize: 16 },
        { color: colors[color], textAlign },
        style,
      ]}
      {...props}
    />
  );
}

export function getFieldFrameClasses(error?: string, isFocused?: boolean): string {
  const idleBorderClass = isFocused ? "border-link" : "border-border";
  return clsx(
    "min-h-14 flex-row items-center gap-2.5 rounded-button border bg-card px-4",
    error ? "border-loss" : idleBorderClass,
  );
}

export type TextFieldProps = InputProps &
  Omit<FieldProps, "children"> & {
    label: string;
    isLabelHidden?: boolean;
    icon?: IconName;
    end?: ReactNode;
  };

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, hint, error, icon, end, onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View className={getFieldFrameClasses(error, isFocused)}>
        {icon && <Icon name={icon} color="muted" />}
        <Input
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {end}
      </View>
    </Field>
  );
}

type SearchFieldProps = {
  label: string;
  value: string;
  onChange(value: string): void;
  surface?: "body" | "header";
  autoFocus?: boolean;
};

export function SearchField(props: SearchFieldProps): ReactNode {
  const { label, value, onChange, surface = "body", autoFocus } = props;
  const { t } = useTranslation();
  const isOnHeader = surface === "header";
  const mutedColor = isOnHeader ? "onHeader" : "muted";
  return (
    <View
      className={clsx(
        "min-h-11 flex-row items-center gap-2 rounded-button ps-3.5",
        isOnHeader ? "bg-headerOverlay" : "border border-border bg-card",
      )}
    >
      <Icon name="search-outline" size={18} color={mutedColor} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={60}
        returnKeyType="search"
        color={isOnHeader ? "onHeader" : "foreground"}
        placeholderColor={mutedColor}
      />
      {value !== "" && (
        <Touchable
          aria-label={t("common.clear")}
          onPress={() => onChange("")}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="close-circle" size={18} color={mutedColor} />
        </Touchable>
      )}
    </View>
  );
}
