import { fireEvent, screen } from '@testing-library/react-native';

import { runAndSettle } from './renderApp';

/** Like `pressButton`, for an action whose request the test has yet to complete. */
export const pressButtonWithoutWaiting = name =>
  runAndSettle(() => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
