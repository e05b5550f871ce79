import { parseISO } from 'date-fns/parseISO';

import {
  formatTime,
  getCalendarDate,
  getTodayDate,
} from '../../../utils/dates';
import {
  ENTRY_KINDS,
  formatDecimal,
  isNumericKind,
  parseDecimal,
  parseMeasurement,
} from '../../../utils/measurements';

const treatmentForm = {
  buildValues: ({
    name = '',
    dosage = '',
    startDate = getTodayDate(),
    endDate = null,
  } = {}) => ({
    name,
    dosage,
    startDate,
    hasEndDate: endDate !== null,
    endDate,
  }),
  buildFields: ({ name, dosage, startDate, hasEndDate, endDate }) => ({
    name: name.trim(),
    dosage: dosage.trim(),
    startDate,
    endDate: hasEndDate ? endDate : null,
  }),
};

const allergyForm = {
  buildValues: ({ substance = '', severity = null, notes } = {}) => ({
    substance,
    severity,
    notes: notes ?? '',
  }),
  buildFields: ({ substance, severity, notes }) => ({
    substance: substance.trim(),
    severity,
    notes: notes.trim() || null,
  }),
};

// Each component has its own field, so a number never carries over to another unit.
const EMPTY_NUMBERS = Object.fromEntries(
  Object.values(ENTRY_KINDS).flatMap(({ components }) =>
    components.map(({ name }) => [name, '']),
  ),
);

const buildNumberTexts = (kind, value) =>
  Object.fromEntries(
    ENTRY_KINDS[kind].components.map(({ name }, index) => [
      name,
      formatDecimal(parseMeasurement(value)[index]),
    ]),
  );

const healthEntryForm = {
  buildValues: ({
    kind = 'weight',
    value = '',
    recordedAt = new Date(),
  } = {}) => ({
    kind,
    numbers: { ...EMPTY_NUMBERS, ...(value && buildNumberTexts(kind, value)) },
    text: isNumericKind(kind) ? '' : value,
    date: getCalendarDate(recordedAt),
    time: formatTime(recordedAt),
  }),
  buildFields: ({ kind, numbers, text, date, time }) => ({
    kind,
    value: isNumericKind(kind)
      ? ENTRY_KINDS[kind].components
          .map(({ name }) => parseDecimal(numbers[name]))
          .join('/')
      : text.trim(),
    recordedAt: parseISO(`${date}T${time}`).toISOString(),
  }),
};

/** For each record type, `buildValues(record?)` gives the form's values and `buildFields(values)` the record's. */
export const RECORD_FORMS = {
  treatment: treatmentForm,
  allergy: allergyForm,
  healthEntry: healthEntryForm,
};
