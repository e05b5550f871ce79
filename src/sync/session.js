import { requestAccountDeletion } from '../api/account';
import { authApi } from '../api/auth';
import { baseApi } from '../api/baseApi';
import { sessionEnded } from '../api/sessionActions';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from '../api/storedSession';
import i18n from '../i18n';
import { selectUser } from '../redux/slices/sessionSlice';
import { showErrorToast, showInfoToast } from '../utils/toasts';
import { openAccount } from './accountServices';
import { restoreLock } from './appLock';
import { applyDeviceUnlockDefault } from './deviceUnlock';
import { destroyAccountStorage } from './storage/accountStorage';

/** Takes the response of a sign-in or an email verification. */
export const startSession =
  ({ user, accessToken, refreshToken }) =>
  async (dispatch, _getState, { adapters }) => {
    await writeStoredSession(adapters.keychain, { user, refreshToken });
    await dispatch(applyDeviceUnlockDefault(user));
    await dispatch(openAccount({ user, accessToken }));
  };

/** Needs no connection: the first request fetches the access token. */
export const restoreSession =
  () =>
  async (dispatch, _getState, { adapters }) => {
    try {
      const storedSession = await readStoredSession(adapters.keychain);
      if (storedSession) {
        await dispatch(restoreLock());
        await dispatch(
          openAccount({ user: storedSession.user, accessToken: null }),
        );
        return;
      }
    } catch {
      showErrorToast(i18n.t('account:session.restoreFailed'));
    }
    dispatch(sessionEnded());
  };

const endSession =
  ({ shouldWipeData }) =>
  async (dispatch, getState, extra) => {
    const user = selectUser(getState());
    if (!user) {
      return;
    }

    extra.account.stop();
    extra.account = null;
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());

    const { adapters } = extra;
    await Promise.all([
      removeStoredSession(adapters.keychain),
      adapters.notifier.cancelAll(),
      adapters.temporaryFiles.removeAll(),
      shouldWipeData && destroyAccountStorage(adapters, user.id),
    ]);
  };

export const signOut = () => async dispatch => {
  await dispatch(authApi.endpoints.signOut.initiate());
  await dispatch(endSession({ shouldWipeData: true }));
};

/** Rejects with the API error, and then leaves the session and the phone's data as they are. */
export const deleteAccount = password => async dispatch => {
  await dispatch(requestAccountDeletion(password));
  await dispatch(endSession({ shouldWipeData: true }));
};

/** An expired session keeps unsent work for the same user; a revoked one keeps nothing. */
export const endRejectedSession = errorCode => (dispatch, getState) => {
  const isExpired = errorCode === 'session_expired';
  if (isExpired && selectUser(getState())) {
    showInfoToast(i18n.t('account:session.expired'));
  }
  return dispatch(endSession({ shouldWipeData: !isExpired }));
};
