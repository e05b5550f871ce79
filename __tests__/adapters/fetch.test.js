import { fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { fetch as expoFetch } from 'expo/fetch';
import { fetch } from '../../src/adapters/fetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

const sendRequest = (response, responseHandler) => {
  expoFetch.mockResolvedValue(response);
  return fetchBaseQuery({ fetchFn: fetch })(
    { url: 'https://api.arnica.test/', responseHandler },
    {},
  );
};

const downloadJpeg = () =>
  sendRequest(
    new Response(JPEG_BYTES, { headers: { 'content-type': 'image/jpeg' } }),
    response => response.arrayBuffer(),
  );

afterEach(() => jest.restoreAllMocks());

it('resolves the bytes of a JPEG', async () => {
  const { data } = await downloadJpeg();

  expect(new Uint8Array(data)).toEqual(JPEG_BYTES);
});

it('keeps RTK Query from decoding a JPEG as text', async () => {
  const readText = jest.spyOn(Response.prototype, 'text');

  await downloadJpeg();

  expect(
    await Promise.all(readText.mock.results.map(({ value }) => value)),
  ).toEqual(['']);
});

it('passes other responses through', async () => {
  const { data } = await sendRequest(new Response('{"count":1}'), 'json');

  expect(data).toEqual({ count: 1 });
});
