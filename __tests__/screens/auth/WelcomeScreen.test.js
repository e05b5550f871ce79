import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../support/renderApp';

it.each([
  ['Create an account', 'Create your account'],
  ['Sign in', 'Welcome back'],
])('"%s" opens "%s"', async (buttonName, expectedTitle) => {
  await renderApp({ user: null });

  await pressButton(buttonName);

  expect(
    screen.getByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});
