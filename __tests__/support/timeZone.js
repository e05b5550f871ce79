import { runInThisContext } from 'node:vm';

// A test's own `process.env` is a copy, which `Date` does not read.
const { env } = runInThisContext('process');
const initialTimeZone = env.TZ;

/** Changes the local time zone until the end of the test. */
export const setTimeZone = timeZone => {
  env.TZ = timeZone;
};

afterEach(() => setTimeZone(initialTimeZone));
