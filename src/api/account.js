import { generatedApi } from './generated/endpoints';
import { createPagedQuery } from './requests';

export const accountApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      revokeSession: { invalidatesTags: ['Account'] },
      // The server writes notifications in the account's language.
      updateAccount: { invalidatesTags: ['Notification'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      pageSessions: build.infiniteQuery({
        ...createPagedQuery('listSessions'),
        providesTags: ['Account'],
      }),
    }),
  });

export const {
  useChangePasswordMutation,
  useCheckPasswordMutation,
  usePageSessionsInfiniteQuery,
  useRevokeSessionMutation,
} = accountApi;
