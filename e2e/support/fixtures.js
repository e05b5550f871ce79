import { test as baseTest, expect } from '@playwright/test';
import {
  createPatient,
  createPharmacist,
  signIn,
} from '../../dev/factories/accounts';
import { createPharmacy } from '../../dev/factories/pharmacies';
import { createPrescription } from '../../dev/factories/prescriptions';
import { createProfile } from '../../dev/factories/profiles';
import { connectToDatabase } from '../../dev/services/database';
import { readEmailedCode } from '../../dev/services/mailInbox';
import { getEnvironment } from './environment';
import { emulateFontScale } from './fontScale';
import { launchApp, submitSignIn } from './phone';
import { createTranslator } from './translations';

export { expect };

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  backend: [
    ({}, provide) => provide(getEnvironment().backend),
    { scope: 'worker' },
  ],

  database: [
    async ({ backend }, provide) => {
      const connection = await connectToDatabase(backend.databaseUrl);
      await provide(connection);
      await connection.end();
    },
    { scope: 'worker' },
  ],

  factory: ({ backend, database }, provide) =>
    provide({
      createPatient: options => createPatient(backend, options),
      createPharmacist: options => createPharmacist(backend, options),
      createPharmacy: fields => createPharmacy({ backend, database }, fields),
      createPrescription,
      createProfile,
      signIn: login => signIn(backend, login),
    }),

  patient: async ({ factory }, provide) =>
    provide(await factory.createPatient()),

  pharmacy: async ({ factory }, provide) =>
    provide(await factory.createPharmacy()),

  pharmacist: async ({ factory, pharmacy }, provide) =>
    provide(await factory.createPharmacist({ pharmacy })),

  readEmailedCode: ({ backend }, provide) =>
    provide(address => readEmailedCode(backend, address)),

  translate: ({ locale }, provide) => provide(createTranslator(locale)),

  openApp: async ({ browser, fontScale, locale: defaultLocale }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async ({
        user,
        permissions = {},
        locale = defaultLocale,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({ locale, ...contextOptions });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error =>
          pageErrors.push(error.stack || error.message),
        );
        // Redux Toolkit and React catch errors and log them. Chromium's own network messages have no arguments.
        page.on('console', message => {
          if (message.type() === 'error' && message.args().length > 0) {
            pageErrors.push(message.text());
          }
        });
        if (fontScale !== 1) {
          await emulateFontScale(page, fontScale);
        }
        await launchApp(page, permissions);
        if (user) {
          await submitSignIn(page, user, locale);
        }
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'errors in the app').toEqual([]);
  },
});
