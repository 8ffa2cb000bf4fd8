import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Field, Text } from "@/components/ui";
import { useIsRightToLeft } from "@/i18n/language";
import { normalizeDigits } from "@/lib/text";

export const CODE_LENGTH = 6;

/** iOS sends no touches to a fully transparent view, and the paste menu needs them. */
const HIDDEN_INPUT_OPACITY = 0.02;

type Props = { value: string; onChange(code: string): void; error?: string };

/** Six boxes over one input, which accepts Arabic-Indic digits and a pasted "123 456". */
export function CodeField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const isRightToLeft = useIsRightToLeft();

  function getBorderClass(digitIndex: number): string {
    if (error) {
      return "border-loss";
    }
    return digitIndex === value.length ? "border-link" : "border-border";
  }

  return (
    <Field error={error}>
      <View>
        <View
          aria-hidden
          className={clsx("gap-2", isRightToLeft ? "flex-row-reverse" : "flex-row")}
        >
          {Array.from({ length: CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              className={clsx(
                "h-16 flex-1 items-center justify-center rounded-button border-[1.5px] bg-card",
                getBorderClass(digitIndex),
              )}
            >
              <Text variant="title">{value[digitIndex]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t("auth.codeLabel")}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          keyboardType="number-pad"
          value={value}
          onChangeText={(text) =>
            onChange(normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH))
          }
          style={[StyleSheet.absoluteFill, { opacity: HIDDEN_INPUT_OPACITY, color: "transparent" }]}
        />
      </View>
    </Field>
  );
}
