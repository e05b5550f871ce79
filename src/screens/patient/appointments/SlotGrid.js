import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChoiceTile from '../../../components/appointments/ChoiceTile';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import { spacing } from '../../../styles/metrics';
import { formatOffsetTime } from '../../../utils/dates';
import useFontScale from '../../../hooks/useFontScale';

const getDayPart = ({ startsAt }) => {
  const time = formatOffsetTime(startsAt);
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
};

const SlotGrid = ({ slots, value, onChange }) => {
  const { t } = useTranslation('appointments');
  const { isLargeText } = useFontScale();
  // The selected slot stays when it fills up: this patient's own request may be what filled it.
  const visibleSlots = slots.filter(
    slot => slot.booked < slot.capacity || slot.id === value?.id,
  );
  if (visibleSlots.length === 0) {
    return <Banner tone="neutral" message={t('slots.dayFull')} />;
  }

  const renderSlot = slot => {
    const isSelected = slot.id === value?.id;
    return (
      <View key={slot.id} style={[styles.cell, isLargeText && styles.wideCell]}>
        <ChoiceTile isSelected={isSelected} onPress={() => onChange(slot)}>
          <AppText
            variant="bodyStrong"
            color={isSelected ? 'onPrimary' : 'text'}
          >
            {formatOffsetTime(slot.startsAt)}
          </AppText>
        </ChoiceTile>
      </View>
    );
  };

  return [...new Set(visibleSlots.map(getDayPart))].map(dayPart => (
    <View key={dayPart} style={styles.dayPart}>
      <AppText variant="secondaryStrong" color="textMuted">
        {t(`slots.${dayPart}`)}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t(`slots.${dayPart}`)}
        style={styles.grid}
      >
        {visibleSlots
          .filter(slot => getDayPart(slot) === dayPart)
          .map(renderSlot)}
      </View>
    </View>
  ));
};

const styles = StyleSheet.create({
  dayPart: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '50%' },
});

export default SlotGrid;
