import { act, renderHook } from '@testing-library/react-native';
import { createFakeAppState } from '../../dev/fakes/deviceState';
import { AdaptersContext } from '../../src/hooks/useAdapters';
import useCountdown from '../../src/hooks/useCountdown';
import useDebouncedValue from '../../src/hooks/useDebouncedValue';
import useNow from '../../src/hooks/useNow';

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T09:00Z') }));

it('useDebouncedValue restarts its delay at each change', () => {
  const { result, rerender } = renderHook(
    value => useDebouncedValue(value, 300),
    { initialProps: '' },
  );
  rerender('L');
  advanceTime(200);
  rerender('Ly');
  advanceTime(200);
  expect(result.current).toBe('');

  advanceTime(100);

  expect(result.current).toBe('Ly');
});

const renderNow = (appState = createFakeAppState()) =>
  renderHook(useNow, {
    wrapper: ({ children }) => (
      <AdaptersContext value={{ appState }}>{children}</AdaptersContext>
    ),
  });

it('useNow is current on return from the background', () => {
  const appState = createFakeAppState();
  const { result } = renderNow(appState);

  jest.setSystemTime(new Date('2027-01-10T07:00Z'));
  act(() => appState.setState('active'));

  expect(result.current).toEqual(new Date('2027-01-10T07:00Z'));
});

it('useNow advances each minute', () => {
  const { result } = renderNow();

  advanceTime(60_000);

  expect(result.current).toEqual(new Date('2027-01-09T09:01Z'));
});

it('useCountdown counts the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(60));

  jest.setSystemTime(Date.now() + 44_000);
  advanceTime(1_000);

  const [remainingSeconds] = result.current;
  expect(remainingSeconds).toBe(15);
});
