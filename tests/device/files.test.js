import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { clearSharedFiles, pickFile, shareFile } from '@/device/files';
import {
  cachedFiles,
  nativePicker,
  nativeShare,
  nativeSource,
  putInCache,
  undeclaredOptions,
} from './files.support';

const CSV = { name: 'bills.csv', mimeType: 'text/csv', content: '\uFEFFAy;Doğalgaz' };
const sharedFile = (call) => new File(nativeShare.mock.calls[call][0]);

afterEach(() => jest.restoreAllMocks());

describe('picking on iOS', () => {
  const bytes = Uint8Array.of(0xff, 0xfe, 0, 65);

  beforeEach(() => {
    nativePicker.mockImplementation(async () => ({
      canceled: false,
      assets: [{ name: 'Aidatı.csv', uri: putInCache('DocumentPicker', '1.csv', bytes).uri }],
    }));
  });

  test('gives the name and bytes of any type of file, and deletes the copy', async () => {
    const checkSize = jest.fn();
    expect(await pickFile(checkSize)).toEqual({ name: 'Aidatı.csv', bytes });
    expect(checkSize).toHaveBeenCalledWith(4);
    // Without a copy, it would be the user's own file that is deleted.
    expect(nativePicker).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: true, multiple: false }),
    );
    expect(cachedFiles()).toEqual([]);
  });

  test('gives null when cancelled', async () => {
    nativePicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile(jest.fn())).toBeNull();
  });

  test('deletes a file that is too large without reading it', async () => {
    const read = jest.spyOn(File.prototype, 'bytes');
    const refuse = () => {
      throw new Error('too large');
    };
    await expect(pickFile(refuse)).rejects.toThrow('too large');
    expect(read).not.toHaveBeenCalled();
    expect(cachedFiles()).toEqual([]);
  });

  test('deletes a file that cannot be read', async () => {
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('unreadable'));
    await expect(pickFile(jest.fn())).rejects.toThrow('unreadable');
    expect(cachedFiles()).toEqual([]);
  });

  test('still gives the file when its copy cannot be deleted', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw new Error('busy');
    });
    expect((await pickFile(jest.fn())).bytes).toEqual(bytes);
  });
});

describe('picking on Android', () => {
  const uri = 'content://com.android.providers.downloads.documents/document/raw%3A%2Fbills.csv';
  const atMost = (limit) => (size) => {
    if (size > limit) throw new Error('too large');
  };
  let read, remove;

  function offer(size) {
    nativePicker.mockResolvedValue({ canceled: false, assets: [{ name: 'bills.csv', uri, size }] });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(File.prototype, 'exists', 'get').mockReturnValue(true);
    read = jest.spyOn(File.prototype, 'bytes').mockResolvedValue(Uint8Array.of(1, 2, 3));
    remove = jest.spyOn(File.prototype, 'delete').mockImplementation(() => {});
  });

  test("reads the user's own file with no copy, and never deletes it", async () => {
    offer(3);
    expect((await pickFile(atMost(3))).bytes).toHaveLength(3);
    expect(nativePicker.mock.lastCall[0].copyToCacheDirectory).toBe(false);
    expect(read.mock.contexts.map((file) => file.uri)).toEqual([uri]);
    expect(remove).not.toHaveBeenCalled();
  });

  test.each([
    ['known', 3, 0],
    ['unknown', undefined, 1],
  ])('refuses a large file of %s size, and keeps it', async (_, size, reads) => {
    offer(size);
    await expect(pickFile(atMost(2))).rejects.toThrow('too large');
    expect(read).toHaveBeenCalledTimes(reads);
    expect(remove).not.toHaveBeenCalled();
  });
});

describe('sharing', () => {
  test.each([
    ['text', CSV.content, [...Buffer.from(CSV.content)]],
    ['bytes', Uint8Array.of(80, 75, 0, 255), [80, 75, 0, 255]],
  ])('hands over %s in a file with the given name', async (_, content, expected) => {
    let handedOver;
    nativeShare.mockImplementation(async (uri) => (handedOver = await new File(uri).bytes()));
    await shareFile({ ...CSV, content });

    const [uri, options] = nativeShare.mock.lastCall;
    expect([...handedOver]).toEqual(expected);
    expect(uri).toMatch(/^file:.*\/bills\.csv$/);
    expect(options.mimeType).toBe('text/csv');
    const record = 'expo-sharing/android/src/main/java/expo/modules/sharing/SharingOptions.kt';
    expect(undeclaredOptions(options, record)).toEqual([]);
  });

  test('keeps each file for the receiving app to read, then deletes it', async () => {
    await shareFile({ ...CSV, content: 'first' });
    jest.advanceTimersByTime(4 * 60_000);
    await shareFile({ ...CSV, content: 'second' });
    expect(sharedFile(0).textSync()).toBe('first');

    jest.advanceTimersByTime(60_000);
    expect(cachedFiles().map((file) => file.textSync())).toEqual(['second']);
    jest.runAllTimers();
    expect(cachedFiles()).toEqual([]);
  });

  test('reports a failure, and leaves no file', async () => {
    nativeShare.mockRejectedValue(new Error('no share sheet'));
    await expect(shareFile(CSV)).rejects.toThrow('no share sheet');
    expect(cachedFiles()).toEqual([]);
  });
});

test("a start clears what a closed app left behind, and no other library's files", async () => {
  const folderIn = (file, pattern) => nativeSource(file).match(pattern)[1];
  const picker = folderIn(
    'expo-document-picker/ios/DocumentPickerModule.swift',
    /Component\("(\w+)"/,
  );
  const printer = folderIn('expo-print/ios/ExpoPrintToFile.swift', /cachesDirectory \+ "\/(\w+)/);
  await shareFile(CSV);
  putInCache(picker, 'picked.csv', 'a');
  putInCache(printer, 'printed.pdf', 'b');
  putInCache('Fonts', 'inter.ttf', 'c');

  clearSharedFiles();
  expect(cachedFiles().map((file) => file.name)).toEqual(['inter.ttf']);
});
