/** A string matches the whole accessible name; use a RegExp for a part of it. */
export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const getHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

/** Presses a bottom tab or an underline tab, whose name may end in a count. */
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const pickDate = async (page, label, date) => {
  await page.getByRole('button', { name: label }).click();
  await page.locator('input[type="date"]').fill(date);
  await pressButton(page, 'Done');
};
