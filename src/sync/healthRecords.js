import {
  selectHealthReplica,
  selectRecordEntries,
} from '../redux/selectors/healthRecords';
import { enqueueEntry } from './outbox/entries';
import { discardRejectedHealthEdits } from './outbox/healthRecordHandler';

/** The server's time, but after every version that the phone has, even if its clock was set back. */
const getEditTime = (state, recordId) => {
  const { items, clockOffsetMs } = selectHealthReplica(state);
  const versions = [
    ...items.filter(({ id }) => id === recordId),
    ...selectRecordEntries(state, recordId).map(entry => entry.payload.record),
  ];
  const time = Math.max(
    Date.now() + clockOffsetMs,
    ...versions.map(({ updatedAt }) => Date.parse(updatedAt) + 1),
  );
  return new Date(time).toISOString();
};

const enqueueEdit =
  (record, { isDeletion }) =>
  (dispatch, getState) => {
    const updatedAt = getEditTime(getState(), record.id);
    dispatch(
      enqueueEntry('healthRecord', {
        profileId: record.profileId,
        record: { ...record, updatedAt },
        isDeletion,
      }),
    );
    dispatch(discardRejectedHealthEdits(record.id));
  };

/** `record` has `id`, `profileId`, `type` and that type's fields. It applies at once and is sent by the outbox. */
export const saveHealthRecord = record =>
  enqueueEdit(record, { isDeletion: false });

export const deleteHealthRecord = record =>
  enqueueEdit(record, { isDeletion: true });
