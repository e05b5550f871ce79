import { expect, test } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/services/settings';
import { listSeriousViolations } from './accessibility';
import { listTextLayoutFaults } from './textLayout';
import { listTexts } from './translations';

/** Resolves once the DOM has been still for 200 ms, or after 1.5 s for a screen that keeps moving, as a skeleton does. */
const waitForStableScreen = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, 200);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, 200);
        }).observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        setTimeout(resolve, 1500);
      }),
  );

/**
 * Writes `screenshots/<feature>/<name>.<project>.<colour scheme>.png` for each of `colorSchemes`.
 * A serious axe violation or a text that does not fit fails the test, which still runs to its end.
 */
export const captureScreen = async (
  page,
  name,
  colorSchemes = test.info().project.metadata.colorSchemes,
) => {
  const { file, project } = test.info();
  const outputDirectory = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    path.basename(file, '.screenshots.js'),
  );

  // A phone has no pointer that could leave a control hovered.
  await page.mouse.move(0, 0);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitForStableScreen(page);
    await page.screenshot({
      path: path.join(
        outputDirectory,
        `${name}.${project.name}.${colorScheme}.png`,
      ),
    });
    expect
      .soft(await listSeriousViolations(page), `axe on ${name}, ${colorScheme}`)
      .toEqual([]);
  }
  const labels = listTexts(project.use.locale);
  expect
    .soft(await listTextLayoutFaults(page, labels), `text layout of ${name}`)
    .toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
};
