import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { FIRST_CONNECTION_TIMEOUT_MS } from '../../src/sync/realtime/missedEvents';
import { CONFIG, createPhone } from './phone';
import { advanceTime } from './startStore';

/** Runs `action`, then lets its requests and animations finish. */
export const runAndSettle = async (action = () => {}) => {
  await act(async () => {
    await action();
    await advanceTime();
  });
  await act(() => advanceTime(500));
};

/** Renders the whole app on a new phone (see `createPhone`), and opens `route` if given. */
export const renderApp = async ({ route, params, ...phoneOptions } = {}) => {
  const phone = await createPhone(phoneOptions);
  render(<App adapters={phone.adapters} config={CONFIG} />);
  await act(() => advanceTime());
  await runAndSettle(() => advanceTime(FIRST_CONNECTION_TIMEOUT_MS));
  if (route) {
    await runAndSettle(() => navigationRef.navigate(route, params));
  }
  return phone;
};

export const pressControl = (role, name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));

export const pressButton = name => pressControl('button', name);

/** Like `pressButton`, for an action whose request the test has yet to complete. */
export const pressButtonWithoutWaiting = name =>
  runAndSettle(() => {
    fireEvent.press(screen.getByRole('button', { name }));
  });

export const typeText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
