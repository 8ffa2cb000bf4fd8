import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { RequestBody, Schemas } from "@/api/types";
import { Button, ListCard, ListRow, Sheet, Text } from "@/components/ui";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";

type ReportInput = RequestBody<"post", "/clubs/{clubId}/reports">;
export type ReportedContent = Omit<ReportInput, "reason">;

const REASONS: Schemas["ReportReason"][] = [
  "harassment",
  "inappropriate",
  "privacy",
  "spam",
  "other",
];

type Props = {
  /** The sheet is closed while this is null. */
  content: ReportedContent | null;
  onClose(): void;
};

function ReportForm({ content, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const [selectedReason, setSelectedReason] = useState<Schemas["ReportReason"]>();
  const report = useApiMutation({
    mutationFn: (body: ReportInput) =>
      requestApi("post", "/clubs/{clubId}/reports", { params: { clubId }, body }),
    onSuccess() {
      onClose();
      showSuccessToast(t("moderation.reportSent"));
    },
  });
  const input = content && selectedReason && { ...content, reason: selectedReason };
  return (
    <>
      <Text variant="small" color="muted">
        {t("moderation.reportExplanation")}
      </Text>
      <View role="radiogroup">
        <ListCard>
          {REASONS.map((reason) => (
            <ListRow
              key={reason}
              title={t(`moderation.reasons.${reason}`)}
              isSelected={reason === selectedReason}
              onPress={() => setSelectedReason(reason)}
            />
          ))}
        </ListCard>
      </View>
      <Button
        label={t("moderation.sendReport")}
        requiresConnection
        isDisabled={!input}
        isLoading={report.isPending}
        onPress={() => input && report.mutate(input)}
      />
    </>
  );
}

export function ReportSheet({ content, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={content !== null} onClose={onClose} title={t("moderation.reportTitle")}>
      <ReportForm content={content} onClose={onClose} />
    </Sheet>
  );
}
