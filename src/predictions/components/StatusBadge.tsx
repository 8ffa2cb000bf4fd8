import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui";

type Status = Exclude<Schemas["Prediction"]["status"], "returned">;

const BADGE_STYLES: Record<Status, Pick<ComponentProps<typeof Badge>, "tone" | "icon">> = {
  open: { tone: "tint", icon: "hourglass-outline" },
  won: { tone: "accent", icon: "checkmark" },
  lost: { tone: "danger", icon: "close" },
  refunded: { tone: "neutral", icon: "arrow-undo" },
};

export function StatusBadge({ prediction }: { prediction: Schemas["Prediction"] }): ReactNode {
  const { t } = useTranslation();
  const status = prediction.status === "returned" ? "refunded" : prediction.status;
  return <Badge label={t(`predictions.statuses.${status}`)} {...BADGE_STYLES[status]} />;
}
