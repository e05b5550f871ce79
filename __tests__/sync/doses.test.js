import { selectDoseLogs } from '../../src/redux/selectors/doses';
import { selectOutboxEntries } from '../../src/redux/slices/outboxSlice';
import { logDose } from '../../src/sync/doseLogs';
import { saveHealthRecord } from '../../src/sync/healthRecords';
import { deleteProfile } from '../../src/sync/profiles';
import { signOut } from '../../src/sync/session';
import { formatTime } from '../../src/utils/dates';
import {
  buildHealthChanges,
  buildReminder,
  buildTreatment,
} from '../support/builders/healthRecords';
import { buildErrorResponse, failConnection } from '../support/fakeApi';
import { createPhone } from '../support/phone';
import { advanceTime, startStore } from '../support/startStore';
import { setTimeZone } from '../support/timeZone';

const TODAY = '2027-01-11';
const treatment = buildTreatment({
  endDate: TODAY,
  reminder: buildReminder(['16:00']),
});
const dose = {
  treatmentId: treatment.id,
  treatment,
  date: TODAY,
  time: '16:00',
};

const launchPhone = async (record = treatment) => {
  jest.setSystemTime(new Date(`${TODAY}T06:00`));
  const phone = await createPhone({
    handlers: {
      listHealthRecordChanges: buildHealthChanges([record]),
      deleteProfile: () => {},
    },
  });
  const store = await startStore(phone);
  phone.api.setHandlers({ listHealthRecordChanges: failConnection });
  return { phone, store };
};

const getReminders = phone => phone.adapters.notifier.getScheduledReminders();

const listReminderTimes = phone =>
  getReminders(phone).map(({ timestamp }) => formatTime(timestamp));

const runAction = (store, action) => {
  store.dispatch(action);
  return advanceTime();
};

it('schedules a notification that names no medicine or person', async () => {
  const { phone } = await launchPhone();

  expect(getReminders(phone)).toEqual([
    {
      timestamp: Date.parse(`${TODAY}T16:00`),
      title: 'Arnica',
      body: 'It’s time for a dose.',
      data: { kind: 'dose_reminder' },
    },
  ]);
});

it('has one notification after a reminder moves from 16:00 to 17:50 offline', async () => {
  const { phone, store } = await launchPhone();

  await runAction(
    store,
    saveHealthRecord({ ...treatment, reminder: buildReminder(['17:50']) }),
  );

  expect(listReminderTimes(phone)).toEqual(['17:50']);
});

it.each([
  [
    'the treatment ends',
    saveHealthRecord({ ...treatment, endDate: '2027-01-10' }),
  ],
  ['the profile is deleted', deleteProfile(treatment.profileId)],
  ['sign-out', signOut()],
  ['the dose is taken early', logDose(dose, 'taken')],
])('has no reminder after %s', async (_event, action) => {
  const { phone, store } = await launchPhone();

  await runAction(store, action);

  expect(getReminders(phone)).toEqual([]);
});

it('keeps the local time after a change of time zone', async () => {
  const { phone } = await launchPhone();

  setTimeZone('Europe/Paris');
  await advanceTime(60_000);

  expect(getReminders(phone)[0].timestamp).toBe(
    Date.parse(`${TODAY}T16:00+01:00`),
  );
});

it('extends the plan on a return to the foreground', async () => {
  const { phone } = await launchPhone({ ...treatment, endDate: null });

  jest.setSystemTime(new Date('2027-02-01T06:00'));
  phone.adapters.appState.setState('active');
  await advanceTime();

  expect(getReminders(phone).at(-1).timestamp).toBe(
    Date.parse('2027-04-01T16:00'),
  );
});

it('keeps an unsent log across a relaunch', async () => {
  const { phone, store } = await launchPhone();
  await runAction(store, logDose(dose, 'taken'));

  store.stop();
  const relaunchedStore = await startStore(phone);

  expect(selectDoseLogs(relaunchedStore.getState())).toMatchObject([
    { status: 'taken' },
  ]);
});

it("adopts another carer's more recent log", async () => {
  const { phone, store } = await launchPhone();
  phone.api.setHandlers({
    saveDoseLog: ({ body }) => ({ ...body, status: 'skipped' }),
  });

  await runAction(store, logDose(dose, 'taken'));

  expect(selectDoseLogs(store.getState())).toMatchObject([
    { status: 'skipped' },
  ]);
});

it('drops the log of a treatment that another phone deleted', async () => {
  const { phone, store } = await launchPhone();
  phone.api.setHandlers({
    saveDoseLog: () => buildErrorResponse(404, 'not_found'),
  });

  await runAction(store, logDose(dose, 'taken'));

  expect(selectOutboxEntries(store.getState())).toEqual([]);
});
