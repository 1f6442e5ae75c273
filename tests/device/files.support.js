// The Expo libraries' real JavaScript over stand-ins for their native modules. The file system is
// expo-file-system's own in-memory one.
import { readFileSync } from 'node:fs';
import { Directory, File, Paths } from 'expo-file-system';
import ExpoDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import ExpoSharing from 'expo-sharing/build/SharingNativeModule';

export const nativePicker = ExpoDocumentPicker.getDocumentAsync;
export const nativeShare = ExpoSharing.shareAsync;

export function cachedFiles(folder = Paths.cache) {
  return folder.list().flatMap((entry) => (entry instanceof File ? entry : cachedFiles(entry)));
}

export function putInCache(folderName, name, content) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(content);
  return file;
}

export const nativeSource = (file) =>
  readFileSync(`${__dirname}/../../node_modules/${file}`, 'utf8');

/** The keys of `options` that are not fields of the native record in `file`. */
export function undeclaredOptions(options, file) {
  const fields = [...nativeSource(file).matchAll(/@Field\s+va[lr] (\w+)/g)].map(([, name]) => name);
  return Object.keys(options).filter((key) => !fields.includes(key));
}

beforeEach(() => {
  jest.useFakeTimers();
  for (const entry of Paths.cache.list()) entry.delete();
  nativeShare.mockReset();
});
