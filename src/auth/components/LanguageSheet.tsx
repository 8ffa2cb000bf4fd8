import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, type SheetProps } from "@/components/ui";
import { LANGUAGE_NAMES, type Language } from "@/i18n/language";

type Props = SheetProps & { value: Language; onChange(language: Language): void };

export function LanguageSheet({ value, onChange, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const actions = (Object.keys(LANGUAGE_NAMES) as Language[]).map((language) => ({
    label: LANGUAGE_NAMES[language],
    isSelected: language === value,
    onPress: () => onChange(language),
  }));
  return <ActionSheet {...sheet} title={t("profile.language")} actions={actions} />;
}
