import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {ScreenFrame, useRefreshControl, type ScreenFrameProps} from './ScreenFrame';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached' | 'extraData'
>;

interface ListScreenProps<Item> extends ScreenFrameProps, ListProps<Item> {
  items: readonly Item[];
  /** Content above and below the items, which scrolls with them. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown while there is no item: an empty state or a `QueryPlaceholder`. */
  placeholder: ReactNode;
  /** Separates items that are cards. Rows in `ListGroupItem` need none. */
  hasItemGap?: boolean;
  onRefresh?: () => Promise<unknown>;
}

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

/** A screen around a virtualized list of any length. */
export function ListScreen<Item>({
  title,
  headerAction,
  footer,
  items,
  listHeader,
  listFooter,
  placeholder,
  hasItemGap,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame title={title} headerAction={headerAction} footer={footer}>
      <FlashList
        {...listProps}
        data={items}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        // The newest item arrives at the top and must be seen, not scrolled past.
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={useRefreshControl(onRefresh)}
        ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
        ListHeaderComponent={
          <View style={[styles.header, !listHeader && styles.emptyHeader]}>{listHeader}</View>
        }
        ListEmptyComponent={<>{placeholder}</>}
        ListFooterComponent={
          <View
            style={[styles.footer, items.length === 0 && !placeholder && styles.emptyListFooter]}>
            {listFooter}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.lg},
  header: {gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  emptyHeader: {paddingBottom: 0},
  footer: {gap: SPACING.md, paddingVertical: SPACING.md},
  emptyListFooter: {paddingTop: 0},
  itemGap: {height: SPACING.md},
});
