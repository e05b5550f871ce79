import { screen } from '@testing-library/react-native';

import { buildAdvice } from '../../../support/builders/pharmacies';
import { buildPharmacist } from '../../../support/builders/users';
import { buildPage, failConnection } from '../../../support/fakeApi';
import { pressButton, renderApp, typeText } from '../../../support/renderApp';

const buildLocalInstant = time => new Date(`2099-03-01T${time}`).toISOString();

const SCHEDULED_ADVICE = buildAdvice({
  status: 'scheduled',
  publishedAt: buildLocalInstant('08:00'),
  expiresAt: buildLocalInstant('20:00'),
});

const openEditor = async (buttonName, handlers) => {
  const phone = await renderApp({
    user: buildPharmacist(),
    route: 'StaffAdviceList',
    handlers: {
      listStaffAdvice: buildPage([SCHEDULED_ADVICE]),
      saveAdvice: SCHEDULED_ADVICE,
      ...handlers,
    },
  });
  await pressButton(buttonName);
  return phone;
};

it('previews the unsaved text', async () => {
  await openEditor(/winter/);
  await typeText('Title', 'Pollen season');

  await pressButton('Preview');

  expect(
    screen.getByRole('heading', { name: 'Pollen season' }),
  ).toBeOnTheScreen();
});

it('schedules in the time zone of the phone', async () => {
  const { api } = await openEditor(/winter/);
  await typeText('Publication time', '9h15');

  await pressButton('Save');

  expect(api.getRequests('saveAdvice')[0].body.publishedAt).toBe(
    buildLocalInstant('09:15'),
  );
});

it('refuses an expiry before the publication', async () => {
  await openEditor(/winter/);
  await typeText('Expiry time', '7');

  await pressButton('Save');

  expect(
    screen.getByText('The expiry must come after the publication.'),
  ).toBeOnTheScreen();
});

it('retries a failed save with the same id and text', async () => {
  const { api } = await openEditor('Write an article', {
    saveAdvice: failConnection,
  });
  await typeText('Title', 'Pollen season');
  await typeText('Text', 'Keep the windows shut.');

  await pressButton('Publish');
  await pressButton('Publish');

  const [firstRequest, secondRequest] = api.getRequests('saveAdvice');
  expect(secondRequest).toMatchObject({
    params: firstRequest.params,
    body: firstRequest.body,
  });
});

it('deletes an article after a confirmation', async () => {
  const { api } = await openEditor(/winter/, { deleteAdvice: () => undefined });

  await pressButton('Delete article');
  await pressButton('Delete');

  expect(api.getRequests('deleteAdvice')).toMatchObject([
    { params: { adviceId: SCHEDULED_ADVICE.id } },
  ]);
});
