import * as Linking from "expo-linking";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { Schemas } from "@/api/types";
import { Icon, Stripes, Text, Touchable } from "@/components/ui";
import { showErrorToast } from "@/lib/toast";
import { getWritingDirection } from "@/lib/writingDirection";
import { useDates } from "@/session";
import { useTheme } from "@/theme/ThemeProvider";

const CARD_WIDTH = 256;

function ArticleCard({ article }: { article: Schemas["Article"] }): ReactNode {
  const { colors } = useTheme();
  const { formatAge } = useDates();
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(article.url).catch(showErrorToast)}
      className="gap-1.5 overflow-hidden rounded-card border border-border p-4"
      style={{ width: CARD_WIDTH, backgroundColor: colors.tabBar }}
    >
      <Stripes color={colors.tabActive} opacity={0.07} />
      <Text variant="caption" weight="semibold" color="tabActive" numberOfLines={1}>
        {article.source}
      </Text>
      <Text
        weight="semibold"
        color="onInverse"
        numberOfLines={3}
        className="grow"
        style={{ writingDirection: getWritingDirection(article.title) }}
      >
        {article.title}
      </Text>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" color="tabInactive" className="shrink">
          {formatAge(article.publishedAt)}
        </Text>
        <Icon name="open-outline" size={16} color="tabInactive" />
      </View>
    </Touchable>
  );
}

export function NewsCarousel({ articles }: { articles: Schemas["Article"][] }): ReactNode {
  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-3 px-5">
          {articles.map((article) => (
            <ArticleCard key={article.url} article={article} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
