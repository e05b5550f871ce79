import { openTab, pressButton } from './locators';

export const searchDirectory = async (page, text) => {
  await openTab(page, 'Pharmacies');
  await page.getByRole('searchbox').fill(text);
};

export const openPharmacy = async (page, pharmacy) => {
  await searchDirectory(page, pharmacy.name);
  await pressButton(page, new RegExp(pharmacy.name));
};
