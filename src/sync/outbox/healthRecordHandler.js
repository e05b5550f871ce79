import { EDIT_ENDPOINTS_BY_TYPE } from '../../api/healthRecords';
import { recordSaved } from '../../api/offlineRecords';
import i18n from '../../i18n';
import {
  selectRecordEntries,
  selectSupersededEdits,
  SUPERSEDED_EDITS_KEY,
} from '../../redux/selectors/healthRecords';
import { entryRemoved } from '../../redux/slices/outboxSlice';
import { getErrorCode } from '../../utils/errors';
import { showInfoToast } from '../../utils/toasts';
import { storeServerRecords } from '../offline/healthRecords';

export const discardRejectedHealthEdits = recordId => (dispatch, getState) =>
  selectRecordEntries(getState(), recordId)
    .filter(entry => entry.error)
    .forEach(entry => dispatch(entryRemoved(entry.id)));

/** Replaces the record's superseded edit with `edit`, or dismisses it when `edit` is null. */
export const setSupersededEdit = (recordId, edit) => (dispatch, getState) => {
  const otherEdits = selectSupersededEdits(getState()).filter(
    ({ record }) => record.id !== recordId,
  );
  dispatch(
    recordSaved(
      SUPERSEDED_EDITS_KEY,
      edit ? [...otherEdits, edit] : otherEdits,
    ),
  );
};

/** Resolves the server's version, or null after deleting a record that the server never had. */
const sendEdit = ({ record, isDeletion }, callEndpoint) => {
  const { id: recordId, type, ...body } = record;
  const { save, remove } = EDIT_ENDPOINTS_BY_TYPE[type];
  if (!isDeletion) {
    return callEndpoint(save, { recordId, body });
  }
  return callEndpoint(remove, { recordId, updatedAt: record.updatedAt }).catch(
    error =>
      getErrorCode(error) === 'not_found' ? null : Promise.reject(error),
  );
};

export const healthRecordHandler = {
  getQueueName: () => 'healthRecords',

  send: async (edit, { callEndpoint, dispatch }) => {
    const result = await sendEdit(edit, callEndpoint);
    dispatch(discardRejectedHealthEdits(edit.record.id));
    if (!result) {
      return;
    }

    const { isSuperseded, ...record } = result;
    dispatch(storeServerRecords([record]));
    dispatch(setSupersededEdit(record.id, isSuperseded ? edit : null));
    if (isSuperseded) {
      showInfoToast(i18n.t('health:superseded.toast'));
    }
  },
};
