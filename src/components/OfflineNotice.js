import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../redux/slices/connectionSlice';
import { formatDayAndTime } from '../utils/dates';
import { isConnectionError } from '../utils/errors';
import Banner from './Banner';

/** Says that the data of `query` is a saved copy, while the phone is offline or a refetch has failed. */
const OfflineNotice = ({ query }) => {
  const { t } = useTranslation('offline');
  const isOnline = useSelector(selectIsOnline);
  const { currentData, error, fulfilledTimeStamp, savedAt } = query;
  const syncTime = savedAt ?? fulfilledTimeStamp;
  if (!currentData || !syncTime || (isOnline && !error)) {
    return null;
  }

  const messageKey =
    !isOnline || isConnectionError(error) ? 'offline' : 'serviceUnavailable';
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={t(messageKey, {
        time: formatDayAndTime(new Date(syncTime).toISOString()),
      })}
    />
  );
};

export default OfflineNotice;
