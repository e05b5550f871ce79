import { generatedApi } from './generated/endpoints';
import { createRecordWriter } from './offlineRecords';
import { createPagedQuery } from './requests';

export const NOTIFICATIONS_RECORD_KEY = 'notifications';

export const notificationEventTags = {
  'notification:new': () => ['Notification'],
  'notification:updated': () => ['Notification'],
};

const mergeSettings = (settings, changes) => ({
  ...settings,
  ...changes,
  categories: settings.categories.map(
    setting =>
      changes.categories?.find(
        ({ category }) => category === setting.category,
      ) ?? setting,
  ),
});

const applySettingsOptimistically = (
  { body },
  { dispatch, queryFulfilled },
) => {
  const patch = dispatch(
    generatedApi.util.updateQueryData(
      'getNotificationSettings',
      undefined,
      settings => mergeSettings(settings, body),
    ),
  );
  return queryFulfilled.catch(patch.undo);
};

export const notificationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      countUnreadNotifications: { providesTags: ['Notification'] },
      markAllNotificationsRead: { invalidatesTags: ['Notification'] },
      markNotificationRead: { invalidatesTags: ['Notification'] },
      getNotificationSettings: { providesTags: ['Account'] },
      updateNotificationSettings: {
        onQueryStarted: applySettingsOptimistically,
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      pageNotifications: build.infiniteQuery({
        ...createPagedQuery('listNotifications'),
        providesTags: ['Notification'],
        onQueryStarted: createRecordWriter(() => NOTIFICATIONS_RECORD_KEY),
      }),
    }),
  });

export const {
  useCountUnreadNotificationsQuery,
  useGetNotificationSettingsQuery,
  useMarkAllNotificationsReadMutation,
  usePageNotificationsInfiniteQuery,
  useUpdateNotificationSettingsMutation,
} = notificationsApi;
