import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetAgendaWeekQuery,
  usePageStaffAppointmentsInfiniteQuery,
} from '../../../api/appointments';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import TabHeader from '../../../components/TabHeader';
import useNow from '../../../hooks/useNow';
import {
  formatLongDate,
  getCalendarDate,
  listWeekDates,
} from '../../../utils/dates';
import AgendaCard from './AgendaCard';
import BlockedPeriodBanner from './BlockedPeriodBanner';
import WeekStrip from './WeekStrip';
import HeaderButton from '../../../components/HeaderButton';
import ListSkeleton from '../../../components/ListSkeleton';

const renderCard = ({ item }) => <AgendaCard appointment={item} />;

const AgendaScreen = ({ navigation }) => {
  const { t } = useTranslation('agenda');
  const today = getCalendarDate(useNow());
  // Null follows today, so that an agenda left open overnight moves on.
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const query = usePageStaffAppointmentsInfiniteQuery({ date });
  const weekQuery = useGetAgendaWeekQuery({ date: listWeekDates(date)[0] });
  const days = weekQuery.currentData?.days;
  const blockedPeriods = days?.find(day => day.date === date).blockedPeriods;
  const hasOnlyWeekFailed = weekQuery.isError && !query.isError;

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          actions={
            <HeaderButton
              variant="tinted"
              icon="tune-variant"
              label={t('appointments:services.title')}
              onPress={() => navigation.navigate('ServiceList')}
            />
          }
        >
          <WeekStrip
            days={days}
            today={today}
            value={date}
            onChange={newDate =>
              setSelectedDate(newDate === today ? null : newDate)
            }
          />
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton hasBadge />}
        renderItem={renderCard}
        header={
          <>
            <SectionHeader
              title={formatLongDate(date)}
              action={
                date >= today && {
                  label: t('block.action'),
                  onPress: () => navigation.navigate('BlockPeriod', { date }),
                }
              }
            />
            <OfflineNotice query={query} />
            {hasOnlyWeekFailed && <InlineQueryFallback query={weekQuery} />}
            {blockedPeriods?.map(period => (
              <BlockedPeriodBanner key={period.id} period={period} />
            ))}
          </>
        }
        empty={
          <EmptyState
            illustration={
              <SpotIllustration icon="calendar-blank-outline" tone="primary" />
            }
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
};

export default AgendaScreen;
