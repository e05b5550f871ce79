import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import useOpeningStatus from '../../../hooks/useOpeningStatus';
import { spacing } from '../../../styles/metrics';
import { getWeekday } from '../../../utils/dates';
import {
  formatExceptionDates,
  formatIntervals,
  groupWeeklyHours,
} from '../../../utils/openingHours';
import HoursRow from './HoursRow';

const OpeningHoursCard = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');
  const { openingHours, openingExceptions, today } = pharmacy;
  // A status expires at the pharmacy's midnight at the latest, and `today` with it.
  const isDateCurrent = useOpeningStatus(pharmacy) !== null;
  const appliesToday = ({ startDate, endDate }) =>
    isDateCurrent && startDate <= today && today <= endDate;
  const isRegularDay = isDateCurrent && !openingExceptions.some(appliesToday);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('hours.title')}
      </AppText>
      {openingHours.length === 0 ? (
        <AppText color="textMuted">{t('hours.missing')}</AppText>
      ) : (
        groupWeeklyHours(
          openingHours,
          isRegularDay ? getWeekday(today) : null,
        ).map(({ days, hours, isToday }) => (
          <HoursRow
            key={days}
            days={isToday ? t('hours.today', { day: days }) : days}
            hours={hours}
            isHighlighted={isToday}
          />
        ))
      )}
      {openingExceptions.length > 0 && (
        <>
          <Divider style={styles.divider} />
          <AppText role="heading" variant="bodyStrong">
            {t('exceptions.title')}
          </AppText>
        </>
      )}
      {openingExceptions.map(exception => (
        <HoursRow
          key={exception.id}
          days={formatExceptionDates(exception)}
          note={exception.label}
          hours={formatIntervals(exception.intervals)}
          isHighlighted={appliesToday(exception)}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  divider: { marginVertical: spacing.xs },
});

export default OpeningHoursCard;
