import type { ReactNode } from "react";
import { Text } from "@/components/ui";
import { formatSignedNumber } from "@/lib/text";

type Props = { value: number; size?: "caption" | "heading" };

export function RatingDelta({ value, size = "caption" }: Props): ReactNode {
  return (
    <Text
      variant={size}
      weight={size === "caption" ? "medium" : "bold"}
      color={value < 0 ? "loss" : "win"}
      align="end"
      isNumeric
    >
      {formatSignedNumber(value)}
    </Text>
  );
}
