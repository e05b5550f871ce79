import i18n from '../i18n';
import { selectPreferences } from '../redux/slices/preferencesSlice';
import { selectUser } from '../redux/slices/sessionSlice';
import { unlockApp } from './appLock';
import { savePreferences } from './preferences';

const selectChoices = state => selectPreferences(state).deviceUnlockByUserId;

/** False without a stored choice, so that a reinstall cannot switch it back on. */
export const selectIsDeviceUnlockEnabled = state =>
  selectChoices(state)[selectUser(state)?.id] ?? false;

export const setDeviceUnlock = (userId, isEnabled) => (dispatch, getState) =>
  dispatch(
    savePreferences({
      deviceUnlockByUserId: {
        ...selectChoices(getState()),
        [userId]: isEnabled,
      },
    }),
  );

/** Switches it on for a patient who has made no choice on this phone, if the phone has a passcode. */
export const applyDeviceUnlockDefault =
  user =>
  async (dispatch, getState, { adapters }) => {
    if (
      user.role === 'patient' &&
      !(user.id in selectChoices(getState())) &&
      (await adapters.deviceAuthentication.isAvailable())
    ) {
      await dispatch(setDeviceUnlock(user.id, true));
    }
  };

/** Unlocks with the phone's biometrics or passcode, which needs no connection. */
export const unlockWithDevice =
  () =>
  async (dispatch, _getState, { adapters }) => {
    const isAuthenticated =
      await adapters.deviceAuthentication.authenticateUser({
        title: i18n.t('auth:lock.devicePrompt'),
        cancelLabel: i18n.t('actions.cancel'),
      });
    if (isAuthenticated) {
      await dispatch(unlockApp());
    }
  };
