import { readFile } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import { createHealthRecord } from '../dev/factories/healthRecords';
import { expect, test } from './support/fixtures';
import { getButton, openTab, pressButton } from './support/locators';
import { openPrintedPage } from './support/printer';

const MEASUREMENTS = {
  weight: '64',
  height: '170',
  blood_pressure: '128/79',
  heart_rate: '70',
  blood_glucose: '90',
  temperature: '37',
  peak_flow: '400',
};

const countPages = async bytes =>
  (await PDFDocument.load(bytes)).getPageCount();

/** One-line rows make the tallest page, since each has its own padding. */
const createOverflowingRecord = async patient => {
  for (let index = 0; index < 15; index += 1) {
    await createHealthRecord(patient, 'treatments', {
      name: '<b>x</b>',
      dosage: '1 tablet',
      startDate: '2025-01-01',
    });
    await createHealthRecord(patient, 'allergies', {
      substance: 'Latex',
      severity: 'mild',
    });
  }
  for (const [kind, value] of Object.entries(MEASUREMENTS)) {
    await createHealthRecord(patient, 'health-entries', {
      kind,
      value,
      recordedAt: new Date(),
    });
  }
};

test('the offline summary is one page, with names as typed', async ({
  openApp,
  patient,
}) => {
  await createOverflowingRecord(patient);
  const page = await openApp({ user: patient });
  await openTab(page, 'Health');
  await expect(getButton(page, 'PDF summary')).toBeVisible();
  await page.context().setOffline(true);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'PDF summary'),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
  const printedPage = await openPrintedPage(page);
  await expect(printedPage.getByText('<b>x</b>')).toHaveCount(11);
  expect(
    await countPages(await printedPage.pdf({ preferCSSPageSize: true })),
  ).toBe(1);
});
