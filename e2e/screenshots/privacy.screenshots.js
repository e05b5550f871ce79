import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { test } from '../support/fixtures';
import { fillField, openTab, pressButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';

const SLOW_BYTES_PER_SECOND = 150_000;

/** Resolves `setThroughput(bytesPerSecond)`, where -1 removes the limit. */
const connectThrottle = async page => {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  return downloadThroughput =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      uploadThroughput: -1,
      downloadThroughput,
    });
};

test('export and deletion', { tag: '@fr' }, async ({ openApp, translate }) => {
  const user = PATIENT_LOGINS.camille;
  const page = await openApp({ user });
  await pressButton(page, translate('account:title'));
  await pressButton(page, translate('privacy:deletion.title'));
  await pressButton(page, translate('actions.continue'));
  await captureScreen(page, 'privacy-deletion-password');
  await page.mouse.click(160, 10);

  await pressButton(page, translate('privacy:deletion.exportFirst'));
  await page.getByText(translate('privacy:export.heading')).waitFor();
  await pressButton(page, translate('privacy:export.action'));
  await fillField(page, translate('auth:fields.password'), user.password);
  const setThroughput = await connectThrottle(page);
  await setThroughput(SLOW_BYTES_PER_SECOND);
  await pressButton(page, translate('privacy:export.confirm'));
  await page.getByText(translate('privacy:export.progressMessage')).waitFor();
  await captureScreen(page, 'privacy-export-progress');
  await setThroughput(-1);
  await page.getByText(translate('privacy:export.readyTitle')).waitFor();
  await captureScreen(page, 'privacy-export-ready');
});

test('export for staff', async ({ openApp }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  await openTab(page, 'Pharmacy');
  await pressButton(page, /Account/);
  await page.getByText(/To close a staff account/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-staff-account');
  await pressButton(page, 'Export my data');
  await page.getByText('Your staff account').waitFor();
  await captureScreen(page, 'privacy-staff-export');
});
