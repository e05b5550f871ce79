import { generatedApi } from './generated/endpoints';
import { recordSaved } from './offlineRecords';
import { PROFILES_RECORD_KEY } from './profiles';

export const HOME_RECORD_KEY = 'home';

const saveHomeRecords = (_args, { dispatch, queryFulfilled }) =>
  queryFulfilled.then(
    ({ data }) => {
      dispatch(recordSaved(PROFILES_RECORD_KEY, { items: data.profiles }));
      dispatch(recordSaved(HOME_RECORD_KEY, data));
    },
    // The screen shows the query's error, and the previous records stay valid.
    () => {},
  );

export const { useGetHomeSummaryQuery } = generatedApi.enhanceEndpoints({
  endpoints: {
    getHomeSummary: {
      providesTags: [
        'Home',
        'Loyalty',
        'Pharmacy',
        'PrescriptionList',
        'Profile',
        'Reservation',
        'ThreadList',
      ],
      onQueryStarted: saveHomeRecords,
    },
  },
});
