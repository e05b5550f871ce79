import ChoiceTile from '../../../components/appointments/ChoiceTile';
import AppText from '../../../components/AppText';
import createThemedStyles from '../../../styles/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { formatLongDate } from '../../../utils/dates';
import { formatFreeSlots } from './formatFreeSlots';

/** The `dayComponent` of react-native-calendars. A date without slots has no `marking`. */
const MonthDay = ({ date, marking, onPress }) => {
  const styles = useStyles();
  const isFree = marking?.freeSlotCount > 0;
  const isSelected = Boolean(marking?.selected);
  const dateLabel = formatLongDate(date.dateString);
  const color = isFree ? 'primaryText' : 'textMuted';

  return (
    <ChoiceTile
      aria-label={
        marking
          ? `${dateLabel}, ${formatFreeSlots(marking.freeSlotCount)}`
          : dateLabel
      }
      isFlat
      isSelected={isSelected}
      disabled={!isFree}
      onPress={() => onPress(date)}
      style={[styles.day, isFree && !isSelected && styles.freeDay]}
    >
      <AppText
        variant={isFree ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {date.day}
      </AppText>
    </ChoiceTile>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  day: { alignSelf: 'stretch', marginHorizontal: 2 },
  freeDay: { backgroundColor: colors.primaryTint },
}));

export default MonthDay;
