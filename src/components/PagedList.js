import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import useNextPageRequest from '../hooks/useNextPageRequest';
import { spacing } from '../styles/metrics';
import AppRefreshControl from './AppRefreshControl';
import Banner from './Banner';
import GroupedRow from './GroupedRow';
import InlineQueryFallback from './InlineQueryFallback';
import ListSkeleton from './ListSkeleton';
import QueryFallback from './QueryFallback';

const PagedListFooter = ({ query }) => {
  const { t } = useTranslation();

  const isPageMissing = query.isFetchNextPageError;
  // With `savedAt`, the list's OfflineNotice already reports a failed refresh.
  if (query.error && !query.isFetching && (isPageMissing || !query.savedAt)) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message={t(
          isPageMissing ? 'states.loadMoreFailed' : 'states.refreshFailed',
        )}
        action={{
          label: t('actions.retry'),
          onPress: isPageMissing ? query.fetchNextPage : query.refetch,
        }}
      />
    );
  }

  const isExpectingRows = query.hasNextPage || !query.currentData;
  return isExpectingRows && (!query.error || query.isFetching) ? (
    <ListSkeleton rowCount={1} />
  ) : null;
};

/**
 * A virtualised list over an RTK infinite `query`. `items` replaces the rows
 * of its pages, and `header` stays mounted in every state. `isGrouped` puts
 * all rows on one card. `isSecondary` keeps an error small, for a list under
 * the screen's main content.
 */
const PagedList = ({
  query,
  items,
  header,
  empty,
  skeleton,
  isGrouped = false,
  isSecondary = false,
  renderItem,
  ...listProps
}) => {
  const { currentData } = query;
  const rows = useMemo(
    () => items ?? currentData?.pages.flatMap(page => page.items) ?? [],
    [items, currentData],
  );
  const handleEndReached = useNextPageRequest(query);

  const Fallback = isSecondary ? InlineQueryFallback : QueryFallback;

  const renderRow = row =>
    isGrouped ? (
      <GroupedRow
        isFirst={row.index === 0}
        isLast={row.index === rows.length - 1}
      >
        {renderItem(row)}
      </GroupedRow>
    ) : (
      <View style={styles.row}>{renderItem(row)}</View>
    );

  // The header's last, empty view adds a gap only when `header` renders something.
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? (
          <View style={styles.header}>
            {header}
            <View />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.fallback}>
          {currentData ? empty : <Fallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        rows.length > 0 ? <PagedListFooter query={query} /> : null
      }
      onEndReached={handleEndReached}
      refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  row: { paddingBottom: spacing.md },
  header: { gap: spacing.md },
  fallback: { flexGrow: 1 },
});

export default PagedList;
