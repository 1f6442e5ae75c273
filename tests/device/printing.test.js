import { File } from 'expo-file-system';
import ExpoPrint from 'expo-print/build/ExponentPrint';
import { sharePdf } from '@/device/printing';
import { cachedFiles, nativeShare, putInCache, undeclaredOptions } from './files.support';

const nativePrint = ExpoPrint.printToFileAsync;
const REPORT = { name: 'bills-home.pdf', html: '<h1>Bills</h1>' };

beforeEach(() => {
  nativePrint.mockImplementation(async ({ html, base64 }) => ({
    uri: putInCache('Print', 'random.pdf', `PDF of ${html}`).uri,
    base64: base64 && btoa(`PDF of ${html}`),
    numberOfPages: 1,
  }));
});

test('shares the rendered file under its proper name, and later deletes it', async () => {
  await sharePdf(REPORT);

  const [uri, options] = nativeShare.mock.lastCall;
  expect(new File(uri).textSync()).toBe('PDF of <h1>Bills</h1>');
  expect(options.mimeType).toBe('application/pdf');
  expect(cachedFiles().map((file) => file.name)).toEqual([REPORT.name]);
  jest.runAllTimers();
  expect(cachedFiles()).toEqual([]);
});

test('shares a PDF whose printed file is out of reach, as in Expo Go', async () => {
  nativePrint.mockResolvedValue({ uri: 'file:///host/cache/Print/1.pdf', base64: btoa('PDF') });
  await sharePdf(REPORT);
  expect(new File(nativeShare.mock.lastCall[0]).textSync()).toBe('PDF');
});

test('passes only options that the native module declares', async () => {
  await sharePdf(REPORT);
  const [options] = nativePrint.mock.lastCall;
  expect(undeclaredOptions(options, 'expo-print/ios/PrintOptions.swift')).toEqual([]);
});

test.each([
  ['rendering', nativePrint],
  ['sharing', nativeShare],
])('reports a failure in %s, and leaves no file', async (_, step) => {
  step.mockRejectedValue(new Error('failed'));
  await expect(sharePdf(REPORT)).rejects.toThrow('failed');
  expect(cachedFiles()).toEqual([]);
});
