import { createSelector } from '@reduxjs/toolkit';

import { HOME_RECORD_KEY } from '../../api/home';
import { getConversationKey } from '../../utils/messages';
import { selectOfflineRecord } from '../slices/offlineRecordsSlice';
import {
  selectActiveEntryId,
  selectOutboxEntries,
} from '../slices/outboxSlice';

/** The conversation's messages that are still in the outbox, newest first. */
export const selectQueuedMessages = createSelector(
  [
    selectOutboxEntries,
    selectActiveEntryId,
    (_state, conversationKey) => conversationKey,
  ],
  (allEntries, activeEntryId, conversationKey) => {
    const entries = allEntries.filter(
      ({ kind, payload }) =>
        kind === 'message' &&
        getConversationKey(payload.conversation) === conversationKey,
    );
    const isSending = entries.some(entry => entry.id === activeEntryId);

    return entries
      .map(({ id: entryId, payload, createdAt, error }) => ({
        ...payload.message,
        entryId,
        createdAt,
        error,
        isOwn: true,
        status: isSending && !error ? 'sending' : 'failed',
      }))
      .reverse();
  },
);

export const selectUnreadMessageCount = state =>
  selectOfflineRecord(state, HOME_RECORD_KEY)?.data.unreadMessageCount;
