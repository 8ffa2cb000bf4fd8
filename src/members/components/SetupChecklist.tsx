import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { InviteSheet } from "@/clubs";
import { Button, Icon, ListCard, ListRow, SectionLabel, useSheet } from "@/components/ui";
import { useClub, userStorage } from "@/session";
import { useOverviewQuery } from "../hooks";

/** Stays hidden until the stored choice is read, so that a dismissed checklist never flashes. */
function useDismissal(clubId: string): { isHidden: boolean; dismissChecklist(): void } {
  const storageKey = `setupDismissed:${clubId}`;
  const [isHidden, setIsHidden] = useState(true);
  useEffect(() => {
    void userStorage.getItem(storageKey).then((value) => setIsHidden(value !== null));
  }, [storageKey]);

  function dismissChecklist(): void {
    setIsHidden(true);
    void userStorage.setItem(storageKey, "true");
  }

  return { isHidden, dismissChecklist };
}

/** Shown to a manager until every step is done or they hide it. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const overview = useOverviewQuery().data;
  const inviteSheet = useSheet();
  const { isHidden, dismissChecklist } = useDismissal(club.id);
  const steps = [
    {
      title: t("members.setup.branding"),
      // Create club includes this step.
      isDone: true,
      onPress: () => router.push(`/${club.id}/settings`),
    },
    {
      title: t("members.setup.invite"),
      isDone: club.memberCount > 1,
      onPress: inviteSheet.open,
    },
    {
      title: t("members.setup.schedule"),
      isDone: overview?.hasSchedule,
      onPress: () => router.push(`/${club.id}/open-game?repeat=weekly`),
    },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (club.role !== "manager" || !overview || isHidden || doneCount === steps.length) {
    return null;
  }
  return (
    <View>
      <View className="flex-row items-center">
        <SectionLabel
          label={t("members.setup.title", { done: doneCount, total: steps.length })}
          className="flex-1"
        />
        <Button
          label={t("members.setup.hide")}
          variant="ghost"
          size="small"
          className="-me-3"
          onPress={dismissChecklist}
        />
      </View>
      <ListCard>
        {steps.map(({ title, isDone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            value={isDone ? t("members.setup.completed") : undefined}
            start={
              <Icon name={isDone ? "checkmark-circle" : "ellipse-outline"} size={24} color="link" />
            }
            onPress={onPress}
          />
        ))}
      </ListCard>
      <InviteSheet {...inviteSheet.props} />
    </View>
  );
}
