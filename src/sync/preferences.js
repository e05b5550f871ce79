import { accountApi } from '../api/account';
import { sessionRefreshed } from '../api/sessionActions';
import i18n from '../i18n';
import {
  preferencesChanged,
  selectPreferences,
} from '../redux/slices/preferencesSlice';
import { selectAccessToken, selectUser } from '../redux/slices/sessionSlice';
import { ignoreError } from '../utils/errors';
import { showErrorToast } from '../utils/toasts';

const STORAGE_KEY = 'preferences';

const applyLanguage =
  () =>
  (_dispatch, getState, { adapters }) => {
    const { language } = selectPreferences(getState());
    i18n.changeLanguage(
      language === 'system' ? adapters.device.getLanguage() : language,
    );
  };

/** Unreadable preferences leave the defaults in place. */
export const loadPreferences =
  () =>
  async (dispatch, _getState, { adapters }) => {
    const preferences = await adapters.preferenceStorage
      .getItem(STORAGE_KEY)
      .then(JSON.parse)
      .catch(ignoreError);
    dispatch(preferencesChanged(preferences));
    dispatch(applyLanguage());
  };

export const savePreferences =
  changes =>
  (dispatch, getState, { adapters }) => {
    dispatch(preferencesChanged(changes));
    const json = JSON.stringify(selectPreferences(getState()));
    return adapters.preferenceStorage
      .setItem(STORAGE_KEY, json)
      .catch(showErrorToast);
  };

/** Gives the account the app's language, for its emails and notifications. Repeated at each connection. */
export const sendLanguage = () => async (dispatch, getState) => {
  const language = i18n.resolvedLanguage;
  if (selectUser(getState()).language === language) {
    return;
  }
  const { data: user } = await dispatch(
    accountApi.endpoints.updateAccount.initiate(
      { body: { language } },
      { track: false },
    ),
  );
  if (user) {
    dispatch(
      sessionRefreshed({ user, accessToken: selectAccessToken(getState()) }),
    );
  }
};

export const changeLanguage = language => dispatch => {
  dispatch(savePreferences({ language }));
  dispatch(applyLanguage());
  return dispatch(sendLanguage());
};
