import { Redirect, router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestApi } from "@/api/client";
import { isRetryableError } from "@/api/errors";
import { useApiMutation, useApiQuery, type ApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { EntryScreen } from "@/components/EntryScreen";
import {
  Badge,
  Button,
  CardsSkeleton,
  ClubLogo,
  EmptyState,
  IconButton,
  QueryContent,
  Text,
} from "@/components/ui";
import { isolateName } from "@/lib/text";
import { useAccount } from "@/session";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { forgetLink, rememberLink } from "../pendingLink";

const STATUS_ICONS = {
  invited: "people-outline",
  pending: "hourglass-outline",
  rejected: "close-circle-outline",
} as const;

function leaveJoinScreen(): void {
  forgetLink();
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/start");
  }
}

function JoinHero({ club }: { club?: Schemas["ClubPreview"] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="chevron-back" label={t("common.back")} onPress={leaveJoinScreen} />
      {club && (
        <View className="items-center gap-3">
          <ClubLogo club={club} size={96} />
          <Text role="heading" variant="hero" color="onHeader" align="center">
            {isolateName(club.name)}
          </Text>
          <Badge label={t(`common.sports.${club.sport}`)} tone="header" icon="tennisball" />
        </View>
      )}
    </>
  );
}

function JoinClub({ club }: { club: Schemas["ClubPreview"] }): ReactNode {
  const { t } = useTranslation();
  const pathname = usePathname();
  const request = useAccount().joinRequests.find((request) => request.club.id === club.id);
  const status = request?.status ?? "invited";
  const params = { clubId: club.id };
  const join = useApiMutation({
    mutationFn: () => requestApi("post", "/clubs/{clubId}/join-requests", { params }),
    invalidates: ["account"],
    onSuccess: () => rememberLink(pathname),
  });
  const cancel = useApiMutation({
    mutationFn: () => requestApi("delete", "/clubs/{clubId}/join-requests/me", { params }),
    invalidates: ["account"],
    onSuccess: forgetLink,
  });
  const action = status === "pending" ? cancel : join;
  return (
    <EntryScreen
      hero={<JoinHero club={club} />}
      footer={
        <Button
          label={t(`join.${status}.action`)}
          variant={status === "pending" ? "secondary" : "primary"}
          requiresConnection
          isLoading={join.isPending || cancel.isPending}
          onPress={action.mutate}
        />
      }
    >
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t(`join.${status}.title`)}
        message={t(`join.${status}.message`)}
      />
    </EntryScreen>
  );
}

function JoinScreen({ query }: { query: ApiQuery<"/invites/{inviteCode}"> }): ReactNode {
  const { t } = useTranslation();
  const isLinkInvalid = query.error && !isRetryableError(query.error);
  if (query.data && !isLinkInvalid) {
    return (
      <ThemeProvider brand={query.data}>
        <JoinClub club={query.data} />
      </ThemeProvider>
    );
  }
  return (
    <EntryScreen hero={<JoinHero />}>
      {isLinkInvalid ? (
        <EmptyState
          icon="unlink-outline"
          title={t("join.invalid.title")}
          message={t("join.invalid.message")}
          action={{ label: t("join.invalid.action"), onPress: leaveJoinScreen }}
        />
      ) : (
        <QueryContent query={query} skeleton={<CardsSkeleton cardCount={1} />}>
          {() => null}
        </QueryContent>
      )}
    </EntryScreen>
  );
}

/** What a non-member sees at any link of a club. Approval replaces it with the linked screen. */
export function ClubLinkScreen({ clubId }: { clubId: string }): ReactNode {
  const query = useApiQuery("club", "/clubs/{clubId}/preview", { params: { clubId } });
  return <JoinScreen query={query} />;
}

export function InviteScreen({ inviteCode }: { inviteCode: string }): ReactNode {
  const query = useApiQuery("club", "/invites/{inviteCode}", { params: { inviteCode } });
  const joinedClub = useAccount().clubs.find(({ id }) => id === query.data?.id);
  return joinedClub ? <Redirect href={`/${joinedClub.id}`} /> : <JoinScreen query={query} />;
}
