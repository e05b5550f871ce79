import { fillField, pressButton } from './locators';

/** Opens "Scan code" and shows it the QR code of `code`. */
export const scanCode = async (page, kind, code) => {
  await pressButton(page, 'Scan code');
  await fillField(page, 'QR payload', `arnica:${kind}:${code}`);
  await page.keyboard.press('Enter');
};

export const typeCode = async (page, text) => {
  await pressButton(page, 'Scan code');
  await fillField(page, 'Type the code', text);
  await pressButton(page, 'Find code');
};

/** Returns the code on a patient's screen, as it is displayed. */
export const readCode = page =>
  page.getByRole('img', { name: /^QR code/ }).innerText();
