import { addListener } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';

import i18n from '../i18n';
import { selectDoseLogs, selectTreatments } from '../redux/selectors/doses';
import { buildReminderPlan } from '../utils/reminderPlan';
import { showErrorToast } from '../utils/toasts';

// The texts appear on the lock screen, so they name no medicine or person.
const buildReminders = state =>
  buildReminderPlan(
    selectTreatments(state),
    selectDoseLogs(state),
    new Date(),
  ).map(({ timestamp, warnsOfExpiry }) => ({
    timestamp,
    title: i18n.t('appName'),
    body: i18n.t(`doses:notification.${warnsOfExpiry ? 'expiring' : 'due'}`),
    data: { kind: 'dose_reminder' },
  }));

/** React Native has no event for a change of time zone. Returns the stop function. */
const watchUtcOffset = listener => {
  let previousOffset = new Date().getTimezoneOffset();
  const intervalId = setInterval(() => {
    const offset = new Date().getTimezoneOffset();
    if (offset !== previousOffset) {
      previousOffset = offset;
      listener();
    }
  }, millisecondsInMinute);
  return () => clearInterval(intervalId);
};

/** Keeps the phone's scheduled notifications equal to the reminder plan. Returns the stop function. */
export const scheduleDoseReminders =
  () =>
  (dispatch, getState, { adapters: { appState, notifier } }) => {
    let scheduledJson = null;

    const updateSchedule = async () => {
      const reminders = buildReminders(getState());
      const json = JSON.stringify(reminders);
      if (json === scheduledJson) {
        return;
      }
      scheduledJson = json;
      try {
        await notifier.replaceReminders(
          reminders,
          i18n.t('doses:notification.channel'),
        );
      } catch {
        scheduledJson = null;
        showErrorToast(i18n.t('doses:notification.failure'));
      }
    };

    const handleAppState = state => {
      if (state === 'active') {
        // A permission may have changed, which needs new alarms even for the same plan.
        scheduledJson = null;
        updateSchedule();
      }
    };

    i18n.on('languageChanged', updateSchedule);
    const stopFunctions = [
      () => i18n.off('languageChanged', updateSchedule),
      appState.subscribe(handleAppState),
      watchUtcOffset(updateSchedule),
      dispatch(
        addListener({
          predicate: (_action, state, previousState) =>
            selectTreatments(state) !== selectTreatments(previousState) ||
            selectDoseLogs(state) !== selectDoseLogs(previousState),
          effect: updateSchedule,
        }),
      ),
    ];
    updateSchedule();
    return () => stopFunctions.forEach(stop => stop());
  };
