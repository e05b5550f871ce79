import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DayTile from '../../../components/appointments/DayTile';
import PeriodStepper from '../../../components/appointments/PeriodStepper';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../styles/metrics';
import {
  addCalendarDays,
  formatMonth,
  listWeekDates,
} from '../../../utils/dates';

/** `days` is undefined until the week has loaded. */
const WeekStrip = ({ days, today, value, onChange }) => {
  const { t } = useTranslation('agenda');
  const dates = listWeekDates(value);

  const renderDay = (date, index) => {
    const count = days?.[index].appointmentCount;
    return (
      <DayTile
        key={date}
        date={date}
        caption={count ? `• ${count}` : '–'}
        description={
          days
            ? t('week.appointmentCount', { count })
            : t('common:states.loading')
        }
        isFlat
        isToday={date === today}
        isSelected={date === value}
        onPress={() => onChange(date)}
        style={styles.day}
      />
    );
  };

  return (
    <View style={styles.strip}>
      <PeriodStepper
        title={formatMonth(value)}
        previousLabel={t('week.previous')}
        nextLabel={t('week.next')}
        onStep={step => onChange(addCalendarDays(value, step * dates.length))}
      >
        {value !== today && (
          <TextLink
            label={t('week.today')}
            onPress={() => onChange(today)}
            style={styles.todayLink}
          />
        )}
      </PeriodStepper>
      <View role="radiogroup" aria-label={t('week.label')} style={styles.days}>
        {dates.map(renderDay)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  days: { flexDirection: 'row' },
  day: { flex: 1 },
  todayLink: { marginRight: spacing.sm },
});

export default WeekStrip;
