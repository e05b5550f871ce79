import {
  formatLongDate,
  formatShortWeekday,
  getDayOfMonth,
  getWeekday,
} from '../../utils/dates';
import AppText from '../AppText';
import ChoiceTile from './ChoiceTile';

// Seven tiles must fit the width of a small phone.
const MAX_TILE_FONT_SCALE = 1.3;

/** `description` is what a screen reader says in place of `caption`. */
const DayTile = ({
  date,
  caption,
  description = caption,
  isToday = false,
  ...tileProps
}) => {
  const dayColor = tileProps.disabled ? 'textMuted' : 'text';

  const renderLine = (variant, color, text) => (
    <AppText
      variant={variant}
      color={tileProps.isSelected ? 'onPrimary' : color}
      align="center"
      maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
    >
      {text}
    </AppText>
  );

  return (
    <ChoiceTile
      aria-label={`${formatLongDate(date)}, ${description}`}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={formatLongDate(date)}
      {...tileProps}
    >
      {renderLine(
        'captionStrong',
        'textMuted',
        formatShortWeekday(getWeekday(date)),
      )}
      {renderLine(
        'title',
        isToday ? 'primaryText' : dayColor,
        getDayOfMonth(date),
      )}
      {renderLine('caption', 'textMuted', caption)}
    </ChoiceTile>
  );
};

export default DayTile;
