import { selectDoseLogs } from '../redux/selectors/doses';
import { getDoseKey } from '../utils/doses';
import { getEditTime } from './healthRecords';
import { enqueueEntry } from './outbox/entries';

/** Applies at once and is sent by the outbox. A `status` of `pending` undoes the dose's log. */
export const logDose = (dose, status) => (dispatch, getState) => {
  const versions = selectDoseLogs(getState()).filter(
    log => getDoseKey(log) === getDoseKey(dose),
  );
  dispatch(
    enqueueEntry('doseLog', {
      treatmentId: dose.treatmentId,
      profileId: dose.treatment.profileId,
      date: dose.date,
      time: dose.time,
      status,
      updatedAt: getEditTime(getState(), versions),
    }),
  );
};
