import i18n from '../i18n';

const DECIMAL_PATTERN = /^\d+([.,]\d+)?$/;

/**
 * A numeric kind has one entry in `components` for each number of its value. The ranges catch
 * typing errors, have no medical meaning, and a test compares them with the server's.
 */
export const ENTRY_KINDS = {
  weight: {
    icon: 'scale-bathroom',
    tone: 'info',
    components: [{ name: 'weight', min: 0.3, max: 500, decimalCount: 3 }],
  },
  height: {
    icon: 'human-male-height',
    tone: 'info',
    components: [{ name: 'height', min: 20, max: 260, decimalCount: 1 }],
  },
  blood_pressure: {
    icon: 'gauge',
    tone: 'primary',
    components: [
      { name: 'systolic', min: 40, max: 300, decimalCount: 0 },
      { name: 'diastolic', min: 20, max: 200, decimalCount: 0 },
    ],
  },
  heart_rate: {
    icon: 'heart-pulse',
    tone: 'primary',
    components: [{ name: 'heart_rate', min: 20, max: 300, decimalCount: 0 }],
  },
  blood_glucose: {
    icon: 'water-outline',
    tone: 'primary',
    components: [
      { name: 'blood_glucose', min: 10, max: 1000, decimalCount: 0 },
    ],
  },
  temperature: {
    icon: 'thermometer',
    tone: 'primary',
    components: [{ name: 'temperature', min: 30, max: 45, decimalCount: 2 }],
  },
  peak_flow: {
    icon: 'weather-windy',
    tone: 'info',
    components: [{ name: 'peak_flow', min: 30, max: 1000, decimalCount: 0 }],
  },
  vaccination: { icon: 'needle', tone: 'success', components: [] },
  note: { icon: 'note-text-outline', tone: 'neutral', components: [] },
};

export const isNumericKind = kind => ENTRY_KINDS[kind].components.length > 0;

/** Returns 64.2 for "64.2" and "64,2", and NaN for text that is not a plain decimal number. */
export const parseDecimal = text =>
  DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;

export const isPlausibleNumber = (number, { min, max, decimalCount }) =>
  number >= min &&
  number <= max &&
  Number(number.toFixed(decimalCount)) === number;

/** Returns the numbers of a stored value: [128, 79] for "128/79". */
export const parseMeasurement = value =>
  value.split('/').map(part => Number(part.replace(',', '.')));

export const formatDecimal = number =>
  number.toLocaleString(i18n.resolvedLanguage, { useGrouping: false });

export const formatMeasurement = value =>
  parseMeasurement(value).map(formatDecimal).join('/');

export const formatUnit = kind => i18n.t(`health:units.${kind}`);
