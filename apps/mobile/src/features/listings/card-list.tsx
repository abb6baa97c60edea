import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";

import { ListCell } from "@/components/list-cell";
import { colors, spacing } from "@/constants/theme";
import { useOnline } from "@/lib/connectivity";

type Props<Item> = FlashListProps<Item> & {
  onPull: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
};

/** A recycling list of cards, with pull to refresh. */
export function CardList<Item>({ onPull, ...list }: Props<Item>): ReactNode {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void onPull().finally(() => setPulled(false));
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      // At the top, a new card must push the others down rather than appear out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          // Offline, the fetch waits for the connection, and the banner says so.
          refreshing={pulled && online}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      {...list}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  gap: { height: spacing.md },
});
