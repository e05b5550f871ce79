import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../../../../dev/fakes/notifications';
import { buildNotification } from '../../../support/builders/notifications';
import { buildPrescription } from '../../../support/builders/prescriptions';
import { buildPharmacist } from '../../../support/builders/users';
import { buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp } from '../../../support/renderApp';

it('clears the unread marks on Mark all as read', async () => {
  const notification = buildNotification();
  await renderApp({
    handlers: {
      countUnreadNotifications: () => ({ count: notification.isRead ? 0 : 1 }),
      listNotifications: () => buildPage([notification]),
      markAllNotificationsRead: () => {
        notification.isRead = true;
      },
    },
  });
  await pressButton('Notifications, 1 new');

  await pressButton('Mark all as read');

  expect(screen.getByLabelText(/^Your prescription/)).toBeOnTheScreen();
  expect(screen.queryByText('1 unread')).toBeNull();
});

it('opens the notification that launched the app', async () => {
  const onPress = listener => {
    const timer = setTimeout(() => listener(buildNotification()));
    return () => clearTimeout(timer);
  };

  await renderApp({
    adapters: { notifier: { ...createFakeNotifier(), onPress } },
    handlers: { getPrescription: buildPrescription({ title: 'Asthma' }) },
  });

  expect(await screen.findByText('Asthma')).toBeOnTheScreen();
});

it('opens the inbox for a withdrawn prescription', async () => {
  const notification = buildNotification({
    kind: 'prescription_withdrawn',
    text: 'Withdrawn.',
  });
  await renderApp({
    user: buildPharmacist(),
    route: 'Notifications',
    handlers: { listNotifications: buildPage([notification]) },
  });

  await pressButton(/Withdrawn/);

  expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
});
