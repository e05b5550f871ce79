import { requireSecureUrl } from '../../src/utils/releaseConfig';

it('accepts an https address', () => {
  expect(requireSecureUrl('https://api.example')).toBe('https://api.example');
});

it.each(['http://api.example', '', undefined])(
  'refuses the address %p',
  apiUrl => {
    expect(() => requireSecureUrl(apiUrl)).toThrow('API_URL must start with');
  },
);
