import i18n from '../../src/i18n';
import { selectPreferences } from '../../src/redux/slices/preferencesSlice';
import { changeLanguage, savePreferences } from '../../src/sync/preferences';
import { signOut } from '../../src/sync/session';
import { acceptSocket, createPhone } from '../support/phone';
import { advanceTime, startStore } from '../support/startStore';

it('keeps the language and the theme after a sign-out and a restart', async () => {
  const phone = await createPhone();
  const store = await startStore(phone);
  await store.dispatch(changeLanguage('fr'));
  await store.dispatch(savePreferences({ colorScheme: 'dark' }));
  await store.dispatch(signOut());
  store.stop();

  const restartedStore = await startStore(phone);

  expect(i18n.resolvedLanguage).toBe('fr');
  expect(selectPreferences(restartedStore.getState()).colorScheme).toBe('dark');
});

it('sends a language chosen offline at the next connection', async () => {
  const phone = await createPhone();
  const store = await startStore(phone);
  await store.dispatch(changeLanguage('fr'));
  const updateAccount = jest.fn(({ body }) => ({ ...phone.user, ...body }));
  phone.api.setHandlers({ updateAccount });

  acceptSocket(phone);
  await advanceTime();

  expect(updateAccount.mock.calls).toMatchObject([
    [{ body: { language: 'fr' } }],
  ]);
});

it("starts in the phone's language when the preferences cannot be read", async () => {
  const phone = await createPhone({ user: null });
  phone.adapters.device.getLanguage = () => 'fr';
  phone.adapters.preferenceStorage.getItem = () =>
    Promise.reject(new Error('Database is locked'));
  await i18n.changeLanguage('en');

  await startStore(phone);

  expect(i18n.resolvedLanguage).toBe('fr');
});
