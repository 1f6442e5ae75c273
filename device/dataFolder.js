// The folder that holds the database on a phone. It lasts as long as the data, and the config
// plugins keep all of it out of the phone's own backups.
import { Directory, File, Paths } from 'expo-file-system';

// A journal left under the old name would be played into the new database.
const DATABASE_PARTS = ['-journal', ''];

const folder = () => new Directory(Paths.document, 'SQLite');

export const hasMarker = async (name) => new File(folder(), name).exists;

/** Leaves an empty file. */
export async function leaveMarker(name) {
  const file = new File(folder(), name);
  if (!file.exists) file.create({ intermediates: true });
}

/** Keeps a closed database as `keptName`, so that opening `name` starts a new one. */
export async function setDatabaseAside(name, keptName) {
  for (const part of DATABASE_PARTS) {
    const file = new File(folder(), name + part);
    if (file.exists) await file.move(new File(folder(), keptName + part));
  }
}
