import i18n from '../i18n';
import {
  formatCalendarDate,
  formatDay,
  formatDayAndTime,
  getTodayDate,
} from './dates';
import {
  ENTRY_KINDS,
  formatMeasurement,
  formatUnit,
  isNumericKind,
} from './measurements';

export const MAX_NAME_LENGTH = 200;
export const MAX_DOSAGE_LENGTH = 500;
export const MAX_TEXT_LENGTH = 2000;
export const MIN_DATE = '1900-01-02';
export const MAX_DATE = '2100-12-31';

export const HEALTH_CATEGORIES = {
  treatments: { recordType: 'treatment', icon: 'pill', tone: 'info' },
  allergies: { recordType: 'allergy', icon: 'alert-outline', tone: 'danger' },
  health: { recordType: 'healthEntry', icon: 'heart-pulse', tone: 'success' },
};

export const SEVERITIES = {
  mild: { rank: 1, icon: 'information-outline', tone: 'neutral' },
  moderate: { rank: 2, icon: 'alert-circle-outline', tone: 'warning' },
  severe: { rank: 3, icon: 'alert-outline', tone: 'danger' },
};

const TREATMENT_PHASES = ['current', 'upcoming', 'ended'];

/** `endDate` is the treatment's last day. */
const getTreatmentPhase = ({ startDate, endDate }, today) => {
  if (endDate && endDate < today) {
    return 'ended';
  }
  return startDate > today ? 'upcoming' : 'current';
};

const COMPARATORS = {
  treatment: (first, second) => second.startDate.localeCompare(first.startDate),
  allergy: (first, second) =>
    SEVERITIES[second.severity].rank - SEVERITIES[first.severity].rank ||
    first.substance.localeCompare(second.substance),
  healthEntry: (first, second) =>
    Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
};

/** Returns `records`, all of `type`, as sorted non-empty sections: `{ key, phase?, data }`. */
export const buildRecordSections = (type, records, today) => {
  const sortedRecords = [...records].sort(
    (first, second) =>
      COMPARATORS[type](first, second) ||
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  const sections =
    type === 'treatment'
      ? TREATMENT_PHASES.map(phase => ({
          key: phase,
          phase,
          data: sortedRecords.filter(
            record => getTreatmentPhase(record, today) === phase,
          ),
        }))
      : [{ key: type, data: sortedRecords }];
  return sections.filter(section => section.data.length > 0);
};

export const formatTreatmentPeriod = (treatment, today) => {
  const { startDate, endDate } = treatment;
  const phase = getTreatmentPhase(treatment, today);
  return i18n.t(`health:periods.${endDate ? 'range' : phase}`, {
    start: formatCalendarDate(startDate),
    end: endDate && formatCalendarDate(endDate),
  });
};

const describeTreatment = treatment => {
  const { name, dosage, reminder } = treatment;
  const today = getTodayDate();
  const isEnded = getTreatmentPhase(treatment, today) === 'ended';
  const lines = [dosage, formatTreatmentPeriod(treatment, today)];
  if (reminder && !isEnded) {
    lines.push(
      i18n.t('doses:reminderTimes', {
        count: reminder.times.length,
        times: reminder.times.join(', '),
      }),
    );
  }
  return {
    icon: 'pill',
    tone: isEnded ? 'neutral' : 'info',
    title: name,
    subtitle: lines.join('\n'),
  };
};

const describeAllergy = ({ substance, severity, notes }) => ({
  icon: SEVERITIES[severity].icon,
  tone: SEVERITIES[severity].tone,
  title: substance,
  subtitle: [i18n.t(`health:severities.${severity}`), notes]
    .filter(Boolean)
    .join(' · '),
});

const describeHealthEntry = ({ kind, value, recordedAt }) => {
  const { icon, tone } = ENTRY_KINDS[kind];
  const kindName = i18n.t(`health:kinds.${kind}`);
  return isNumericKind(kind)
    ? {
        icon,
        tone,
        title: `${formatMeasurement(value)} ${formatUnit(kind)}`,
        subtitle: `${kindName} · ${formatDayAndTime(recordedAt)}`,
      }
    : {
        icon,
        tone,
        title: value,
        subtitle: `${kindName} · ${formatDay(recordedAt)}`,
      };
};

const DESCRIBERS = {
  treatment: describeTreatment,
  allergy: describeAllergy,
  healthEntry: describeHealthEntry,
};

/** Returns the `ListRow` props of a record: `{ icon, tone, title, subtitle }`. */
export const describeRecord = record => DESCRIBERS[record.type](record);
