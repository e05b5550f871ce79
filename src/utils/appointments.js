import i18n from '../i18n';
import { formatOffsetTime } from './dates';

export const SERVICE_ICONS = {
  vaccination: 'needle',
  screening: 'test-tube',
  follow_up: 'stethoscope',
  other: 'medical-bag',
};

/** "10:30–10:45". */
export const formatTimeRange = ({ startsAt, endsAt }) =>
  `${formatOffsetTime(startsAt)}–${formatOffsetTime(endsAt)}`;

export const formatServiceDuration = ({ durationMin }) =>
  i18n.t('durations.minutes', { count: durationMin });
