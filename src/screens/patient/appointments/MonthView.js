import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import Card from '../../../components/Card';
import { spacing } from '../../../styles/metrics';
import { WEEKDAYS } from '../../../utils/openingHours';
import MonthDay from './MonthDay';
import MonthHeader from './MonthHeader';

// The calendar reads its theme once, so the colours come from the card and the custom components.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

const MonthView = ({ days, value, onChange }) => (
  <Card style={styles.card}>
    <Calendar
      initialDate={value}
      firstDay={WEEKDAYS[0]}
      hideExtraDays
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={MonthDay}
      markedDates={Object.fromEntries(
        days.map(({ date, freeSlotCount }) => [
          date,
          { freeSlotCount, selected: date === value },
        ]),
      )}
      onDayPress={day => onChange(day.dateString)}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.sm },
});

export default MonthView;
