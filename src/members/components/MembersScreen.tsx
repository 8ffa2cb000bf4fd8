import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { InviteSheet } from "@/clubs";
import {
  ChipGroup,
  EmptyState,
  Header,
  IconButton,
  Screen,
  SearchField,
  useSheet,
  type Option,
} from "@/components/ui";
import { DebtorList } from "@/ledger";
import { joinWithDots } from "@/lib/text";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import { useClub } from "@/session";
import { useOverviewQuery } from "../hooks";
import { JoinRequests } from "./JoinRequests";
import { MemberList } from "./MemberList";

type Filter = "all" | "debtors" | "managers";

function useFilterOptions(): Option<Filter>[] {
  const { t } = useTranslation();
  const isManager = useClub().role === "manager";
  const debtorCount = useOverviewQuery().data?.debtorCount;
  const debtorOption: Option<Filter> = {
    value: "debtors",
    label: joinWithDots(t("members.filters.debtors"), !!debtorCount && String(debtorCount)),
  };
  return [
    { value: "all", label: t("common.all") },
    ...(isManager ? [debtorOption] : []),
    { value: "managers", label: t("members.filters.managers") },
  ];
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const inviteSheet = useSheet();
  const filterOptions = useFilterOptions();
  const [filter, setFilter] = useState<Filter>("all");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());

  const listHeader = (
    <>
      {club.role === "manager" && search === "" && <JoinRequests />}
      <ChipGroup options={filterOptions} value={filter} onChange={setFilter} />
    </>
  );
  const invitePrompt = club.memberCount === 1 && search === "" && (
    <EmptyState
      title={t("members.emptyTitle")}
      message={t("members.emptyMessage")}
      action={{ label: t("members.shareInvite"), icon: "share-outline", onPress: inviteSheet.open }}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t("members.title")}
          actions={
            <IconButton
              icon="person-add-outline"
              label={t("clubs.invite.title")}
              onPress={inviteSheet.open}
            />
          }
        >
          <SearchField
            surface="header"
            label={t("members.search", { count: club.memberCount })}
            value={searchText}
            onChange={setSearchText}
          />
        </Header>
      }
    >
      {filter === "debtors" ? (
        <DebtorList header={listHeader} search={search} />
      ) : (
        <MemberList
          header={listHeader}
          footer={invitePrompt}
          search={search}
          role={filter === "managers" ? "manager" : undefined}
        />
      )}
      <InviteSheet {...inviteSheet.props} />
    </Screen>
  );
}
