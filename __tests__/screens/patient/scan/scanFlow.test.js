import { screen } from '@testing-library/react-native';

import { buildProfile, SELF_PROFILE } from '../../../support/builders/profiles';
import { buildHomeSummary } from '../../../support/builders/home';
import { buildErrorResponse, buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp } from '../../../support/renderApp';
import { UPLOAD_HANDLERS } from '../../../support/scans';

const scanPages = async (pageCount, handlers) => {
  const phone = await renderApp({
    route: 'ScanCamera',
    handlers: { ...UPLOAD_HANDLERS, ...handlers },
  });
  await pressButton('Take photo');
  for (let count = 1; count < pageCount; count += 1) {
    await pressButton('Add page');
    await pressButton('Take photo');
  }
  return phone;
};

// The fake camera ends each photo with its sequence number.
const getUploadedPhotoNumbers = ({ api }) =>
  Promise.all(
    api
      .getRequests('uploadPrescriptionPage')
      .map(async ({ body }) =>
        new Uint8Array(await body.get('file').arrayBuffer()).at(-1),
      ),
  );

it('offers the gallery and the settings when the camera permission is denied', async () => {
  const { adapters } = await renderApp();
  adapters.permissions.setStatus('camera', 'blocked');

  await pressButton('Scan a prescription');

  expect(
    screen.getByRole('button', { name: 'Choose from gallery' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

it('offers no sixth page', async () => {
  await scanPages(5);

  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add page' })).toBeNull();
});

it.each([
  [['Move later'], [2, 1]],
  [['Remove page'], [2]],
  [
    ['Retake', 'Take photo'],
    [3, 2],
  ],
])(
  'uploads the pages as edited with %j',
  async (buttonNames, expectedNumbers) => {
    const phone = await scanPages(2);

    for (const name of ['Edit page 1', ...buttonNames, 'Save only']) {
      await pressButton(name);
    }

    expect(await getUploadedPhotoNumbers(phone)).toEqual(expectedNumbers);
  },
);

it('asks for a profile when the account has several', async () => {
  const profiles = [SELF_PROFILE, buildProfile()];
  await scanPages(1, {
    getHomeSummary: buildHomeSummary({ profiles }),
    listProfiles: buildPage(profiles),
  });

  await pressButton('Save only');

  expect(
    screen.getByText('Choose who this prescription is for.'),
  ).toBeOnTheScreen();
});

it('deletes the photos of a discarded scan', async () => {
  const { adapters } = await scanPages(2);

  await pressButton('Back');
  await pressButton('Discard');

  expect(adapters.temporaryFiles.getAllUris()).toEqual([]);
});

it('shows why the server rejected a draft', async () => {
  await scanPages(1, {
    uploadPrescriptionPage: () => buildErrorResponse(413, 'image_too_large'),
  });

  await pressButton('Save only');

  expect(screen.getByText(/larger than 3 MB/)).toBeOnTheScreen();
});
