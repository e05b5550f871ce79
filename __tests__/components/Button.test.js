import { act, fireEvent, screen } from '@testing-library/react-native';
import Button from '../../src/components/Button';
import { renderComponent } from './renderComponent';

const getButton = () => screen.getByRole('button', { name: 'Send' });

const renderAsyncButton = () => {
  let resolveAction;
  const promise = new Promise(resolve => {
    resolveAction = resolve;
  });
  const onPress = jest.fn(() => promise);
  renderComponent(<Button label="Send" onPress={onPress} />);
  return { onPress, resolveAction };
};

it('is busy while onPress is pending', () => {
  renderAsyncButton();

  fireEvent.press(getButton());

  expect(getButton()).toBeBusy();
});

it('ignores a second press that arrives before the next render', () => {
  const { onPress } = renderAsyncButton();

  act(() => {
    fireEvent.press(getButton());
    fireEvent.press(getButton());
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts presses again once onPress has resolved', async () => {
  const { onPress, resolveAction } = renderAsyncButton();
  fireEvent.press(getButton());
  await act(async () => resolveAction());

  await act(async () => fireEvent.press(getButton()));

  expect(onPress).toHaveBeenCalledTimes(2);
});

it.each([{ disabled: true }, { isLoading: true }])(
  'ignores presses with %j',
  props => {
    const onPress = jest.fn();
    renderComponent(<Button label="Send" onPress={onPress} {...props} />);

    fireEvent.press(getButton());

    expect(onPress).not.toHaveBeenCalled();
  },
);
