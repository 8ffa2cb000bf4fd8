import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { SearchableOptions } from "@/clubs";
import { Avatar, Card, ClubLogo, SelectField, Sheet, Text, useSheet } from "@/components/ui";
import { isolateName, formatLevel } from "@/lib/text";

type Props = {
  handover: Schemas["ClubHandover"];
  successorId: string | undefined;
  error?: string;
  onChange(successorId: string): void;
};

export function HandoverCard({ handover, successorId, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { club, candidates } = handover;
  const hasCandidates = candidates.length > 0;

  function selectSuccessor(userId: string): void {
    sheet.close();
    onChange(userId);
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ClubLogo club={club} />
        <View className="flex-1">
          <Text weight="semibold">{isolateName(club.name)}</Text>
          <Text variant="caption" color="muted">
            {hasCandidates ? t("accountDeletion.onlyManager") : t("members.leave.closesClub")}
          </Text>
        </View>
      </View>
      {hasCandidates && (
        <SelectField
          label={t("accountDeletion.successor")}
          icon="shield-checkmark-outline"
          text={candidates.find(({ userId }) => userId === successorId)?.name}
          error={error}
          onPress={sheet.open}
        />
      )}
      <Sheet {...sheet.props} title={t("accountDeletion.successor")} isTall>
        <SearchableOptions
          options={candidates.map((player) => ({
            value: player.userId,
            title: player.name,
            subtitle: t("common.level", { level: formatLevel(player.level) }),
            start: <Avatar player={player} />,
          }))}
          value={successorId}
          onChange={selectSuccessor}
        />
      </Sheet>
    </Card>
  );
}
