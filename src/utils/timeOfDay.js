const END_OF_DAY = '24:00';
const TIME_PATTERN = /^(\d{1,2}?)\s*[:h.,]?\s*([0-5]\d)?$/i;

/** Returns "08:30" for "830", "8h30" or "08:30", "08:00" for "8", and null when `text` is not a time. */
export const parseTimeOfDay = (text, { allowsEndOfDay = false } = {}) => {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, hours, minutes = '00'] = match;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return time < END_OF_DAY || (allowsEndOfDay && time === END_OF_DAY)
    ? time
    : null;
};
