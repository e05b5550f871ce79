const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100, 200, 250];
const MAX_INTERVAL_COUNT = 4;

/** Returns two to five round ticks, highest first, that enclose `values` (0 to 1000). */
export const buildAxisTicks = values => {
  const getLowIndex = step => Math.floor(Math.min(...values) / step);
  const getHighIndex = step => Math.ceil(Math.max(...values) / step);
  const countIntervals = step =>
    Math.max(1, getHighIndex(step) - getLowIndex(step));
  const tickStep = TICK_STEPS.find(
    step => countIntervals(step) <= MAX_INTERVAL_COUNT,
  );

  return Array.from(
    { length: countIntervals(tickStep) + 1 },
    (_, index) => (getHighIndex(tickStep) - index) * tickStep,
  );
};
