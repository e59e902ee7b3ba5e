import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { account } from '@/stores/account';

import { reachBackend } from './network';
import { phoneForEachTest } from './phone';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn().mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const NAME = '2026-11_Statement_Hof-Sonnhalde_CHF4218.35.pdf';

const phone = phoneForEachTest();

// jest-expo's file system neither reaches a server nor gives content addresses.
const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (link, target) => {
  const response = await reachBackend(link);
  if (!response.ok) throw new Error(`response has status ${response.status}`);
  target.write(new Uint8Array(await response.arrayBuffer()));
  return new File(target.uri);
});
Object.defineProperty(File.prototype, 'contentUri', {
  get() {
    return `content://files/${this.name}`;
  },
});

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));
const storedFiles = () => [Paths.document, Paths.cache].flatMap(filesIn);

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await phone.wait();
}

beforeEach(async () => {
  await phone.shop.addDocument();
  await phone.open('/documents');
});

test('a tap renews the link, downloads, opens and offers to share, and sign-out removes every copy', async () => {
  jest.setSystemTime(Date.now() + 60 * 60_000);
  await press(/^Statement/);
  expect(storedFiles()).toEqual([NAME]);
  const [[link]] = openBrowserAsync.mock.calls;
  const served = await reachBackend(link);

  await press('Share');
  const [[uri, options]] = shareAsync.mock.calls;
  expect(uri).toBe(`${Paths.cache.uri}shared/${NAME}`);
  expect(options).toMatchObject({ mimeType: 'application/pdf' });
  expect(await new File(uri).bytes()).toEqual(new Uint8Array(await served.arrayBuffer()));

  await act(account.signOut);
  expect(storedFiles()).toEqual([]);
});

test('a downloaded document opens after a restart without signal', async () => {
  await press(/^Download/);
  await phone.quit();
  phone.setOnline(false);
  await phone.open('/documents');
  await press(/^Statement/);

  expect({ ios: printAsync.mock.calls, android: startActivityAsync.mock.calls }[Platform.OS]).toEqual([
    Platform.select({
      ios: [{ uri: expect.stringMatching(`^file://.*/${NAME}$`) }],
      android: [
        'android.intent.action.VIEW',
        { data: `content://files/${NAME}`, type: 'application/pdf', flags: 1 },
      ],
    }),
  ]);
  expect(openBrowserAsync).not.toHaveBeenCalled();
  expect(screen.queryByText(/could not be opened/)).toBeNull();
});

test('a download that stalls halfway shows its progress, gives up and leaves no file', async () => {
  download.mockImplementationOnce((_link, target, { onProgress, signal }) => {
    target.write('%PDF-1.7');
    onProgress({ bytesWritten: 8, totalBytes: 20 });
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  });
  await press(/^Statement/);
  await press(/^Statement/);
  expect(download).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  await phone.wait(15_000);
  expect(screen.getByText(/did not finish/)).toBeOnTheScreen();
  expect(storedFiles()).toEqual([]);
  await press(/^Statement/);
  expect(storedFiles()).toEqual([NAME]);
});

test('a Wi-Fi login page is not kept as a document', async () => {
  download.mockImplementationOnce(async (_link, target) => {
    target.write('<html>Welcome to the market’s Wi-Fi</html>');
    return new File(target.uri);
  });
  await press(/^Statement/);
  expect(screen.getByText(/did not finish/)).toBeOnTheScreen();
  expect(storedFiles()).toEqual([]);
});
