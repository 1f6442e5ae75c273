// Files in a browser: the file chooser, and a download in place of the share sheet.
import { getDocumentAsync } from 'expo-document-picker';

// Some browsers start reading a download only after their own prompt is answered.
const KEEP_DOWNLOAD_MS = 60_000;

export async function pickFile(checkSize) {
  // By default the picker would read the whole file, before its size could be checked.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;

  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  checkSize(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function shareFile({ name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
}

/** A browser keeps no copies. */
export function clearSharedFiles() {}
