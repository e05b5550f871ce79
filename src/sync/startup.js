import { addListener } from '@reduxjs/toolkit';

import { sessionRejected } from '../api/sessionActions';
import i18n from '../i18n';
import { connectionChanged } from '../redux/slices/connectionSlice';
import { endRejectedSession, restoreSession } from './session';

/** Runs once at launch. Returns the function that stops all background work. */
export const startApp = () => (dispatch, _getState, extra) => {
  const { connectivity, device, temporaryFiles } = extra.adapters;

  i18n.changeLanguage(device.getLanguage());
  temporaryFiles.removeAll();
  const removeListener = dispatch(
    addListener({
      actionCreator: sessionRejected,
      effect: action => dispatch(endRejectedSession(action.payload)),
    }),
  );
  const unsubscribeConnectivity = connectivity.subscribe(isOnline =>
    dispatch(connectionChanged(isOnline)),
  );
  dispatch(restoreSession());

  return () => {
    removeListener();
    unsubscribeConnectivity();
    extra.account?.stop();
  };
};
