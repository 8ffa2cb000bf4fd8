import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPageItems, useApiPages } from "@/api/hooks";
import { invalidateTopics } from "@/api/queryClient";
import type { Schemas } from "@/api/types";
import { Avatar, Badge, EmptyState, Icon, ListRow, PagedList, useSheet } from "@/components/ui";
import { formatLevel, joinWithDots } from "@/lib/text";
import { useAccount, useClub } from "@/session";
import { MemberActionSheet } from "./MemberActionSheet";

type Member = Schemas["ClubMember"];

function MemberRow({ member, onPress }: { member: Member; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const isViewer = useAccount().user.id === member.userId;
  const hasMenu = useClub().role === "manager";
  return (
    <ListRow
      title={member.name}
      subtitle={joinWithDots(
        t("common.level", { level: formatLevel(member.level) }),
        isViewer && t("common.you"),
      )}
      start={<Avatar player={member} />}
      end={
        <View className="flex-row items-center gap-2">
          {member.role === "manager" && <Badge label={t("common.manager")} />}
          <Icon
            name={hasMenu ? "ellipsis-horizontal" : "chevron-forward"}
            size={18}
            color="muted"
          />
        </View>
      }
      onPress={onPress}
    />
  );
}

type Props = { header: ReactNode; footer?: ReactNode; search: string; role?: Schemas["Role"] };

export function MemberList({ header, footer, search, role }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const actionSheet = useSheet();
  const [selectedMember, setSelectedMember] = useState<Member>();
  const query = useApiPages(
    "members",
    "/clubs/{clubId}/members",
    { params: { clubId: club.id }, query: { search, role } },
    { shouldKeepPreviousData: true },
  );

  function openMember(member: Member): void {
    if (club.role === "manager") {
      setSelectedMember(member);
      actionSheet.open();
    } else {
      router.push(`/${club.id}/player/${member.userId}`);
    }
  }

  // The header shows the join requests, so a pull refreshes them too.
  function refetchMembers(): ReturnType<typeof query.refetch> {
    void invalidateTopics(["members"]);
    return query.refetch({ cancelRefetch: false });
  }

  return (
    <>
      <PagedList
        query={{ ...query, refetch: refetchMembers }}
        items={getPageItems(query.data)}
        getKey={({ userId }) => userId}
        renderItem={(member) => <MemberRow member={member} onPress={() => openMember(member)} />}
        header={header}
        footer={footer}
        empty={
          <EmptyState
            icon="search-outline"
            title={t("common.noMembersTitle")}
            message={t("common.noMembersMessage")}
          />
        }
      />
      {selectedMember && <MemberActionSheet {...actionSheet.props} member={selectedMember} />}
    </>
  );
}
