import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import useNextPageRequest from '../hooks/useNextPageRequest';
import { spacing } from '../styles/metrics';
import AppRefreshControl from './AppRefreshControl';
import Banner from './Banner';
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

  return query.hasNextPage || !query.currentData ? (
    <ListSkeleton rowCount={1} />
  ) : null;
};

/**
 * A virtualised list over an RTK infinite `query`. `items` replaces the rows
 * of its pages, and `header` stays mounted in every state.
 */
const PagedList = ({ query, items, header, empty, skeleton, ...listProps }) => {
  const { currentData } = query;
  const rows = useMemo(
    () => items ?? currentData?.pages.flatMap(page => page.items) ?? [],
    [items, currentData],
  );
  const handleEndReached = useNextPageRequest(query);

  return (
    <FlatList
      data={rows}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        <View style={styles.fallback}>
          {currentData ? (
            empty
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )}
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
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  header: { gap: spacing.md },
  fallback: { flexGrow: 1 },
});

export default PagedList;
