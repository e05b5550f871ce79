import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDoseLogsQuery } from '../../../api/healthRecords';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useHealthRecordsQuery from '../../../hooks/useHealthRecordsQuery';
import useNow from '../../../hooks/useNow';
import { formatLongDate, getCalendarDate } from '../../../utils/dates';
import DayDoses from './DayDoses';
import HistoryStrip from './HistoryStrip';
import ListSkeleton from '../../../components/ListSkeleton';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';

const SKELETON = (
  <>
    <ListSkeleton rowCount={1} />
    <GroupSkeleton rowCount={3} leading="avatar" hasBadge />
  </>
);

const TodayScreen = () => {
  const { t } = useTranslation('doses');
  const recordsQuery = useHealthRecordsQuery();
  const logsQuery = useListDoseLogsQuery();
  const today = getCalendarDate(useNow());
  // Null follows the current day across midnight.
  const [pastDate, setPastDate] = useState(null);
  const date = pastDate ?? today;

  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader
            title={t(pastDate ? 'historyTitle' : 'title')}
            subtitle={formatLongDate(date)}
          />
          {recordsQuery.currentData && (
            <HistoryStrip
              today={today}
              value={date}
              onChange={value => setPastDate(value === today ? null : value)}
            />
          )}
        </>
      }
      onRefresh={() =>
        Promise.all([recordsQuery.refetch(), logsQuery.refetch()])
      }
    >
      <OfflineNotice
        query={{
          ...recordsQuery,
          error: recordsQuery.error ?? logsQuery.error,
        }}
      />
      <QueryBoundary query={recordsQuery} skeleton={SKELETON}>
        {() => <DayDoses date={date} />}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default TodayScreen;
