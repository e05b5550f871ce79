import { exceedLockTimeout } from './support/appLock';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pressButton,
} from './support/locators';
import { relaunchApp, setAppState } from './support/phone';

test('biometrics unlock offline and return to the same screen', async ({
  openApp,
  patient,
}) => {
  const page = await openApp({ user: patient });
  await openTab(page, 'Prescriptions');
  const content = page.getByText('No prescriptions yet');
  await content.waitFor();
  await page.context().setOffline(true);
  await exceedLockTimeout(page);
  await setAppState(page, 'active');
  await expect(content).toBeHidden();

  await pressButton(page, 'Touch the sensor');

  await expect(content).toBeVisible();
});

test('a shared phone asks for the password after a restart', async ({
  openApp,
  patient,
}) => {
  const page = await openApp({ user: patient });
  await pressButton(page, 'Account');
  await page.getByRole('switch', { name: 'Biometrics or passcode' }).click();
  await exceedLockTimeout(page);
  await relaunchApp(page);

  await fillField(page, 'Password', patient.password);
  await expect(getButton(page, /biometrics/)).toBeHidden();
  await pressButton(page, 'Unlock');

  await expect(getHeading(page, 'Hello, Camille')).toBeVisible();
});
