import { act, screen } from '@testing-library/react-native';

import { resumeAfterMinutes } from '../../../support/background';
import { buildPharmacist } from '../../../support/builders/users';
import { buildErrorResponse } from '../../../support/fakeApi';
import {
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../support/renderApp';
import { advanceTime } from '../../../support/startStore';

const PAYLOAD = 'arnica:pickup:7KP4M3XD';

const openScanner = options =>
  renderApp({ user: buildPharmacist(), route: 'ScanCode', ...options });

it('sends one request for a code reported ten times in 300 ms', async () => {
  const { adapters, api } = await openScanner();

  for (let count = 0; count < 10; count++) {
    await act(async () => {
      adapters.codeScanner.emitScan(PAYLOAD);
      await advanceTime(30);
    });
  }

  expect(api.getRequests('lookUpCode')).toHaveLength(1);
});

it('retries a failed scan with the button', async () => {
  const { adapters, api } = await openScanner();
  await runAndSettle(() => adapters.codeScanner.emitScan(PAYLOAD));

  await pressButton('Find code');

  expect(api.getRequests('lookUpCode')[1].body).toEqual({ code: '7KP4 M3XD' });
});

it.each([
  [409, 'reservation_expired', /has expired/],
  [409, 'reservation_collected', /already collected/],
  [404, 'code_of_other_pharmacy', /another pharmacy/],
])('explains %i %s', async (status, code, expectedMessage) => {
  const { adapters } = await openScanner({
    handlers: { lookUpCode: () => buildErrorResponse(status, code) },
  });

  await runAndSettle(() => adapters.codeScanner.emitScan(PAYLOAD));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('sends no request for a foreign QR code', async () => {
  const { adapters, api } = await openScanner();

  await runAndSettle(() => adapters.codeScanner.emitScan('WIFI:S:Shop;;'));

  expect(screen.getByText('This QR code isn’t from Arnica.')).toBeOnTheScreen();
  expect(api.getRequests('lookUpCode')).toEqual([]);
});

it('offers typing and the settings when the camera is denied', async () => {
  await openScanner({
    adapters: { permissions: { request: async () => 'blocked' } },
  });

  expect(screen.getByText('Open settings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Type the code')).toBeOnTheScreen();
});

it('scans nothing behind the lock screen', async () => {
  const { adapters, api } = await openScanner();
  await runAndSettle(() => resumeAfterMinutes({ adapters }, 15));

  await runAndSettle(() => adapters.codeScanner.emitScan(PAYLOAD));

  expect(api.getRequests('lookUpCode')).toEqual([]);
});
