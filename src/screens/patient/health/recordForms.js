import { parseISO } from 'date-fns/parseISO';
import { shallowEqual } from 'react-redux';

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
import { WEEKDAYS } from '../../../utils/openingHours';

const DEFAULT_DOSE_TIMES = ['08:00'];

/** A changed schedule applies from today, so that past days do not show doses that were never due. */
const buildReminder = (values, previous) => {
  const times = values.doses.map(dose => dose.time).sort();
  const weekdays = [...values.weekdays].sort();
  const isUnchanged =
    shallowEqual(times, previous?.times) &&
    shallowEqual(weekdays, previous?.weekdays);
  return isUnchanged
    ? previous
    : { times, weekdays, effectiveDate: getTodayDate() };
};

const treatmentForm = {
  buildValues: ({
    name = '',
    dosage = '',
    startDate = getTodayDate(),
    endDate = null,
    reminder = null,
  } = {}) => ({
    name,
    dosage,
    startDate,
    hasEndDate: endDate !== null,
    endDate,
    hasReminder: reminder !== null,
    doses: (reminder?.times ?? DEFAULT_DOSE_TIMES).map(time => ({ time })),
    weekdays: reminder?.weekdays ?? WEEKDAYS,
  }),
  buildFields: (values, record) => ({
    name: values.name.trim(),
    dosage: values.dosage.trim(),
    startDate: values.startDate,
    endDate: values.hasEndDate ? values.endDate : null,
    reminder: values.hasReminder
      ? buildReminder(values, record?.reminder)
      : null,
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

/** For each record type, `buildValues(record?)` gives the form's values and `buildFields(values, record?)` the record's. */
export const RECORD_FORMS = {
  treatment: treatmentForm,
  allergy: allergyForm,
  healthEntry: healthEntryForm,
};
