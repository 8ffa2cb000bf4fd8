import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import { MemberPickerSheet } from "@/components/MemberPickerSheet";
import { Button, SelectField, useSheet } from "@/components/ui";
import { joinWithDots } from "@/lib/text";
import { useClub } from "@/session";

const MAX_LISTED_NAME_COUNT = 2;

export type ChosenMember = { userId: string; name: string };

async function fetchAllMembers(clubId: string, cursor?: string): Promise<ChosenMember[]> {
  const { items, nextCursor } = await requestApi("get", "/clubs/{clubId}/members", {
    params: { clubId },
    query: { cursor },
  });
  return nextCursor ? [...items, ...(await fetchAllMembers(clubId, nextCursor))] : items;
}

type Props = { value: ChosenMember[]; onChange(value: ChosenMember[]): void; error?: string };

export function MembersField({ value: members, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const sheet = useSheet();
  const selectAll = useApiMutation({
    mutationFn: () => fetchAllMembers(club.id),
    onSuccess: (allMembers) => onChange(allMembers),
  });
  const text =
    members.length > MAX_LISTED_NAME_COUNT
      ? t("ledger.form.memberCount", { count: members.length })
      : joinWithDots(...members.map(({ name }) => name));

  function toggleMember(member: ChosenMember): void {
    const otherMembers = members.filter(({ userId }) => userId !== member.userId);
    onChange(otherMembers.length < members.length ? otherMembers : [...members, member]);
  }

  return (
    <View className="gap-2">
      <SelectField
        label={t("ledger.form.members")}
        icon="people-outline"
        text={text}
        placeholder={t("ledger.form.chooseMembers")}
        error={error}
        onPress={sheet.open}
      />
      {members.length === 0 && (
        <Button
          label={t("ledger.form.everyone")}
          variant="secondary"
          size="small"
          className="self-start"
          isLoading={selectAll.isPending}
          onPress={selectAll.mutate}
        />
      )}
      {members.length > MAX_LISTED_NAME_COUNT && (
        <Button
          label={t("common.clear")}
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() => onChange([])}
        />
      )}
      <MemberPickerSheet
        {...sheet.props}
        title={t("ledger.form.chooseMembers")}
        selectedIds={members.map(({ userId }) => userId)}
        onSelect={toggleMember}
      />
    </View>
  );
}
