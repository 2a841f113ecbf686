import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetSharedFiles, shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = () => jest.mocked(shareAsync).mock.lastCall;

it('shares the newest bytes under the file’s name and bare type', async () => {
  const report = { name: 'trips.csv', mime: 'text/csv; charset=utf-8' };
  await shareFile({ ...report, bytes: Uint8Array.of(1, 2, 3) });
  await shareFile({ ...report, bytes: Uint8Array.of(4) });

  const [uri, options] = lastShared();
  expect(uri).toBe(new File(Paths.cache, 'shared', 'trips.csv').uri);
  expect(options.mimeType).toBe('text/csv');
  expect([...(await new File(uri).bytes())]).toEqual([4]);
});

it('keeps a trip code from being read as a path', async () => {
  await shareFile({ name: 'pass A/../7#2.pdf', mime: 'application/pdf', bytes: Uint8Array.of(1) });

  expect(lastShared()[0]).toBe(new File(Paths.cache, 'shared', 'pass-A-..-7-2.pdf').uri);
});

it('leaves nothing that was shared for the next person', async () => {
  await shareFile({ name: 'trips.csv', mime: 'text/csv', bytes: Uint8Array.of(1) });
  forgetSharedFiles();

  expect(new File(lastShared()[0]).exists).toBe(false);
});
