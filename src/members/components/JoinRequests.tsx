import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation, useApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Avatar, Button, Card, ErrorState, SectionLabel, Text } from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { playSuccessHaptic } from "@/lib/haptics";
import { formatLevel, joinWithDots } from "@/lib/text";
import { showSuccessToast, showToast } from "@/lib/toast";
import { useClub, useDates } from "@/session";
import { MEMBERSHIP_TOPICS } from "../hooks";

const COLLAPSED_COUNT = 3;
const EXPANSION_COUNT = 20;

type Status = "active" | "rejected";

/** Decides one request, or all of several after a confirmation. */
function DecisionButtons({ requests }: { requests: Schemas["JoinRequest"][] }): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const confirm = useConfirm();
  const count = requests.length;
  const name = requests[0]?.name;
  const decision = useApiMutation({
    mutationFn: (status: Status) =>
      requestApi("post", "/clubs/{clubId}/join-requests/decisions", {
        params: { clubId: club.id },
        body: { status, userIds: requests.map(({ userId }) => userId) },
      }),
    invalidates: MEMBERSHIP_TOPICS,
    onSuccess({ decidedCount }, status) {
      if (decidedCount === 0) {
        showToast("error", t("errors.request_not_pending"));
        return;
      }
      playSuccessHaptic();
      showSuccessToast(t(`members.requests.${status}.done`, { count: decidedCount }));
    },
  });

  async function decideRequests(status: Status): Promise<void> {
    const isSingleApproval = status === "active" && count === 1;
    const question = {
      title: t(`members.requests.${status}.question`, { count }),
      confirmLabel: t(`members.requests.${status}.single`),
      isDestructive: status === "rejected",
    };
    if (isSingleApproval || (await confirm(question))) {
      decision.mutate(status);
    }
  }

  return (
    <View className="flex-row gap-2">
      {(["rejected", "active"] as const).map((status) => (
        <Button
          key={status}
          label={t(`members.requests.${status}.${count === 1 ? "single" : "all"}`)}
          accessibilityLabel={
            count === 1 ? t(`members.requests.${status}.named`, { name }) : undefined
          }
          variant={status === "active" ? "primary" : "secondary"}
          size="small"
          className="flex-1"
          requiresConnection
          isDisabled={decision.isPending}
          isLoading={decision.isPending && decision.variables === status}
          onPress={() => decideRequests(status)}
        />
      ))}
    </View>
  );
}

function RequestCard({ request }: { request: Schemas["JoinRequest"] }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useDates();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar player={request} size={44} />
        <View className="flex-1">
          <Text weight="semibold">{request.name}</Text>
          <Text variant="caption" color="muted">
            {joinWithDots(
              t("common.level", { level: formatLevel(request.level) }),
              formatAge(request.requestedAt),
            )}
          </Text>
        </View>
      </View>
      <DecisionButtons requests={[request]} />
    </Card>
  );
}

export function JoinRequests(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const [shownCount, setShownCount] = useState(COLLAPSED_COUNT);
  const query = useApiQuery("members", "/clubs/{clubId}/join-requests", {
    params: { clubId: club.id },
  });
  const requests = query.data?.items ?? [];
  if (query.isLoadingError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (requests.length === 0) {
    return null;
  }
  return (
    <View className="gap-3 pb-2">
      <SectionLabel label={joinWithDots(t("members.requests.title"), String(requests.length))} />
      {requests.length > 1 && <DecisionButtons requests={requests} />}
      {requests.slice(0, shownCount).map((request) => (
        <RequestCard key={request.userId} request={request} />
      ))}
      {requests.length > shownCount && (
        <Button
          label={t("common.showMore")}
          variant="ghost"
          size="small"
          onPress={() => setShownCount(shownCount + EXPANSION_COUNT)}
        />
      )}
    </View>
  );
}
