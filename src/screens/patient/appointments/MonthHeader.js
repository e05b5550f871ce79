import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PeriodStepper from '../../../components/appointments/PeriodStepper';
import AppText from '../../../components/AppText';
import { formatMonth, formatShortWeekday } from '../../../utils/dates';
import { WEEKDAYS } from '../../../utils/openingHours';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';

/** The `customHeader` of react-native-calendars, whose `month` is an XDate. */
const MonthHeader = ({ month, addMonth }) => {
  const { t } = useTranslation('appointments');

  return (
    <View>
      <PeriodStepper
        title={formatMonth(month.toString('yyyy-MM-dd'))}
        previousLabel={t('slots.previousMonth')}
        nextLabel={t('slots.nextMonth')}
        onStep={addMonth}
      />
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="captionStrong"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatShortWeekday(weekday)}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});

export default MonthHeader;
