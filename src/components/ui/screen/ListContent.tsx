import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { CONTENT_BOTTOM_PADDING } from './ScrollContent';

interface ListContentProps<Item> extends FlashListProps<Item> {
  /** Cards shown above the items. */
  header?: ReactNode;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** The virtualized counterpart of `ScrollContent`, for lists without a bound on their length. */
export function ListContent<Item extends { id: string }>({
  header,
  ...listProps
}: ListContentProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      // FlashList would otherwise keep a row inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: CONTENT_BOTTOM_PADDING },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  separator: { height: spacing.sm },
});
