import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import QueryFallback from '../../../components/QueryFallback';
import SectionHeader from '../../../components/SectionHeader';
import { formatMonth } from '../../../utils/dates';
import DayStrip from './DayStrip';
import MonthView from './MonthView';
import SlotGrid from './SlotGrid';
import TileSkeleton from './TileSkeleton';

/** Edits the result of `useSlotSelection`. `children` follow, while there is a day to choose. */
const SlotPicker = ({ selection, children }) => {
  const { date, slot, daysQuery, slotsQuery } = selection;
  const { t } = useTranslation('appointments');
  const [isMonthVisible, setIsMonthVisible] = useState(false);

  if (!daysQuery.currentData) {
    return (
      <QueryFallback
        query={daysQuery}
        skeleton={
          <>
            <TileSkeleton tileCount={5} height={78} />
            <TileSkeleton />
            <TileSkeleton />
          </>
        }
      />
    );
  }
  if (!date) {
    return (
      <EmptyState
        illustration={
          <SpotIllustration icon="calendar-clock-outline" tone="primary" />
        }
        title={t('slots.emptyTitle')}
        message={t('slots.emptyMessage')}
      />
    );
  }

  const DateSelector = isMonthVisible ? MonthView : DayStrip;
  const slotsFallback = slotsQuery.error ? (
    <InlineQueryFallback query={slotsQuery} />
  ) : (
    <TileSkeleton />
  );
  const selectDate = newDate => {
    selection.selectDate(newDate);
    setIsMonthVisible(false);
  };

  return (
    <>
      <SectionHeader
        title={isMonthVisible ? t('slots.day') : formatMonth(date)}
        action={{
          label: t(isMonthVisible ? 'slots.hideMonth' : 'slots.showMonth'),
          onPress: () => setIsMonthVisible(!isMonthVisible),
        }}
      />
      <DateSelector
        days={daysQuery.currentData.days}
        value={date}
        onChange={selectDate}
      />
      {slotsQuery.currentData ? (
        <SlotGrid
          slots={slotsQuery.currentData}
          value={slot}
          onChange={selection.selectSlot}
        />
      ) : (
        slotsFallback
      )}
      {children}
    </>
  );
};

export default SlotPicker;
