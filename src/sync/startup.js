import { addListener } from '@reduxjs/toolkit';

import { sessionRejected } from '../api/sessionActions';
import { connectionChanged } from '../redux/slices/connectionSlice';
import { loadPreferences } from './preferences';
import { endRejectedSession, restoreSession } from './session';

/** Runs once at launch. Returns the function that stops all background work. */
export const startApp = () => (dispatch, _getState, extra) => {
  const { appSwitcher, connectivity, temporaryFiles } = extra.adapters;

  appSwitcher.hideContent();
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
  // No screen is drawn until the session is restored, so none appears in another language or theme.
  dispatch(loadPreferences()).then(() => dispatch(restoreSession()));

  return () => {
    removeListener();
    unsubscribeConnectivity();
    extra.account?.stop();
  };
};
