import { expect } from '@playwright/test';
import { getEnvironment } from './environment';
import { getPreviewFilePath } from './preview';
import { createTranslator } from './translations';

export const launchApp = async (page, permissions) => {
  const { backend, previewUrl } = getEnvironment();
  await page.addInitScript(statuses => {
    Object.entries(statuses).forEach(([name, status]) =>
      sessionStorage.setItem(`permissions:${name}`, status),
    );
  }, permissions);
  await page.goto(`${previewUrl}/?apiUrl=${backend.apiUrl}`);
};

/** Signs in from the Welcome screen. */
export const submitSignIn = async (
  page,
  { email, password },
  locale = 'en',
) => {
  const translate = createTranslator(locale);
  await page
    .getByRole('button', { name: translate('auth:actions.signIn') })
    .click();
  await page
    .getByLabel(translate('auth:fields.email'), { exact: true })
    .fill(email);
  const passwordField = page.getByLabel(translate('auth:fields.password'), {
    exact: true,
  });
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
};

/** Kills and restarts the app, with its storage intact. */
export const relaunchApp = async page => {
  // A phone has the app installed, so its files must load while the context is offline.
  await page.route(`${getEnvironment().previewUrl}/**`, route =>
    route.fulfill({ path: getPreviewFilePath(route.request().url()) }),
  );
  // Chromium treats a page served by a route as a public site, which needs this permission to call the API.
  await page.context().grantPermissions(['local-network-access']);
  await page.reload();
};

/** Moves the app to the `background` or back to `active`. */
export const setAppState = (page, state) =>
  page.evaluate(isHidden => {
    Object.defineProperty(document, 'hidden', {
      configurable: true,
      value: isHidden,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state === 'background');

/** Locates the banner of the latest system notification. */
export const getNotification = page => page.getByTestId('system-notification');

/** Presses `button`, which opens the gallery, and picks `files`: paths or `{name, mimeType, buffer}`. */
export const pickFromGallery = async (button, files) => {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
};
