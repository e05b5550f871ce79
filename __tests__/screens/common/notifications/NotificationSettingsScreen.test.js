import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../support/renderApp';

const SETTINGS = {
  categories: [
    { category: 'prescriptions', isEnabled: true },
    { category: 'loyalty', isEnabled: false },
  ],
  isEmailFallbackEnabled: true,
};

const renderSettings = () =>
  renderApp({
    route: 'NotificationSettings',
    handlers: { getNotificationSettings: SETTINGS },
  });

it('lists the categories that the server returns', async () => {
  await renderSettings();

  expect(screen.getByRole('switch', { name: 'Loyalty' })).not.toBeChecked();
  expect(screen.queryByRole('switch', { name: 'Messages' })).toBeNull();
});

it('restores a switch and says why when saving fails', async () => {
  await renderSettings();

  await pressControl('switch', 'Prescriptions');

  expect(screen.getByRole('switch', { name: 'Prescriptions' })).toBeChecked();
  expect(screen.getByText(/We can’t reach Arnica/)).toBeOnTheScreen();
});
