import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryFallback from '../../../components/QueryFallback';
import useNextPageRequest from '../../../hooks/useNextPageRequest';
import { spacing } from '../../../styles/metrics';
import MessageBubble from './MessageBubble';
import MessagesSkeleton from './MessagesSkeleton';
import useMessageRows from './useMessageRows';

// A new message scrolls the list only when the user is within 80 points of the latest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** The list is inverted, so older pages are appended and never move what is on screen. */
const MessageList = ({ conversationKey, threadId, empty }) => {
  const { t } = useTranslation('messaging');
  const { query, rows } = useMessageRows(conversationKey, threadId);
  const requestNextPage = useNextPageRequest(query);
  const renderMessage = useCallback(
    ({ item }) => <MessageBubble message={item} threadId={threadId} />,
    [threadId],
  );
  const listRef = useRef(null);
  const latestEntryId = rows[0]?.entryId;

  useEffect(() => {
    if (latestEntryId) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [latestEntryId]);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.fallback}>
        {threadId && !query.currentData ? (
          <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
        ) : (
          empty
        )}
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={renderMessage}
      onEndReached={requestNextPage}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={<OfflineNotice query={query} />}
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && <MessagesSkeleton />}
          {query.isFetchNextPageError && (
            <Button
              variant="text"
              label={t('thread.loadOlder')}
              onPress={query.fetchNextPage}
            />
          )}
        </View>
      }
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  fallback: { flexGrow: 1, padding: spacing.lg },
});

export default MessageList;
