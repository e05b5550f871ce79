import { screen } from '@testing-library/react-native';

import {
  buildAllergy,
  buildHealthChanges,
  buildHealthEntry,
  buildTreatment,
} from '../../../support/builders/healthRecords';
import { buildHomeSummary } from '../../../support/builders/home';
import { buildProfile, SELF_PROFILE } from '../../../support/builders/profiles';
import {
  buildErrorResponse,
  buildPage,
  failConnection,
} from '../../../support/fakeApi';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../support/renderApp';

const renderTab = async (tabName, records = [], handlers) => {
  const phone = await renderApp({
    handlers: {
      listHealthRecordChanges: buildHealthChanges(records),
      ...handlers,
    },
  });
  await pressControl('tab', 'Health');
  await pressControl('tab', tabName);
  return phone;
};

const buildProfileHandlers = profiles => ({
  listProfiles: buildPage(profiles),
  getHomeSummary: buildHomeSummary({ profiles }),
});

const addWeight = async text => {
  await pressButton('Add');
  await typeText('Weight (kg)', text);
  await pressButton('Save');
};

it("shows only the selected profile's records", async () => {
  const child = buildProfile();
  await renderTab(
    'Allergies',
    [
      buildAllergy(),
      buildAllergy({ substance: 'Peanuts', profileId: child.id }),
    ],
    buildProfileHandlers([SELF_PROFILE, child]),
  );

  await pressControl('radio', 'Léo');

  expect(screen.getByText('Peanuts')).toBeOnTheScreen();
  expect(screen.queryByText('Penicillin')).toBeNull();
});

it('asks for a profile when the account has none', async () => {
  await renderTab('Treatments', [], buildProfileHandlers([]));

  expect(
    screen.getByRole('button', { name: 'Create my profile' }),
  ).toBeOnTheScreen();
});

it('shows an error, not an empty record, when the first sync fails', async () => {
  await renderTab('Allergies', [], { listHealthRecordChanges: failConnection });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No allergies recorded')).toBeNull();
});

it('gives the time of the last sync while offline', async () => {
  const { adapters } = await renderTab('Allergies');

  await runAndSettle(() => adapters.connectivity.setOnline(false));

  expect(screen.getByText(/Last updated \w+, \d\d:\d\d/)).toBeOnTheScreen();
});

it.each(['64,2', '64.2'])('saves the typed weight %s', async text => {
  const { api } = await renderTab('Measurements');

  await addWeight(text);

  expect(screen.getByRole('button', { name: /64\.2 kg/ })).toHaveTextContent(
    /Waiting to sync/,
  );
  expect(api.getRequests('saveHealthEntry')[0].body).toMatchObject({
    kind: 'weight',
    value: '64.2',
  });
});

it('refuses an implausible weight and names the range', async () => {
  await renderTab('Measurements');

  await addWeight('642');

  expect(screen.getByText(/from 0.3 to 500 kg/)).toBeOnTheScreen();
});

it('saves a blood pressure after an invalid value of another kind', async () => {
  await renderTab('Measurements');
  await addWeight('642');

  await pressControl('radio', 'Blood pressure');
  await typeText('Systolic (mmHg)', '128');
  await typeText('Diastolic (mmHg)', '79');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: /128\/79 mmHg/ }),
  ).toBeOnTheScreen();
});

it('describes the trend chart from oldest to newest', async () => {
  await renderTab('Measurements', [
    buildHealthEntry(),
    buildHealthEntry({ value: '66', recordedAt: '2024-11-04T12:00:00Z' }),
  ]);

  expect(
    screen.getByLabelText(
      'Chart from 66 kg (4 Nov 2024) to 64.2 kg (4 Jan 2025)',
    ),
  ).toBeOnTheScreen();
});

it('makes a treatment current again when its end date is removed', async () => {
  await renderTab('Treatments', [buildTreatment({ endDate: '2025-01-08' })]);

  await pressButton(/Amlodipine/);
  await pressControl('switch', 'Has an end date');
  await pressButton('Save');

  expect(screen.getByText('Current')).toBeOnTheScreen();
  expect(screen.queryByText('Ended')).toBeNull();
});

it('sends nothing for an unchanged form', async () => {
  const { api } = await renderTab('Allergies', [buildAllergy()]);

  await pressButton(/Penicillin/);
  await pressButton('Save');

  expect(api.getRequests('saveAllergy')).toEqual([]);
});

it('deletes a record without a connection', async () => {
  await renderTab('Allergies', [buildAllergy()]);

  await pressButton(/Penicillin/);
  await pressButton('Delete allergy');
  await pressButton('Delete');

  expect(screen.getByText('No allergies recorded')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync: 1 deletion')).toBeOnTheScreen();
});

it('keeps a refused entry and says why', async () => {
  await renderTab('Measurements', [], {
    saveHealthEntry: () =>
      buildErrorResponse(422, 'too_many_health_records', { maxRecords: 20000 }),
  });

  await addWeight('64');

  expect(screen.getByRole('button', { name: /64 kg/ })).toHaveTextContent(
    /Not saved/,
  );
  expect(screen.getByText(/20000 health records at most/)).toBeOnTheScreen();
});
