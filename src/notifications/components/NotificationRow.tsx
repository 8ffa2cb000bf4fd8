import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextStyle } from "react-native";
import type { Schemas } from "@/api/types";
import { Icon, Text, Touchable } from "@/components/ui";
import { isolateName, joinWithDots } from "@/lib/text";
import { MILLISECONDS_PER_MINUTE, addWallClockMinutes } from "@/lib/wallClock";
import { hasRightToLeftLetter } from "@/lib/writingDirection";
import { useAccount, useClub, useDates } from "@/session";
import { KIND_ICONS } from "../kinds";

/** Converts `time`, which may have another club's offset, to the wall clock of `clubTime`. */
function convertToClubTime(time: string, clubTime: string): string {
  const minuteCount = (Date.parse(time) - Date.parse(clubTime)) / MILLISECONDS_PER_MINUTE;
  return addWallClockMinutes(clubTime, Math.ceil(minuteCount));
}

/** A notification keeps the language it was sent in. A Hebrew one may start with a Latin name. */
function getDirectionStyle(text: string): TextStyle | undefined {
  return hasRightToLeftLetter(text) ? undefined : { writingDirection: "ltr" };
}

type Props = { notification: Schemas["InboxNotification"]; onPress(): void };

export function NotificationRow({ notification, onPress }: Props): ReactNode {
  const { kind, title, body, isRead, clubId, clubName, createdAt } = notification;
  const { t } = useTranslation();
  const club = useClub();
  const { formatAge } = useDates();
  const isClubNameShown = useAccount().clubs.length > 1 || clubId !== club.id;
  return (
    <Touchable onPress={() => onPress()} className="flex-row gap-3 px-4 py-3.5">
      <View
        className={clsx(
          "h-10 w-10 items-center justify-center rounded-full",
          isRead ? "bg-tint" : "bg-primary",
        )}
      >
        <Icon name={KIND_ICONS[kind]} color={isRead ? "link" : "onPrimary"} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight={isRead ? "medium" : "semibold"} style={getDirectionStyle(title)}>
          {title}
        </Text>
        <Text
          variant="small"
          color={isRead ? "muted" : "foreground"}
          style={getDirectionStyle(body)}
        >
          {body}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinWithDots(
            formatAge(convertToClubTime(createdAt, club.clubTime)),
            isClubNameShown && isolateName(clubName),
          )}
        </Text>
      </View>
      {!isRead && (
        <View
          role="img"
          aria-label={t("notifications.unread")}
          className="mt-1.5 h-2.5 w-2.5 rounded-full bg-link"
        />
      )}
    </Touchable>
  );
}
