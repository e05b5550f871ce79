import { createFakeAsyncStorage } from '../../dev/fakes/storage';
import { selectIsLocked } from '../../src/redux/slices/lockSlice';
import {
  selectIsDeviceUnlockEnabled,
  setDeviceUnlock,
} from '../../src/sync/deviceUnlock';
import { signOut, startSession } from '../../src/sync/session';
import {
  resumeAfterMinutes,
  shiftClock,
  shiftWallClock,
} from '../support/background';
import {
  buildPatient,
  buildPharmacist,
  buildSession,
} from '../support/builders/users';
import { createPhone } from '../support/phone';
import { advanceTime, startStore } from '../support/startStore';

const signIn = async (user = buildPatient(), adapters) => {
  const phone = await createPhone({
    user: null,
    adapters,
    handlers: { refreshSession: buildSession(user) },
  });
  const store = await startStore(phone);
  await store.dispatch(startSession(buildSession(user)));
  return { phone, store, user };
};

const relaunchApp = async (phone, store) => {
  store.stop();
  return (await startStore(phone)).getState();
};

describe.each([
  [14, false],
  [16, true],
  [-60, true],
])(
  'when the clock moves by %i minutes in the background',
  (minutes, expected) => {
    it(`isLocked is ${expected} on resume`, async () => {
      const { phone, store } = await signIn();

      resumeAfterMinutes(phone, minutes);

      expect(selectIsLocked(store.getState())).toBe(expected);
    });

    it(`isLocked is ${expected} after a restart`, async () => {
      const { phone, store } = await signIn();
      phone.adapters.appState.setState('background');

      shiftClock(minutes);

      expect(selectIsLocked(await relaunchApp(phone, store))).toBe(expected);
    });
  },
);

describe('when the wall clock is set back to hide a night asleep', () => {
  const sleepAndSetClockBack = phone => {
    phone.adapters.appState.setState('background');
    shiftClock(480);
    shiftWallClock(phone, -479);
  };

  it('locks on resume', async () => {
    const { phone, store } = await signIn();
    sleepAndSetClockBack(phone);

    phone.adapters.appState.setState('active');

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it('locks after a restart', async () => {
    const { phone, store } = await signIn();

    sleepAndSetClockBack(phone);

    expect(selectIsLocked(await relaunchApp(phone, store))).toBe(true);
  });

  it('locks after a reboot that has reached a similar uptime', async () => {
    const { phone, store } = await signIn();
    const lastUptimeMs = phone.adapters.device.getUptimeMs();
    sleepAndSetClockBack(phone);

    phone.adapters.device.getUptimeMs = () => lastUptimeMs + 5 * 60_000;

    expect(selectIsLocked(await relaunchApp(phone, store))).toBe(true);
  });
});

it('locks when the stored time is a bare wall time, as version 1.0 wrote it', async () => {
  const phone = await createPhone();
  await phone.adapters.preferenceStorage.setItem(
    'last-active-time',
    String(Date.now()),
  );

  const store = await startStore(phone);

  expect(selectIsLocked(store.getState())).toBe(true);
});

it('does not count time in the foreground', async () => {
  const { phone, store } = await signIn();

  await advanceTime(20 * 60_000);

  expect(selectIsLocked(await relaunchApp(phone, store))).toBe(false);
});

it('stays locked after a second resume, a clock change and a restart', async () => {
  const { phone, store } = await signIn();
  resumeAfterMinutes(phone, 16);

  shiftClock(-15);
  resumeAfterMinutes(phone, 0);

  expect(selectIsLocked(await relaunchApp(phone, store))).toBe(true);
});

it('requires the password for a session that outlived an uninstall', async () => {
  const { phone, store } = await signIn();
  const adapters = {
    ...phone.adapters,
    preferenceStorage: createFakeAsyncStorage(),
  };

  const state = await relaunchApp({ adapters }, store);

  expect(selectIsLocked(state)).toBe(true);
  expect(selectIsDeviceUnlockEnabled(state)).toBe(false);
});

it.each([
  [true, 'a patient', buildPatient(), true],
  [false, 'a pharmacist', buildPharmacist(), true],
  [false, 'a phone without a passcode', buildPatient(), false],
])(
  'device unlock defaults to %s for %s',
  async (expected, _case, user, isAvailable) => {
    const { store } = await signIn(user, {
      deviceAuthentication: { isAvailable: async () => isAvailable },
    });

    expect(selectIsDeviceUnlockEnabled(store.getState())).toBe(expected);
  },
);

it('keeps device unlock off across a sign-out', async () => {
  const { store, user } = await signIn();
  await store.dispatch(setDeviceUnlock(user.id, false));

  await store.dispatch(signOut());
  await store.dispatch(startSession(buildSession(user)));

  expect(selectIsDeviceUnlockEnabled(store.getState())).toBe(false);
});
