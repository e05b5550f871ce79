import i18n from '../../src/i18n';
import { getErrorMessage, isConnectionError } from '../../src/utils/errors';

it.each([
  [{ status: 'FETCH_ERROR' }, /Check your connection/],
  [{ status: 'TIMEOUT_ERROR' }, /taking too long/],
  [{ status: 500, data: { code: 'internal_error' } }, /on our side/],
  [{ status: 503, data: null }, /on our side/],
  [
    { status: 'PARSING_ERROR', originalStatus: 502, data: '<html>' },
    /on our side/,
  ],
  [
    { status: 403, data: { code: 'account_scheduled_for_deletion' } },
    /^Account scheduled for deletion$/,
  ],
  [
    { status: 409, data: { code: 'unlisted_code', message: 'raw' } },
    /^Something went wrong\. /,
  ],
  [new TypeError('raw'), /^Something went wrong\. /],
  [undefined, /^Something went wrong\. /],
])('getErrorMessage of %j matches %s', (error, expectedPattern) => {
  expect(getErrorMessage(error)).toMatch(expectedPattern);
});

it('getErrorMessage rounds retryAfterSeconds up to minutes', () => {
  const data = { code: 'account_locked', details: { retryAfterSeconds: 841 } };

  expect(getErrorMessage({ status: 423, data })).toBe(
    'Too many failed attempts. Try again in 15 min.',
  );
});

it('getErrorMessage finds a code in a feature namespace', () => {
  i18n.addResource('en', 'example', 'errors.example_code', 'Example message');

  expect(getErrorMessage({ status: 409, data: { code: 'example_code' } })).toBe(
    'Example message',
  );
});

it.each([
  ['FETCH_ERROR', true],
  ['TIMEOUT_ERROR', true],
  [503, false],
])('isConnectionError of status %s is %s', (status, expected) => {
  expect(isConnectionError({ status })).toBe(expected);
});
