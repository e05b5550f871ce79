import { screen } from '@testing-library/react-native';

import { createFakeNotifier } from '../../../../dev/fakes/notifications';
import { getTodayDate } from '../../../../src/utils/dates';
import {
  buildHealthChanges,
  buildReminder,
  buildTreatment,
} from '../../../support/builders/healthRecords';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../support/renderApp';

const treatment = buildTreatment({ reminder: buildReminder(['08:00']) });

const renderWithTreatments = (records, options) =>
  renderApp({
    route: 'Today',
    handlers: { listHealthRecordChanges: buildHealthChanges(records) },
    ...options,
  });

const renderForm = () =>
  renderWithTreatments([treatment], {
    route: 'HealthRecordForm',
    params: {
      type: 'treatment',
      profileId: treatment.profileId,
      recordId: treatment.id,
    },
  });

it('shows an empty state without reminders', async () => {
  await renderWithTreatments([buildTreatment()]);

  expect(screen.getByText('No doses on this day')).toBeOnTheScreen();
});

it('counts a dose taken offline in the week strip', async () => {
  await renderWithTreatments([treatment]);

  await pressButton(/^Take, Amlodipine/);

  expect(screen.getByRole('radio', { name: /1 of 1 taken/ })).toBeChecked();
});

it('undoes a skipped dose', async () => {
  await renderWithTreatments([treatment]);
  await pressButton(/^Skip, Amlodipine/);

  await pressButton(/^Undo, Amlodipine/);

  expect(screen.getByText('1 dose left to mark')).toBeOnTheScreen();
});

it('shows no missed dose before the reminder was set', async () => {
  const reminder = buildReminder(['08:00'], { effectiveDate: getTodayDate() });

  await renderWithTreatments([{ ...treatment, reminder }]);

  expect(screen.getAllByRole('radio', { name: /No doses/ })).toHaveLength(6);
});

it('warns when exact alarms are not allowed', async () => {
  const notifier = {
    ...createFakeNotifier(),
    canScheduleExactly: async () => false,
  };

  await renderWithTreatments([treatment], { adapters: { notifier } });

  expect(screen.getByText('Reminders may arrive late')).toBeOnTheScreen();
});

it('opens from a pressed reminder without a request to mark it as read', async () => {
  const { adapters, api } = await renderWithTreatments([treatment], {
    route: null,
  });

  await runAndSettle(() =>
    adapters.notifier.pressNotification({ kind: 'dose_reminder' }),
  );

  expect(screen.getByText('0 of 1 taken')).toBeOnTheScreen();
  expect(api.getRequests('markNotificationRead')).toEqual([]);
});

it('saves sorted times and the chosen weekdays', async () => {
  const { api } = await renderForm();

  await pressButton('Add a time');
  await typeText('Time 2', '630');
  await pressControl('checkbox', 'Sun');
  await pressButton('Save');

  expect(api.getRequests('saveTreatment')[0].body.reminder).toEqual({
    times: ['06:30', '08:00'],
    weekdays: [1, 2, 3, 4, 5, 6],
    effectiveDate: getTodayDate(),
  });
});

it('refuses the same time twice', async () => {
  await renderForm();

  await pressButton('Add a time');
  await typeText('Time 2', '8');
  await pressButton('Save');

  expect(
    screen.getByText('This time is already in the list.'),
  ).toBeOnTheScreen();
});
