import {
  selectHealthReplica,
  selectRecordEntries,
} from '../redux/selectors/healthRecords';
import { enqueueEntry } from './outbox/entries';
import { discardRejectedHealthEdits } from './outbox/healthRecordHandler';

const listVersions = (state, recordId) => [
  ...selectHealthReplica(state).items.filter(({ id }) => id === recordId),
  ...selectRecordEntries(state, recordId).map(entry => entry.payload.record),
];

/** The server's time, but after all `versions`, even if the phone's clock was set back. */
export const getEditTime = (state, versions) => {
  const { clockOffsetMs } = selectHealthReplica(state);
  const time = Math.max(
    Date.now() + clockOffsetMs,
    ...versions.map(({ updatedAt }) => Date.parse(updatedAt) + 1),
  );
  return new Date(time).toISOString();
};

const enqueueEdit =
  (record, { isDeletion }) =>
  (dispatch, getState) => {
    const versions = listVersions(getState(), record.id);
    const updatedAt = getEditTime(getState(), versions);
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
