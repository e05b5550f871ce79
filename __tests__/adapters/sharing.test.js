import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from '../../src/adapters/sharing';
import { temporaryFiles } from '../../src/adapters/temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CALENDAR_FILE = {
  name: 'appointment.ics',
  mimeType: 'text/calendar',
  content: 'BEGIN:VCALENDAR',
};

const getSharedFile = () => new File(shareAsync.mock.calls[0][0]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('keeps the file for its receiver after the share sheet closes', async () => {
  await sharing.shareFile(CALENDAR_FILE);

  jest.advanceTimersByTime(9 * 60_000);

  expect(await getSharedFile().text()).toBe(CALENDAR_FILE.content);
});

it('deletes the file ten minutes after sharing', async () => {
  await sharing.shareFile(CALENDAR_FILE);

  jest.advanceTimersByTime(10 * 60_000);

  expect(getSharedFile().exists).toBe(false);
});

it('deletes the file at once when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));

  await expect(sharing.shareFile(CALENDAR_FILE)).rejects.toThrow('No activity');

  expect(getSharedFile().exists).toBe(false);
});

it('deletes the file with the other temporary files', async () => {
  await sharing.shareFile(CALENDAR_FILE);

  await temporaryFiles.removeAll();

  expect(getSharedFile().exists).toBe(false);
});

it('does not overwrite an earlier file of the same name', async () => {
  await sharing.shareFile(CALENDAR_FILE);

  await sharing.shareFile({ ...CALENDAR_FILE, content: 'later' });

  expect(await getSharedFile().text()).toBe(CALENDAR_FILE.content);
});

it('builds a file from its chunks', async () => {
  const file = sharing.createFile(CALENDAR_FILE);
  file.appendContent(Uint8Array.of(97));
  file.appendContent(Uint8Array.of(98));

  await file.openShareSheet();

  expect(await getSharedFile().text()).toBe('ab');
});
