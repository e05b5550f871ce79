import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DayTile from '../../../components/appointments/DayTile';
import useDoseLookup from '../../../hooks/useDoseLookup';
import { spacing } from '../../../styles/metrics';
import { countDoses, listHistoryDates } from '../../../utils/doses';

const HistoryStrip = ({ today, value, onChange }) => {
  const { t } = useTranslation('doses');
  const getDoses = useDoseLookup();

  const renderDay = date => {
    const doses = getDoses(date);
    const total = doses.length;
    const count = countDoses(doses, 'taken');
    return (
      <DayTile
        key={date}
        date={date}
        caption={total > 0 ? `${count}/${total}` : '–'}
        description={
          total > 0 ? t('progress', { count, total }) : t('empty.title')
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
    <View role="radiogroup" aria-label={t('week')} style={styles.strip}>
      {listHistoryDates(today).map(renderDay)}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    paddingBottom: spacing.sm,
  },
  day: { flex: 1 },
});

export default HistoryStrip;
