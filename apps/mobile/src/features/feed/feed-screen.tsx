import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { ErrorBanner } from "@/components/error-banner";
import { IconButton } from "@/components/icon-button";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { colors, spacing } from "@/constants/theme";
import { PostButton } from "@/features/listings/post-button";
import { useOnline } from "@/lib/connectivity";

import { FeedList } from "./feed-list";
import type { FeedRow } from "./feed-rows";
import { FilterBar } from "./filter-bar";
import { useFeed } from "./use-feed";
import { useFilters, useFiltersFromAddress } from "./use-filters";

export function FeedScreen(): ReactNode {
  const { t } = useTranslation(["feed", "common"]);
  const online = useOnline();
  const filters = useFilters();
  const feed = useFeed(filters);
  const list = useRef<FlashListRef<FeedRow>>(null);
  useFiltersFromAddress();
  useScrollToTop(list);

  return (
    <Screen
      tab
      title={t("common:tabs.feed")}
      actions={
        <>
          {/* A browser has no pull to refresh. */}
          {Platform.OS === "web" && (
            <IconButton
              icon="arrowClockwise"
              color="secondary"
              label={t("refresh")}
              disabled={!online || feed.query.isRefetching}
              onPress={() => {
                list.current?.scrollToOffset({ offset: 0, animated: false });
                void feed.refresh();
              }}
            />
          )}
          <PostButton />
        </>
      }
    >
      {!online && (
        <Text variant="small" color="secondary" align="center" style={styles.offline}>
          {t("offline")}
        </Text>
      )}
      <FilterBar />
      {online && feed.query.isRefetchError && (
        <View style={styles.error}>
          <ErrorBanner error={feed.query.error} />
        </View>
      )}
      {/* Each search starts at its top. */}
      <FeedList
        key={JSON.stringify(filters)}
        ref={list}
        feed={feed}
        filtered={Object.keys(filters).length > 0}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  offline: { padding: spacing.sm, backgroundColor: colors.card },
  error: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
