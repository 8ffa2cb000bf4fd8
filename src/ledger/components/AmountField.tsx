import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, TextField } from "@/components/ui";
import { formatAmountText, formatMoney, useMoneyFormat } from "../money";
import { parseAmount, type AmountNotation } from "../parseAmount";

const MAX_TEXT_LENGTH = 16;
const EXAMPLE_MAJOR_UNITS = 25;

type Props = {
  label: string;
  /** In minor units; null while the field is empty. */
  value: number | null;
  /** Text that is not an amount reports 0, so the server refuses it instead of storing no amount. */
  onChange(value: number | null): void;
  hint?: string;
  error?: string;
};

function parseFieldValue(text: string, notation: AmountNotation): number | null {
  if (text.trim() === "") {
    return null;
  }
  const parsed = parseAmount(text, notation);
  return "amount" in parsed ? parsed.amount : 0;
}

/** Shows the typed amount formatted beside it, so that a misread `1,250` is seen before saving. */
export function AmountField({ label, value, onChange, hint, error }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useMoneyFormat();
  const [typedText, setTypedText] = useState("");
  const [isTyping, setIsTyping] = useState(false);
  const formattedText = value ? formatAmountText(value, format) : "";
  const text = parseFieldValue(typedText, format) === value ? typedText : formattedText;

  function changeText(newText: string): void {
    setTypedText(newText);
    setIsTyping(true);
    onChange(parseFieldValue(newText, format));
  }

  function getShownError(): string | undefined {
    const parsed = parseAmount(text, format);
    // "0" may be the start of "0.50", so a parse error waits for blur or submit.
    if (value !== 0 || "amount" in parsed || (isTyping && !error)) {
      return error;
    }
    const example = formatAmountText(EXAMPLE_MAJOR_UNITS * 10 ** format.decimals, format);
    return t(`ledger.amount.${parsed.error}`, { example });
  }

  return (
    <TextField
      label={label}
      hint={hint}
      error={getShownError()}
      value={text}
      onChangeText={changeText}
      onBlur={() => setIsTyping(false)}
      placeholder={formatAmountText(0, format)}
      inputMode={format.decimals > 0 ? "decimal" : "numeric"}
      maxLength={MAX_TEXT_LENGTH}
      end={
        <Text
          weight="semibold"
          color={value ? "link" : "muted"}
          isNumeric
          numberOfLines={1}
          className="max-w-[55%]"
        >
          {value ? formatMoney(value, format) : format.currency}
        </Text>
      }
    />
  );
}
