import { pressButton } from './locators';

/** Starts on Home and ends on the review screen. */
export const scanPages = async (page, pageCount) => {
  await pressButton(page, 'Scan a prescription');
  await pressButton(page, 'Take photo');
  for (let count = 1; count < pageCount; count += 1) {
    await pressButton(page, 'Add page');
    await pressButton(page, 'Take photo');
  }
};

/** Ends on the confirmation screen. */
export const choosePharmacy = async (page, pharmacy) => {
  await pressButton(page, 'Send to pharmacy');
  await page.getByRole('searchbox').fill(pharmacy.name);
  await pressButton(page, new RegExp(pharmacy.name));
};
