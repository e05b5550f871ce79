import { ReadableStream } from 'node:stream/web';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../support/fakeApi';
import {
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../support/renderApp';
import { advanceTime } from '../../../support/startStore';

const ESTIMATE = { imageCount: 1, estimatedBytes: 10 };

const submitPassword = async exportAccount => {
  const phone = await renderApp({
    route: 'ExportData',
    handlers: { estimateAccountExport: ESTIMATE, exportAccount },
  });
  const fetch = jest.spyOn(phone.adapters, 'fetch');
  const createFile = jest.spyOn(phone.adapters.sharing, 'createFile');
  await pressButton('Create my file');
  await typeText('Password', 'long password');
  await pressButtonWithoutWaiting('Export');
  return {
    sharing: phone.adapters.sharing,
    file: createFile.mock.results[0].value,
    signal: fetch.mock.lastCall[0].signal,
  };
};

/** Starts an export whose body has sent its first five bytes. */
const startDownload = async () => {
  let body;
  const stream = new ReadableStream({
    start: controller => {
      body = controller;
    },
  });
  const sendText = text =>
    runAndSettle(() => body.enqueue(new TextEncoder().encode(text)));
  const download = await submitPassword(() => new Response(stream));
  await sendText('{"a":');
  return { ...download, body, sendText };
};

it('shows the progress of the download', async () => {
  await startDownload();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

it('hands the complete file to the share sheet', async () => {
  const { sharing, body, sendText } = await startDownload();

  await sendText('1}');
  await runAndSettle(() => body.close());

  expect(sharing.sharedFiles).toMatchObject([{ content: '{"a":1}' }]);
  expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
});

it('removes the file when the screen is left', async () => {
  const { sharing, body } = await startDownload();
  await runAndSettle(() => body.close());
  expect(sharing.openFileNames.size).toBe(1);

  await pressButton('Back');

  expect(sharing.openFileNames.size).toBe(0);
});

it('shares no partial file after a lost connection', async () => {
  const { sharing, body } = await startDownload();

  await runAndSettle(() => body.error(new TypeError('Connection reset')));

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(sharing.sharedFiles).toEqual([]);
  expect(sharing.openFileNames.size).toBe(0);
});

it('aborts the request and removes the file on Cancel', async () => {
  const { sharing, signal } = await startDownload();

  await pressButton('Cancel');

  expect(signal.aborted).toBe(true);
  expect(sharing.openFileNames.size).toBe(0);
});

it('aborts a download only when it stalls', async () => {
  const { signal, sendText } = await startDownload();
  await runAndSettle(() => advanceTime(20_000));
  await sendText('1');
  await runAndSettle(() => advanceTime(20_000));
  expect(signal.aborted).toBe(false);

  await runAndSettle(() => advanceTime(10_000));

  expect(signal.aborted).toBe(true);
});

it('says when the phone has no room for the file', async () => {
  const { file, sendText } = await startDownload();
  file.appendContent = () => {
    throw new Error('ENOSPC');
  };

  await sendText('1}');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

it('shows a wrong password beside its field', async () => {
  await submitPassword(() => buildErrorResponse(403, 'wrong_password'));

  expect(screen.getByText(/Wrong password/)).toBeOnTheScreen();
});

it('refreshes an expired access token and then exports', async () => {
  const exportAccount = jest
    .fn(() => ({ account: [] }))
    .mockReturnValueOnce(buildErrorResponse(401, 'token_expired'));

  const { sharing } = await submitPassword(exportAccount);

  expect(sharing.sharedFiles).toMatchObject([{ content: '{"account":[]}' }]);
});
