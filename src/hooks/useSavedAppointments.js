import { useSelector } from 'react-redux';

import { HOME_RECORD_KEY } from '../api/home';
import { selectOfflineRecord } from '../redux/slices/offlineRecordsSlice';
import useNow from './useNow';

/** The appointments of the last Home summary that have not ended, also offline. */
const useSavedAppointments = () => {
  const now = useNow();
  const record = useSelector(state =>
    selectOfflineRecord(state, HOME_RECORD_KEY),
  );

  return {
    appointments: (record?.data.upcomingAppointments ?? []).filter(
      ({ endsAt }) => new Date(endsAt) > now,
    ),
    savedAt: record?.savedAt,
  };
};

export default useSavedAppointments;
