import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import type { RequestBody, Schemas } from "@/api/types";
import { Avatar, Badge, Button, Card, Text, Touchable } from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { joinWithDots } from "@/lib/text";
import { showSuccessToast } from "@/lib/toast";
import { getWritingDirection } from "@/lib/writingDirection";
import { formatDuration, MediaThumbnail } from "@/media";
import { useDates } from "@/session";

const THUMBNAIL_WIDTH = 180;

type Decision = RequestBody<"put", "/reports/{reportId}/decision">["decision"];
type Props = { report: Schemas["Report"]; onOpenMedia(): void };

function MediaPreview({ media, onPress }: { media: Schemas["Media"]; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  if (media.type === "voice") {
    const duration = formatDuration(media.durationSec ?? 0);
    return (
      <Button
        label={t("moderation.playVoice", { duration })}
        icon="play"
        variant="secondary"
        size="small"
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable
      aria-label={t(`media.${media.type}`)}
      onPress={() => onPress()}
      className="self-start"
    >
      <MediaThumbnail media={media} width={THUMBNAIL_WIDTH} />
    </Touchable>
  );
}

function DecisionButtons({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const decide = useApiMutation({
    mutationFn: (decision: Decision) =>
      requestApi("put", "/reports/{reportId}/decision", {
        params: { reportId },
        body: { decision },
      }),
    invalidates: ["reports", "feed", "club"],
    onSuccess: (_, decision) => showSuccessToast(t(`moderation.decisions.${decision}`)),
  });
  const pendingDecision = decide.isPending ? decide.variables : undefined;

  async function removeContent(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("moderation.removeTitle"),
      message: t("moderation.removeMessage"),
      confirmLabel: t("moderation.remove"),
      isDestructive: true,
    });
    if (isConfirmed) {
      decide.mutate("removed");
    }
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t("moderation.keep")}
        variant="secondary"
        size="small"
        className="flex-1"
        requiresConnection
        isDisabled={decide.isPending}
        isLoading={pendingDecision === "dismissed"}
        onPress={() => decide.mutate("dismissed")}
      />
      <Button
        label={t("moderation.remove")}
        variant="danger"
        size="small"
        className="flex-1"
        requiresConnection
        isDisabled={decide.isPending}
        isLoading={pendingDecision === "removed"}
        onPress={removeContent}
      />
    </View>
  );
}

export function ReportCard({ report, onOpenMedia }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useDates();
  const { author, reporter, media, text } = report;
  return (
    <Card className="gap-3">
      <View className="items-start gap-1.5">
        <Badge label={t(`moderation.reasons.${report.reason}`)} tone="danger" icon="flag" />
        <Text variant="caption" color="muted">
          {joinWithDots(
            reporter && t("moderation.reportedBy", { name: reporter.name }),
            formatAge(report.createdAt),
          )}
        </Text>
      </View>
      <View className="gap-2.5 rounded-button bg-background p-3">
        <View className="flex-row items-center gap-2.5">
          <Avatar player={author} size={36} />
          <View className="flex-1">
            <Text variant="small" weight="semibold" numberOfLines={1}>
              {author.name}
            </Text>
            <Text variant="caption" color="muted">
              {t(`moderation.contentKinds.${report.contentKind}`)}
            </Text>
          </View>
        </View>
        {media && <MediaPreview media={media} onPress={onOpenMedia} />}
        {!!text && (
          <Text variant="small" style={{ writingDirection: getWritingDirection(text) }}>
            {text}
          </Text>
        )}
      </View>
      <DecisionButtons key={report.id} reportId={report.id} />
    </Card>
  );
}
