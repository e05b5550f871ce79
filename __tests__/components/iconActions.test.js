import { fireEvent, screen } from '@testing-library/react-native';
import IconButton from '../../src/components/IconButton';
import RoundAction from '../../src/components/RoundAction';
import { renderComponent } from './renderComponent';

it.each([IconButton, RoundAction])(
  '%p is a button named by its label',
  Action => {
    const onPress = jest.fn();
    renderComponent(
      <Action icon="phone-outline" label="Call" onPress={onPress} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Call' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

it('IconButton includes badgeCount in its accessible name', () => {
  renderComponent(
    <IconButton icon="bell-outline" label="Notifications" badgeCount={3} />,
  );

  expect(
    screen.getByRole('button', { name: 'Notifications, 3 new' }),
  ).toBeOnTheScreen();
});
