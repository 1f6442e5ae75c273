// One row, for storage/capacity.js. Triggers keep the size that the notes take in a backup.
const bytesOf = (note) => `iif(${note} IS NULL, 0, length(CAST(json_quote(${note}) AS BLOB)))`;

export const CAPACITY = `
CREATE TABLE capacity (
  note_bytes INTEGER NOT NULL,
  inherited_bills INTEGER NOT NULL,
  inherited_note_bytes INTEGER NOT NULL
) STRICT;
INSERT INTO capacity SELECT bytes, bills, bytes
  FROM (SELECT count(*) AS bills, coalesce(sum(${bytesOf('note')}), 0) AS bytes FROM bills);

CREATE TRIGGER notes_on_insert AFTER INSERT ON bills WHEN new.note IS NOT NULL BEGIN
  UPDATE capacity SET note_bytes = note_bytes + ${bytesOf('new.note')};
END;
CREATE TRIGGER notes_on_delete AFTER DELETE ON bills WHEN old.note IS NOT NULL BEGIN
  UPDATE capacity SET note_bytes = note_bytes - ${bytesOf('old.note')};
END;
CREATE TRIGGER notes_on_update AFTER UPDATE OF note ON bills BEGIN
  UPDATE capacity SET note_bytes = note_bytes + ${bytesOf('new.note')} - ${bytesOf('old.note')};
END;
`;
