import { parseISO } from 'date-fns/parseISO';

import { formatTime, getCalendarDate } from '../../../utils/dates';

const DEFAULT_PUBLICATION = { isEnabled: false, date: '', time: '08:00' };
const DEFAULT_EXPIRY = { isEnabled: false, date: '', time: '20:00' };

const splitInstant = instant => ({
  isEnabled: true,
  date: getCalendarDate(instant),
  time: formatTime(instant),
});

/** The instant that an `InstantFields` value names in the phone's time zone, or null while it is off or incomplete. */
export const joinInstant = ({ isEnabled, date, time }) =>
  isEnabled ? parseISO(`${date}T${time}`).toJSON() : null;

/** `advice` is null for a new article. */
export const buildFormValues = advice => ({
  title: advice?.title ?? '',
  body: advice?.body ?? '',
  publication:
    advice?.status === 'scheduled'
      ? splitInstant(advice.publishedAt)
      : DEFAULT_PUBLICATION,
  expiry: advice?.expiresAt ? splitInstant(advice.expiresAt) : DEFAULT_EXPIRY,
});

export const buildRequestBody = ({ title, body, publication, expiry }) => ({
  title: title.trim(),
  body: body.trim(),
  publishedAt: joinInstant(publication),
  expiresAt: joinInstant(expiry),
});

/** The publication time that saving `values` gives: an article that is already out keeps its own. */
export const getPublishedAt = (values, advice) => {
  const isAlreadyPublished = advice !== null && advice.status !== 'scheduled';
  return (
    joinInstant(values.publication) ??
    (isAlreadyPublished ? advice.publishedAt : new Date().toISOString())
  );
};
