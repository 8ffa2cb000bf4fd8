import clsx from "clsx";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { ApiError, createNetworkError, getErrorMessage } from "@/api/errors";
import { CourtIllustration } from "./Artwork";
import { Button } from "./Button";
import { Card, ListCard } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type EmptyStateProps = {
  title: string;
  /** Names the next action. */
  message: string;
  /** The default picture is a court in the club's colors. */
  icon?: IconName;
  action?: { label: string; icon?: IconName; onPress(): void };
};

export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 rounded-card border-[1.5px] border-dashed border-border bg-card px-6 py-7">
      {icon ? (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-tint">
          <Icon name={icon} size={30} color="link" />
        </View>
      ) : (
        <CourtIllustration />
      )}
      <Text variant="heading" align="center" className="mt-2">
        {title}
      </Text>
      <Text variant="small" color="muted" align="center">
        {message}
      </Text>
      {action && <Button {...action} size="small" className="mt-2" />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.status === 403) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t("common.loadFailed")}
        message={getErrorMessage(error)}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("common.loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

/** A grey shape inside a `Skeleton`. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx("rounded-full bg-border", className)} />;
}

/** Pulses its children, which have the shape of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label={t("common.loading")} style={pulseStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <SkeletonBlock className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-1/2" />
              <SkeletonBlock className="h-3 w-1/3" />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

export function CardsSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <SkeletonBlock className="h-4 w-2/5" />
          <SkeletonBlock className="h-3 w-3/5" />
          <View className="flex-row justify-around py-2">
            {[0, 1, 2, 3].map((slotIndex) => (
              <SkeletonBlock key={slotIndex} className="h-12 w-12" />
            ))}
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

type QueryContentProps<Data> = {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** Renders cached data if there is any; otherwise the error with Retry, or the skeleton. */
export function QueryContent<Data>({
  query: { data, error, isPaused, refetch },
  skeleton = <RowsSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (data !== undefined) {
    return children(data);
  }
  if (error || isPaused) {
    return <ErrorState error={error ?? createNetworkError("Offline")} onRetry={refetch} />;
  }
  return skeleton;
}
