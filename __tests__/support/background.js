/** Moves the wall clock without running a timer, as a suspended app sees it. */
export const shiftClock = minutes =>
  jest.setSystemTime(Date.now() + minutes * 60_000);

export const resumeAfterMinutes = ({ adapters }, minutes) => {
  adapters.appState.setState('background');
  shiftClock(minutes);
  adapters.appState.setState('active');
};
