// The choices made for a file, kept by its headers for the next one like it.
import { newId } from './ids';
import { importMappings } from './tables';

// They are in every backup, so only the latest are kept.
const KEPT_PER_PROFILE = 20;

/** All of a profile's `{ headers, choices }`, the newest first. */
export const readImportChoices = (db, profileId) =>
  importMappings.select(db, 'WHERE profile_id = ? ORDER BY id DESC', profileId);

export async function saveImportChoices(db, profileId, headers, choices) {
  await db.run(
    `DELETE FROM import_mappings WHERE profile_id = ?1 AND id NOT IN
       (SELECT id FROM import_mappings WHERE profile_id = ?1 AND headers != ?2
        ORDER BY id DESC LIMIT ${KEPT_PER_PROFILE - 1})`,
    profileId,
    headers,
  );
  await importMappings.insert(db, [{ id: newId(), profileId, headers, choices }]);
}
