import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Text } from "./ui";

type Outcome = Schemas["FormEntry"];

export function OutcomeMark({
  outcome,
  isLarge,
}: {
  outcome: Outcome;
  isLarge?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible={isLarge}
      role="img"
      aria-label={t(`players.outcomes.${outcome}`)}
      className={clsx(
        "items-center justify-center",
        isLarge ? "h-8 w-8 rounded-chip" : "h-4 w-4 rounded-[5px]",
        outcome === "win" ? "bg-winFill" : "bg-lossFill",
      )}
    >
      <Text
        variant={isLarge ? "small" : "tiny"}
        weight="bold"
        color="onInverse"
        allowFontScaling={false}
      >
        {t(`players.outcomeLetters.${outcome}`)}
      </Text>
    </View>
  );
}

/** The last five results, oldest first. */
export function FormStrip({ form }: { form: Outcome[] }): ReactNode {
  const { t } = useTranslation();
  if (form.length === 0) {
    return null;
  }
  const outcomes = form.map((outcome) => t(`players.outcomes.${outcome}`)).join(", ");
  return (
    <View accessible role="img" aria-label={t("players.form", { outcomes })}>
      <View aria-hidden className="flex-row gap-0.5">
        {form.map((outcome, index) => (
          <OutcomeMark key={index} outcome={outcome} />
        ))}
      </View>
    </View>
  );
}
