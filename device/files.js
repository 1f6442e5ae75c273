// Files on a phone: the document picker and the share sheet, which both work through the cache.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { logError } from './log';

const OUTBOX = 'Outbox';
// The last two are where expo-document-picker and expo-print put their files.
const CACHE_FOLDERS = [OUTBOX, 'DocumentPicker', 'Print'];

// `shareAsync` resolves before the file is surely read. On Android the receiving app may open it
// later, and on iOS the promise also resolves when a chosen action is cancelled.
const KEEP_SHARED_MS = 5 * 60_000;

let shareCount = 0;

function discard(fileOrFolder) {
  try {
    if (fileOrFolder.exists) fileOrFolder.delete();
  } catch (error) {
    // The user's own action has not failed, and the next start tries again.
    logError(error);
  }
}

/** `{ name, bytes }`, or null when cancelled. `checkSize` may throw to stop the file being read. */
export async function pickFile(checkSize) {
  // Android reports CSV and JSON under several types, so any file may be picked.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const copy = new File(uri);
  try {
    // The copy is measured, since a document provider need not report a size.
    checkSize(copy.size);
    return { name, bytes: await copy.bytes() };
  } finally {
    discard(copy);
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
