/** Moves the wall clock and the uptime without running a timer, as a suspended app sees it. */
export const shiftClock = minutes =>
  jest.setSystemTime(Date.now() + minutes * 60_000);

/** Changes the time in the phone's settings, which leaves the uptime as it is. */
export const shiftWallClock = ({ adapters: { device } }, minutes) => {
  const { getUptimeMs } = device;
  shiftClock(minutes);
  device.getUptimeMs = () => getUptimeMs() - minutes * 60_000;
};

export const resumeAfterMinutes = ({ adapters }, minutes) => {
  adapters.appState.setState('background');
  shiftClock(minutes);
  adapters.appState.setState('active');
};
