import { fireEvent, screen } from '@testing-library/react-native';
import EmptyState from '../../src/components/EmptyState';
import SuccessIllustration from '../../src/components/illustrations/SuccessIllustration';
import { renderComponent } from './renderComponent';

const onPress = jest.fn();

beforeEach(() => {
  renderComponent(
    <EmptyState
      illustration={<SuccessIllustration />}
      title="Sent"
      action={{ label: 'Done', onPress }}
    />,
  );
});

it('exposes its title as a heading', () => {
  expect(screen.getByRole('heading', { name: 'Sent' })).toBeOnTheScreen();
});

it('runs its action when the button is pressed', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
