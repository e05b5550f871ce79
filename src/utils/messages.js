import { isSameDay } from 'date-fns/isSameDay';

import i18n from '../i18n';
import { formatFullName } from './names';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_SAVED_REPLY_LENGTH = 1000;

/**
 * A conversation is `{ pharmacyId }` for a patient, who can write before the thread exists,
 * and `{ threadId }` for staff.
 */
export const getConversationKey = ({ pharmacyId, threadId }) =>
  pharmacyId ?? threadId;

export const formatPatientName = ({ patientName }) =>
  patientName
    ? formatFullName(patientName)
    : i18n.t('messaging:unnamedPatient');

/** Returns the rows of a thread, newest first: queued messages, then the server's, each once. */
export const buildMessageRows = ({
  queuedMessages,
  serverMessages,
  isStaff,
  otherReadCount,
}) => {
  const serverIds = new Set(serverMessages.map(message => message.id));
  const rows = [
    ...queuedMessages.filter(message => !serverIds.has(message.id)),
    ...serverMessages.map(message => ({
      ...message,
      isOwn: message.isFromStaff === isStaff,
      status: message.sequenceNumber <= otherReadCount ? 'read' : 'sent',
    })),
  ];

  return rows.map((row, index) => ({
    ...row,
    startsDay:
      index === rows.length - 1 ||
      !isSameDay(row.createdAt, rows[index + 1].createdAt),
  }));
};
