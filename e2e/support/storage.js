import { expect } from '@playwright/test';

/** Resolves the data of the signed-in patient's offline record `key`, or undefined. */
export const readOfflineRecord = (page, key) =>
  page.evaluate(recordKey => {
    const name = Object.keys(sessionStorage).find(itemName =>
      itemName.endsWith(':offlineRecords'),
    );
    return JSON.parse(sessionStorage.getItem(name))?.[recordKey]?.data;
  }, key);

export const waitForOfflineRecords = async (page, keys) => {
  for (const key of keys) {
    await expect.poll(() => readOfflineRecord(page, key), key).toBeDefined();
  }
};

export const waitForPageFiles = (page, { pages }) =>
  // The last page at full size is the last download.
  expect
    .poll(() =>
      page.evaluate(
        async pageId => Boolean(await caches.match(`/page.${pageId}.full`)),
        pages.at(-1).id,
      ),
    )
    .toBe(true);
