import fs from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { fillField, pressButton } from './support/locators';

test(
  'a deleted account cannot sign in',
  { tag: '@check-12' },
  async ({ factory, openApp, patient, pharmacist }) => {
    await factory.createPrescription({ patient, pharmacist, status: 'sent' });
    const staffPage = await openApp({ user: pharmacist });
    await expect(staffPage.getByText('Camille Martin')).toBeVisible();
    const page = await openApp({ user: patient });
    await pressButton(page, 'Account');
    await pressButton(page, 'Delete my account');
    await pressButton(page, 'Continue');
    const readStorage = () =>
      page.evaluate(() => JSON.stringify(sessionStorage));
    expect(await readStorage()).toContain('Camille');
    await fillField(page, 'Password', patient.password);
    await pressButton(page, 'Delete account');
    await expect(
      page.getByText('Your account is closed').first(),
    ).toBeVisible();

    await pressButton(page, 'Sign in');
    await fillField(page, 'Email', patient.email);
    await fillField(page, 'Password', patient.password);
    await page.keyboard.press('Enter');

    await expect(
      page.getByText('Account scheduled for deletion'),
    ).toBeVisible();
    await expect(staffPage.getByText('Camille Martin')).toBeHidden();
    expect(await readStorage()).not.toContain('Camille');
  },
);

test('the export reaches the share sheet with its images', async ({
  factory,
  openApp,
  patient,
}) => {
  await factory.createPrescription({ patient, title: 'Asthma', pageCount: 2 });
  const page = await openApp({ user: patient });
  await pressButton(page, 'Account');
  await pressButton(page, 'Export my data');
  await pressButton(page, 'Create my file');
  await fillField(page, 'Password', patient.password);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);

  const image = { jpegBase64: expect.stringMatching(/^\/9j\//) };
  expect(JSON.parse(await fs.readFile(await download.path()))).toMatchObject({
    account: [{ email: patient.email }],
    prescriptions: [{ title: 'Asthma' }],
    images: [image, image],
  });
});
