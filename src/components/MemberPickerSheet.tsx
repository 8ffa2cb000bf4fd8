import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPageItems, useApiPages } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { formatLevel } from "@/lib/text";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import { useClub } from "@/session";
import {
  Avatar,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryContent,
  SearchField,
  Sheet,
  type SheetProps,
} from "./ui";

type PickerProps = {
  excludedIds?: string[];
  /** Makes the rows checkboxes. `onSelect` then reports each toggle, and the sheet stays open. */
  selectedIds?: string[];
  onSelect(member: Schemas["ClubMember"]): void;
};

/** A searchable list of the club's members, for a screen body or a sheet. */
export function MemberPicker({ excludedIds = [], selectedIds, onSelect }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const [search, setSearch] = useState("");
  const query = useApiPages(
    "members",
    "/clubs/{clubId}/members",
    { params: { clubId: club.id }, query: { search: useDebouncedValue(search) } },
    { shouldKeepPreviousData: true },
  );
  const members = getPageItems(query.data).filter(({ userId }) => !excludedIds.includes(userId));
  return (
    <>
      <SearchField label={t("common.searchMembers")} value={search} onChange={setSearch} />
      <QueryContent query={query}>
        {() =>
          members.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title={t("common.noMembersTitle")}
              message={t("common.noMembersMessage")}
            />
          ) : (
            <ListCard>
              {members.map((member) => (
                <ListRow
                  key={member.userId}
                  title={member.name}
                  subtitle={t("common.level", { level: formatLevel(member.level) })}
                  start={<Avatar player={member} />}
                  isSelected={selectedIds?.includes(member.userId)}
                  isMultiple
                  onPress={() => onSelect(member)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label={t("common.showMore")}
          variant="secondary"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

type Props = SheetProps & PickerProps & { title: string };

export function MemberPickerSheet({ isOpen, onClose, title, ...picker }: Props): ReactNode {
  const { t } = useTranslation();

  function selectMember(member: Schemas["ClubMember"]): void {
    if (!picker.selectedIds) {
      onClose();
    }
    picker.onSelect(member);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall>
      {picker.selectedIds && (
        <Button
          label={t("common.doneWithCount", { total: picker.selectedIds.length })}
          size="small"
          onPress={onClose}
        />
      )}
      <MemberPicker {...picker} onSelect={selectMember} />
    </Sheet>
  );
}
