import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useState, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { useApiMutation } from "@/api/hooks";
import { Button, IconButton } from "@/components/ui";
import { useTheme } from "@/theme/ThemeProvider";
import { fetchOlderPage } from "../room/roomCache";
import type { TimelineRow } from "../room/timeline";
import { MessageRow } from "./MessageRow";

const SCROLL_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

type Props = {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  conversationId: string;
  rows: TimelineRow[];
  olderCursor: string | null;
};

export function MessageList({ listRef, conversationId, rows, olderCursor }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const olderPage = useApiMutation({
    mutationFn: (cursor: string) => fetchOlderPage(conversationId, cursor),
    onError: null,
  });

  function loadOlderPage(): void {
    if (olderCursor && !olderPage.isPending) {
      olderPage.mutate(olderCursor);
    }
  }

  function trackScrollPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledBack(distanceToEnd > layoutMeasurement.height / 2);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.type}
        renderItem={({ item }) => <MessageRow row={item} />}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        contentContainerStyle={{ paddingHorizontal: 14, paddingBottom: 12 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={trackScrollPosition}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
      />
      <View className="absolute top-2 self-center">
        {olderPage.isPending && (
          <View className="rounded-full border border-border bg-card p-2">
            <ActivityIndicator accessibilityLabel={t("common.loading")} color={colors.link} />
          </View>
        )}
        {olderPage.isError && isScrolledBack && (
          <Button
            label={t("chat.loadEarlier")}
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={loadOlderPage}
          />
        )}
      </View>
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t("chat.scrollToNewest")}
          variant="secondary"
          className="absolute bottom-3 end-3.5 border border-border"
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </>
  );
}
