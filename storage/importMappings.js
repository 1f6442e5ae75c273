// The choices made for a file, kept by its headers for the next one like it.
import { newId } from './ids';
import { importMappings } from './tables';

// They are in every backup, so only the latest are kept.
const KEPT_PER_PROFILE = 20;

/** The choices last saved for these headers, or null. */
export async function readImportChoices(db, profileId, headers) {
  const where = 'WHERE profile_id = ? AND headers = ?';
  return (await importMappings.select(db, where, profileId, headers))[0]?.choices ?? null;
}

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
