import { createHash } from 'node:crypto';
import { expect, test } from './support/fixtures';
import {
  addAllergy,
  deleteAllergy,
  editAllergy,
  openAllergies,
  readAllergies,
} from './support/healthRecord';
import { relaunchApp, submitSignIn } from './support/phone';
import { readOfflineRecord } from './support/storage';

const SEEDS = (process.env.ARNICA_E2E_SEEDS ?? '1,2').split(',');
const STEP_COUNT = 30;
// Few records make the two phones edit the same ones.
const MAX_RECORD_COUNT = 3;
const SEVERITIES = ['mild', 'moderate', 'severe'];
const CLOCK_SKEWS_MS = [-3_600_000, 7_200_000];

/** Returns a function that picks an element of an array, in a sequence that `seed` determines. */
const createPicker = seed => {
  let callCount = 0;
  return items => {
    callCount += 1;
    const hash = createHash('sha256').update(`${seed}:${callCount}`).digest();
    return items[hash.readUInt32BE() % items.length];
  };
};

const openPhone = async (openApp, patient, clockSkewMs) => {
  const page = await openApp({ reducedMotion: 'reduce' });
  await page.addInitScript(skewMs => {
    const getSystemTime = Date.now;
    Date.now = () => getSystemTime() + skewMs;
  }, clockSkewMs);
  await relaunchApp(page);
  await submitSignIn(page, patient);
  await openAllergies(page);
  await expect(page.getByText('No allergies recorded')).toBeVisible();
  return page;
};

/** Lets the next edit reach the server and drops its response, so that the phone replays it. */
const dropNextResponse = page =>
  page.route(
    '**/allergies/*',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

/** Goes online until the phone has pulled once, which can cut its outbox off at any point. */
const connectBriefly = async page => {
  const response = page.waitForResponse('**/health-records?*');
  await page.context().setOffline(false);
  await response;
  await page.context().setOffline(true);
  // The restart also ends requests in flight, which would change the list during the next step.
  await relaunchApp(page);
  await openAllergies(page);
};

/** Makes a random edit, and applies it to `expected`, the outcome of all edits in real-time order. */
const editRandomRecord = async (page, pickItem, expected, newSubstance) => {
  const allergies = await readAllergies(page);
  const substances = Object.keys(allergies).sort();
  if (substances.length < MAX_RECORD_COUNT) {
    expected[newSubstance] = pickItem(SEVERITIES);
    return addAllergy(page, newSubstance, expected[newSubstance]);
  }

  const substance = pickItem(substances);
  if (pickItem(['edit', 'edit', 'edit', 'delete']) === 'delete') {
    delete expected[substance];
    return deleteAllergy(page, substance);
  }
  expected[substance] = pickItem(
    SEVERITIES.filter(severity => severity !== allergies[substance]),
  );
  return editAllergy(page, substance, expected[substance]);
};

/** Resolves the phone's estimate of the server's time, with which it dates an edit. */
const readEditTime = async page => {
  const { clockOffsetMs } = await readOfflineRecord(page, 'healthRecords');
  return clockOffsetMs + (await page.evaluate(() => Date.now()));
};

const readServerAllergies = async patient => {
  const { items } = await patient.api.get('/allergies?limit=100');
  return Object.fromEntries(items.map(item => [item.substance, item.severity]));
};

for (const seed of SEEDS) {
  test(`two phones with wrong clocks converge on the latest edits (seed ${seed})`, async ({
    openApp,
    patient,
  }) => {
    test.slow();
    const pickItem = createPicker(seed);
    const pages = await Promise.all(
      CLOCK_SKEWS_MS.map(skewMs => openPhone(openApp, patient, skewMs)),
    );
    const expected = {};
    let lastEditTime = 0;
    // An estimate can be off by a request's duration, so two edits that are closer than that have no defined order.
    const editInOrder = async (page, newSubstance) => {
      await expect.poll(() => readEditTime(page)).toBeGreaterThan(lastEditTime);
      await editRandomRecord(page, pickItem, expected, newSubstance);
      lastEditTime = await readEditTime(page);
    };
    for (let index = 0; index < MAX_RECORD_COUNT; index += 1) {
      await editInOrder(pages[0], `Initial${index}x`);
    }
    await expect.poll(() => readAllergies(pages[1])).toEqual(expected);
    await Promise.all(pages.map(page => page.context().setOffline(true)));

    for (let step = 0; step < STEP_COUNT; step += 1) {
      const page = pickItem(pages);
      const action = pickItem([
        'connect',
        'dropResponse',
        ...Array(6).fill('edit'),
      ]);
      if (action === 'dropResponse') {
        await dropNextResponse(page);
      }
      await (action === 'edit'
        ? editInOrder(page, `Added${step}x`)
        : connectBriefly(page));
    }
    for (const page of pages) {
      // Unused drops could exhaust the outbox's three retries.
      await page.unrouteAll({ behavior: 'wait' });
      await page.context().setOffline(false);
    }

    await expect.poll(() => readServerAllergies(patient)).toEqual(expected);
    for (const page of pages) {
      await expect(page.getByText('Waiting to sync')).toHaveCount(0);
      await expect.poll(() => readAllergies(page)).toEqual(expected);
    }
  });
}
