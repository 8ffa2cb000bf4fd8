import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import {
  Avatar,
  Card,
  Icon,
  IconButton,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from "@/components/ui";
import { formatScore } from "@/lib/score";
import { joinWithDots } from "@/lib/text";
import { getWritingDirection } from "@/lib/writingDirection";
import { MediaThumbnail } from "@/media";
import { useClub, useDates } from "@/session";
import { useGameTitle } from "../hooks";

function GameLink({ game }: { game: Schemas["LinkedGame"] }): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const { formatDayAndTime } = useDates();
  const getGameTitle = useGameTitle();
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/${clubId}/game/${game.id}`)}
      className="min-h-11 flex-row items-center gap-2.5 rounded-button bg-tint px-3 py-2"
    >
      <Icon name="tennisball-outline" color="link" />
      <View className="flex-1">
        <Text variant="small" weight="semibold" numberOfLines={2}>
          {getGameTitle(game)}
        </Text>
        <Text variant="caption" color="link" isNumeric>
          {joinWithDots(
            game.result && formatScore(t, game.result),
            formatDayAndTime(game.startsAt),
          )}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="link" />
    </Touchable>
  );
}

type Props = { moment: Schemas["Moment"]; onOpenMedia(): void; onOpenMenu(): void };

export function MomentCard({ moment, onOpenMedia, onOpenMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const { formatAge } = useDates();
  const { uploader, media, caption, game } = moment;
  const { name } = uploader;
  return (
    <Card className="gap-3">
      <View className="-me-2 -mt-1 flex-row items-center gap-2">
        <Touchable
          role="link"
          onPress={() => router.push(`/${clubId}/player/${uploader.userId}`)}
          className="min-h-11 flex-1 flex-row items-center gap-3"
        >
          <Avatar player={uploader} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {formatAge(moment.createdAt)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={t("common.more")}
          variant="ghost"
          onPress={onOpenMenu}
        />
      </View>
      <Touchable
        aria-label={
          media.type === "video" ? t("feed.videoBy", { name }) : t("feed.photoBy", { name })
        }
        onPress={() => onOpenMedia()}
      >
        <MediaThumbnail media={media} />
      </Touchable>
      {!!caption && (
        <Text variant="small" style={{ writingDirection: getWritingDirection(caption) }}>
          {caption}
        </Text>
      )}
      {game && <GameLink game={game} />}
    </Card>
  );
}

export function MomentsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-1/2" />
              <SkeletonBlock className="h-3 w-1/4" />
            </View>
          </View>
          <View className="h-56 rounded-button bg-border" />
        </Card>
      ))}
    </Skeleton>
  );
}
