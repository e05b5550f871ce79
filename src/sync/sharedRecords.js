import { isInProgress } from '../utils/prescriptions';
import { watchConnection } from './connection';

const affectsSharing = ({ type, status }) =>
  type === 'sharing:updated' ||
  (type === 'prescription:status' && !isInProgress(status));

/** Calls `onChange` whenever what a prescription's patient shares may have changed. Returns the stop function. */
export const watchSharedRecord =
  (prescriptionId, onChange) =>
  (dispatch, _getState, { account: { realtime } }) => {
    const stopFunctions = [
      dispatch(watchConnection(onChange)),
      realtime.onReady(onChange),
      realtime.onEvent(event => {
        if (affectsSharing(event) && event.prescriptionId === prescriptionId) {
          onChange();
        }
      }),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };
