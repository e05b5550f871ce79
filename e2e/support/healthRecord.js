import { expect } from '@playwright/test';
import { fillField, getButton, openTab, pressButton } from './locators';

export const openAllergies = async page => {
  await openTab(page, 'Health');
  await openTab(page, 'Allergies');
  await expect(
    page.getByRole('tab', { name: 'Allergies', selected: true }),
  ).toBeVisible();
};

const waitForList = page => expect(getButton(page, 'Save')).toBeHidden();

const saveSeverity = async (page, severity) => {
  await page.getByRole('radio', { name: severity }).click();
  await pressButton(page, 'Save');
  await waitForList(page);
};

export const addAllergy = async (page, substance, severity) => {
  await pressButton(page, 'Add');
  await fillField(page, 'Substance', substance);
  await saveSeverity(page, severity);
};

export const editAllergy = async (page, substance, severity) => {
  await pressButton(page, new RegExp(substance));
  await saveSeverity(page, severity);
};

export const deleteAllergy = async (page, substance) => {
  await pressButton(page, new RegExp(substance));
  await pressButton(page, 'Delete allergy');
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Add')).toBeVisible();
};

/** Resolves the listed allergies as `{ [substance]: severity }`. Each substance must be one word. */
export const readAllergies = async page => {
  const texts = await getButton(page, /Mild|Moderate|Severe/).allInnerTexts();
  return Object.fromEntries(
    texts.map(text => {
      const [substance, severity] = text.match(/\w+/g);
      return [substance, severity.toLowerCase()];
    }),
  );
};
