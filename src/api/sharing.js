import { upsertById } from '../utils/collections';
import { generatedApi } from './generated/endpoints';
import { createRecordWriter, recordSaved } from './offlineRecords';
import { createCompleteListQuery, createPagedQuery } from './requests';

export const CONSENTS_RECORD_KEY = 'consents';

export const sharingEventTags = {
  'access:logged': () => ['AccessLog'],
  'consent:updated': () => ['Consent'],
};

/** Applies the server's answer without waiting for the refetch, which can fail. */
const storeSavedConsent = async (
  _args,
  { dispatch, getState, queryFulfilled },
) => {
  const { data: consent } = await queryFulfilled.catch(rejection => rejection);
  const consents = getState().offlineRecords[CONSENTS_RECORD_KEY]?.data;
  if (consent && consents) {
    dispatch(recordSaved(CONSENTS_RECORD_KEY, upsertById(consents, consent)));
  }
};

export const {
  useGetSharedRecordQuery,
  useListAllConsentsQuery,
  usePageAccessLogInfiniteQuery,
  usePageConsentChangesInfiniteQuery,
  useSaveConsentMutation,
  endpoints: { listAllConsents },
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getSharedRecord: { keepUnusedDataFor: 0 },
      saveConsent: {
        invalidatesTags: ['Consent'],
        onQueryStarted: storeSavedConsent,
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listAllConsents: build.query({
        queryFn: createCompleteListQuery('listConsents'),
        providesTags: ['Consent'],
        onQueryStarted: createRecordWriter(() => CONSENTS_RECORD_KEY),
      }),
      pageAccessLog: build.infiniteQuery({
        ...createPagedQuery('listAccessLog'),
        providesTags: ['AccessLog', 'Profile'],
      }),
      pageConsentChanges: build.infiniteQuery({
        ...createPagedQuery('listConsentChanges'),
        providesTags: ['Consent'],
      }),
    }),
  });
