import { AppState } from 'react-native';
import { appState } from '../../src/adapters/appState';

it('listens to state changes until unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });

  const unsubscribe = appState.subscribe(listener);
  unsubscribe();

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
