import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  ClubLogo,
  Icon,
  ListCard,
  ListRow,
  Sheet,
  Text,
  Touchable,
  useSheet,
  type SheetProps,
} from "@/components/ui";
import { isolateName, joinWithDots } from "@/lib/text";
import { useAccount, useClub } from "@/session";
import { formatClubSize } from "../formatClubSize";

function ClubListSheet(sheet: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { clubs, joinRequests } = useAccount();
  const currentClub = useClub();

  function switchClub(clubId: string): void {
    sheet.onClose();
    if (clubId !== currentClub.id) {
      router.replace(`/${clubId}`);
    }
  }

  function openScreen(path: Href): void {
    sheet.onClose();
    router.push(path);
  }

  return (
    <Sheet {...sheet} title={t("clubs.switcher.title")}>
      <ListCard>
        {clubs.map((club) => (
          <ListRow
            key={club.id}
            title={isolateName(club.name)}
            subtitle={joinWithDots(
              t(`common.sports.${club.sport}`),
              t("clubs.memberCount", { count: club.memberCount }),
              club.role === "manager" && t("common.manager"),
            )}
            start={<ClubLogo club={club} />}
            isSelected={club.id === currentClub.id}
            onPress={() => switchClub(club.id)}
          />
        ))}
        {joinRequests.map(({ club, status }) => (
          <ListRow
            key={club.id}
            title={isolateName(club.name)}
            subtitle={t(`join.${status}.title`)}
            start={<ClubLogo club={club} />}
            onPress={() => openScreen(`/${club.id}`)}
          />
        ))}
      </ListCard>
      <Button
        label={t("clubs.switcher.add")}
        icon="add"
        variant="secondary"
        onPress={() => openScreen("/start")}
      />
    </Sheet>
  );
}

/** The current club's logo, name and size in a header. It opens the list of the user's clubs. */
export function ClubSwitcher(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const sheet = useSheet();
  return (
    <>
      <Touchable
        aria-label={t("clubs.switcher.label", { clubName: club.name })}
        onPress={sheet.open}
        className="flex-row items-center gap-3"
      >
        <ClubLogo club={club} />
        <View className="shrink">
          <View className="flex-row items-center gap-1.5">
            <Text
              variant="heading"
              weight="bold"
              color="onHeader"
              numberOfLines={1}
              className="shrink"
            >
              {isolateName(club.name)}
            </Text>
            <Icon name="chevron-down" size={16} color="onHeader" />
          </View>
          <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
            {formatClubSize(t, club)}
          </Text>
        </View>
      </Touchable>
      <ClubListSheet {...sheet.props} />
    </>
  );
}
