// Files on a phone: the document picker and the share sheet.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { logError } from './log';

const OUTBOX = 'Outbox';
// The last two are where expo-document-picker and expo-print put their files.
const CACHE_FOLDERS = [OUTBOX, 'DocumentPicker', 'Print'];

// `shareAsync` resolves before the file is surely read. On Android the receiving app may open it
// later, and on iOS the promise also resolves when a chosen action is cancelled.
const KEEP_SHARED_MS = 5 * 60_000;

let shareCount = 0;

export function discard(fileOrFolder) {
  try {
    if (fileOrFolder.exists) fileOrFolder.delete();
  } catch (error) {
    // The user's own action has not failed, and the next start tries again.
    logError(error);
  }
}

/** `{ name, bytes }`, or null when cancelled. `checkSize` may throw to stop the file being read. */
export async function pickFile(checkSize) {
  // Android would copy a file of any size on the main thread, to where Expo Go cannot read it.
  const isCopy = Platform.OS !== 'android';
  // Android reports CSV and JSON under several types, so any file may be picked.
  const picked = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
  if (picked.canceled) return null;

  const [{ name, uri, size }] = picked.assets;
  const file = new File(uri);
  try {
    checkSize(size ?? file.size);
    const bytes = await file.bytes();
    // A document provider need not know the size.
    checkSize(bytes.length);
    return { name, bytes };
  } finally {
    // Anything but a copy is the user's own file.
    if (isCopy) discard(file);
  }
}

/** Shares the file that `produce(file)` makes, and deletes it once it has had time to be read. */
export async function shareProducedFile({ name, mimeType }, produce) {
  // A folder each, so that a second export does not overwrite one that is still being read.
  const folder = new Directory(Paths.cache, OUTBOX, String(++shareCount));
  try {
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, name);
    await produce(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } catch (error) {
    discard(folder);
    throw error;
  }
  setTimeout(() => discard(folder), KEEP_SHARED_MS);
}

/** `content` is a string, which is written as UTF-8, or a Uint8Array. */
export const shareFile = ({ name, mimeType, content }) =>
  shareProducedFile({ name, mimeType }, (file) => file.write(content));

/** Removes whatever an earlier run, closed before it could tidy up, left in the cache. */
export function clearSharedFiles() {
  for (const name of CACHE_FOLDERS) discard(new Directory(Paths.cache, name));
}
