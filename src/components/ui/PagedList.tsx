import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { ActivityIndicator, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getPageItems, type Page, type PagedQuery } from "@/api/hooks";
import { useTheme } from "@/theme/ThemeProvider";
import { CardRow } from "./Card";
import { useRefreshControl } from "./Screen";
import { QueryContent } from "./States";

type Props<Item> = {
  query: PagedQuery<Page<unknown>>;
  /** The rows: `getPageItems(query.data)`, filtered or with section rows added as needed. */
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** "rows" joins the items into one card, and "cards" puts 12 points between them. */
  layout?: "rows" | "cards";
  getItemType?(item: Item): string;
  numColumns?: number;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
};

/** A virtualized list with pull to refresh, paging, and its loading, empty and error states. */
export function PagedList<Item>({ ref, ...props }: Props<Item>): ReactNode {
  const { query, items, layout = "rows", renderItem } = props;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    if (layout === "cards") {
      return <View className="pb-3">{renderItem(item, index)}</View>;
    }
    return (
      <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </CardRow>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && getPageItems(query.data).length > 0) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={props.getKey}
      getItemType={props.getItemType}
      numColumns={props.numColumns}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 16, paddingBottom: bottom + 24 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={loadNextPage}
      ListHeaderComponent={props.header ? <View className="gap-3 pb-3">{props.header}</View> : null}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={props.skeleton}>
          {() => props.empty}
        </QueryContent>
      }
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {query.isFetchingNextPage && <ActivityIndicator aria-hidden color={colors.link} />}
          {props.footer}
        </View>
      }
    />
  );
}
