import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenMargin, space } from '../theme';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { SkeletonCards } from './Skeleton';
import { Spinner } from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> {
  /** Undefined until the first load. */
  items: readonly Item[] | undefined;
  /** Replaces a list that has not loaded; under a loaded list it reports the failed page. */
  errorMessage?: string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => unknown;
  isLoadingMore?: boolean;
  skeleton?: ReactElement;
  empty: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  columnCount?: number;
  gap?: number;
}

/** A virtualized list with its loading, empty, error and paging states. */
export function ListView<Item>(props: Props<Item>) {
  const { items, errorMessage, onRefresh, onEndReached, gap = space.md } = props;
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);

  if (!items?.length) {
    return (
      <Screen onRefresh={onRefresh}>
        {props.header}
        <ListPlaceholder {...props} />
      </Screen>
    );
  }

  // Each cell carries half of the gap on every side, which also spaces the columns of a grid.
  const cellStyle = { padding: gap / 2 };
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <View style={cellStyle}>{props.renderItem(item, index)}</View>
      )}
      keyExtractor={props.getKey}
      getItemType={props.getItemType}
      numColumns={props.columnCount}
      onEndReached={errorMessage === undefined ? onEndReached : undefined}
      onEndReachedThreshold={1}
      // A new first row must come into view when the list is at its top.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: space.lg }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      refreshControl={refreshControl}
      ListHeaderComponent={props.header && <View style={cellStyle}>{props.header}</View>}
      ListFooterComponent={
        <View style={[cellStyle, styles.footer]}>
          {props.isLoadingMore && (
            <View accessible accessibilityLabel="Loading more" style={styles.spinner}>
              <Spinner />
            </View>
          )}
          {errorMessage !== undefined && (
            <Banner
              rounded
              tone="danger"
              message={errorMessage}
              action={{ label: 'Retry', onPress: onEndReached ?? onRefresh }}
            />
          )}
          {props.footer}
        </View>
      }
      contentContainerStyle={{
        paddingHorizontal: screenMargin - gap / 2,
        paddingTop: space.md - gap / 2,
        paddingBottom: insets.bottom + space.md,
      }}
    />
  );
}

function ListPlaceholder<Item>({ items, errorMessage, onRefresh, skeleton, empty }: Props<Item>) {
  if (items) return empty;
  if (errorMessage !== undefined) return <ErrorState message={errorMessage} onRetry={onRefresh} />;
  return skeleton ?? <SkeletonCards />;
}

const styles = StyleSheet.create({
  footer: { gap: space.md },
  spinner: { alignItems: 'center', padding: space.md },
});
