import { TAG_TYPES } from './baseApi';
import { baseQuery } from './baseQuery';
import { generatedApi } from './generated/endpoints';
import { buildRequest, createPagedQuery } from './requests';

export const accountApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      estimateAccountExport: {
        keepUnusedDataFor: 0,
        providesTags: ['Account'],
      },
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

/** Rejects with the API error unless the server accepted the request. */
export const requestAccountDeletion =
  password => async (dispatch, getState, extra) => {
    let isAccepted = false;
    // The socket can end the session first, after which `baseQuery` discards the response.
    const fetch = async request => {
      const response = await extra.adapters.fetch(request);
      isAccepted = response.ok;
      return response;
    };

    const { error } = await baseQuery(
      buildRequest('deleteAccount', { body: { password } }),
      { dispatch, getState, extra },
      { fetch },
    );
    if (!isAccepted) {
      throw error;
    }
  };

export const accountEventTags = { 'patient:withdrawn': () => TAG_TYPES };

export const {
  useChangePasswordMutation,
  useCheckPasswordMutation,
  useEstimateAccountExportQuery,
  usePageSessionsInfiniteQuery,
  useRevokeSessionMutation,
} = accountApi;
