import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";
import { AWARD_ICONS, type AwardCategory } from "../categories";

type Props = {
  category: AwardCategory;
  /** Replaces the category's name. */
  label?: string;
  tone?: "warning" | "header";
};

export function AwardBadge({ category, label, tone = "warning" }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={label ?? t(`awards.categories.${category}`)}
      icon={AWARD_ICONS[category]}
      tone={tone}
    />
  );
}
