import { FlashList, type FlashListProps } from '@shopify/flash-list';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn } from '../layout/contentColumn';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../ui/Button';
import { LoadErrorView } from '../ui/LoadErrorView';
import { LoadingRows } from '../ui/LoadingRows';
import { StatusView } from '../ui/StatusView';

const FLOATING_BUTTON_INSET = 88;
/** A row that syncs in above the first one must become visible, not push the list down. */
const SCROLL_ANCHORING = { disabled: true };

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: PagedQuery<Item>;
  emptyView: ReactNode;
  /** Floats over the rows, and is left out while there are none. */
  floatingButton?: ReactNode;
}

/** A virtualized list of Home, with pull-to-refresh and the states that have no rows. */
export function PagedList<Item>({
  query,
  emptyView,
  floatingButton,
  ...listProps
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const sync = useSyncStatus();
  const isOnline = useIsOnline();
  const refreshControl = (
    <RefreshControl
      refreshing={sync.isRefreshing}
      onRefresh={sync.refresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.cardBackground}
    />
  );

  function renderEmptyState(): ReactNode {
    if (query.hasFailed) {
      return (
        <LoadErrorView
          title="Couldn’t load your templates"
          onRetry={query.retry}
        />
      );
    }
    if (sync.isFirstSync && (sync.hasFailed || !isOnline)) {
      return (
        <StatusView
          icon={WifiOff}
          title="Needs connection"
          message="Your templates download once, then they work offline."
        >
          <Button label="Try again" onPress={sync.refresh} />
        </StatusView>
      );
    }
    return query.isLoading || sync.isFirstSync ? (
      <LoadingRows label="Loading templates" rowCount={5} />
    ) : (
      emptyView
    );
  }

  if (query.items.length === 0) {
    return (
      <ScrollContent
        refreshControl={refreshControl}
        contentContainerStyle={styles.emptyContent}
      >
        {renderEmptyState()}
      </ScrollContent>
    );
  }
  return (
    <View style={styles.column}>
      <FlashList
        {...listProps}
        data={query.items}
        onEndReached={query.loadMore}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.rows}
      />
      {floatingButton ? (
        <View style={styles.floatingButton}>{floatingButton}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, flex: 1 },
  emptyContent: { paddingTop: 0 },
  rows: {
    paddingHorizontal: spacing.lg,
    paddingBottom: FLOATING_BUTTON_INSET,
  },
  floatingButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.3)',
  },
});
