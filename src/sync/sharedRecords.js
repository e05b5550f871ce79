import { watchConnection } from './connection';

/** Calls `onChange` whenever what a prescription's patient shares may have changed. Returns the stop function. */
export const watchSharedRecord =
  (prescriptionId, onChange) =>
  (dispatch, _getState, { account: { realtime } }) => {
    const stopFunctions = [
      dispatch(watchConnection(onChange)),
      realtime.onReady(onChange),
      realtime.onEvent(event => {
        if (
          event.type === 'sharing:updated' &&
          event.prescriptionId === prescriptionId
        ) {
          onChange();
        }
      }),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };
