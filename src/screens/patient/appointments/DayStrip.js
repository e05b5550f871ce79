import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import DayTile from '../../../components/appointments/DayTile';
import { spacing } from '../../../styles/metrics';
import { formatFreeSlots } from './formatFreeSlots';
import useFontScale from '../../../hooks/useFontScale';

const DayStrip = ({ days, value, onChange }) => {
  const { t } = useTranslation('appointments');
  const { isLargeText } = useFontScale();
  const tileWidth = isLargeText ? 80 : 62;
  const scrollViewRef = useRef(null);

  const revealSelectedDay = () => {
    const previousIndex = days.findIndex(day => day.date === value) - 1;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, previousIndex) * (tileWidth + spacing.sm),
      animated: false,
    });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={t('slots.day')}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDay}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {days.map(({ date, freeSlotCount }) => (
        <DayTile
          key={date}
          date={date}
          caption={formatFreeSlots(freeSlotCount)}
          isSelected={date === value}
          disabled={freeSlotCount === 0}
          onPress={() => onChange(date)}
          style={{ width: tileWidth }}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default DayStrip;
