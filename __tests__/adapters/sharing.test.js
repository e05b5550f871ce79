import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getSharingDirectory, sharing } from '../../src/adapters/sharing';
import { temporaryFiles } from '../../src/adapters/temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CALENDAR_FILE = {
  name: 'appointment.ics',
  mimeType: 'text/calendar',
  content: 'BEGIN:VCALENDAR',
};

const getTemporaryFile = () =>
  new File(getSharingDirectory(), CALENDAR_FILE.name);

it('shares a temporary file and then deletes it', async () => {
  let sharedText;
  shareAsync.mockImplementation(async uri => {
    sharedText = await new File(uri).text();
  });

  await sharing.shareFile(CALENDAR_FILE);

  expect(sharedText).toBe(CALENDAR_FILE.content);
  expect(getTemporaryFile().exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(sharing.shareFile(CALENDAR_FILE)).rejects.toThrow('No activity');

  expect(getTemporaryFile().exists).toBe(false);
});

it('removes the file of an interrupted share with the other temporary files', async () => {
  getSharingDirectory().create({ intermediates: true, idempotent: true });
  getTemporaryFile().write(CALENDAR_FILE.content);

  await temporaryFiles.removeAll();

  expect(getTemporaryFile().exists).toBe(false);
});

it('builds a file from its chunks, without the content of an earlier one', async () => {
  sharing.createFile(CALENDAR_FILE).appendContent('earlier');

  const file = sharing.createFile(CALENDAR_FILE);
  file.appendContent(new Uint8Array([97]));
  file.appendContent(new Uint8Array([98]));

  expect(await getTemporaryFile().text()).toBe('ab');
});
