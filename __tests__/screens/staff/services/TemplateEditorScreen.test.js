import { screen } from '@testing-library/react-native';

import { buildService } from '../../../support/builders/appointments';
import { buildPharmacist } from '../../../support/builders/users';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../support/renderApp';

const renderEditor = () =>
  renderApp({
    user: buildPharmacist(),
    route: 'TemplateEditor',
    params: { service: buildService() },
    handlers: {
      previewSlotTemplate: {
        slotCount: 16,
        firstWeekStarts: ['2099-01-13T09:15:00+01:00'],
        outsideOpeningHoursCount: 8,
        overlappingServiceNames: ['Asthma follow-up'],
      },
    },
  });

it('previews the slots with their warnings', async () => {
  await renderEditor();

  expect(screen.getByText('09:15')).toBeOnTheScreen();
  expect(screen.getByText(/Overlaps .*Asthma follow-up/)).toBeOnTheScreen();
  expect(screen.getByText(/8 slots fall outside/)).toBeOnTheScreen();
});

it('sends the edited template', async () => {
  const { api } = await renderEditor();

  await pressControl('checkbox', 'Wed');
  await typeText('Until', '1130');
  await typeText('Patients per slot', '3');
  await pressButton('Save');

  expect(api.getRequests('saveSlotTemplate')[0].body).toMatchObject({
    weekdays: [1, 2, 4, 5],
    intervals: [{ opens: '09:00', closes: '11:30' }],
    capacity: 3,
    endDate: null,
  });
});

it('refuses a capacity outside the range', async () => {
  const { api } = await renderEditor();

  await typeText('Patients per slot', '0');
  await pressButton('Save');

  expect(
    screen.getByText('Enter a whole number from 1 to 50.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('saveSlotTemplate')).toEqual([]);
});
