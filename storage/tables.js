// How the records of core/records.js map to rows. A field is its column's name in camel case.
import * as records from '@/core/records';

const CONVERSIONS = {
  flag: { store: Number, load: Boolean },
  json: { store: JSON.stringify, load: JSON.parse },
};

const ROWS_PER_INSERT = 5000;

const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function table(name, shape) {
  const fields = Object.keys(shape);
  const converted = fields.filter((field) => shape[field].kind);

  // A field that is left out gets its initial value. With none it is NULL, which most columns refuse.
  function store(record, field) {
    const { kind, initial = null } = shape[field];
    const value = record[field] === undefined ? initial : record[field];
    return kind && value !== null ? CONVERSIONS[kind].store(value) : value;
  }

  /** Turns a row into a record, in place. */
  function load(row) {
    for (const field of converted) {
      if (row[field] !== null) row[field] = CONVERSIONS[shape[field].kind].load(row[field]);
    }
    return row;
  }

  const asJson = `json_object(${fields.map((field) => `'${field}', ${columnOf(field)}`)})`;
  const columns = fields.map((field) => `${columnOf(field)} AS ${field}`).join(', ');

  // One statement per batch, since a call per row is some twenty times slower. A value that the
  // whole batch shares is sent once.
  function insertBatch(db, batch) {
    const [first] = batch;
    const shared = fields.filter((field) =>
      batch.every((record) => record[field] === first[field]),
    );
    const own = fields.filter((field) => !shared.includes(field));
    const values = [...shared.map(() => '?'), ...own.map((_, index) => `value ->> ${index}`)];
    return db.run(
      `INSERT INTO ${name} (${[...shared, ...own].map(columnOf)}) SELECT ${values} FROM json_each(?)`,
      ...shared.map((field) => store(first, field)),
      JSON.stringify(batch.map((record) => own.map((field) => store(record, field)))),
    );
  }

  return {
    /** The records of a query's whole rows. Many cross from SQLite much faster as one JSON array. */
    async selectMany(db, { rows, orderBy }, ...values) {
      const inOrder = orderBy ? `ORDER BY ${orderBy}` : '';
      const query = `SELECT json_group_array(${asJson} ${inOrder}) AS packed FROM (${rows})`;
      return JSON.parse((await db.first(query, ...values)).packed).map(load);
    },

    select: async (db, clause, ...values) =>
      (await db.all(`SELECT ${columns} FROM ${name} ${clause}`, ...values)).map(load),

    async insert(db, records, onProgress) {
      for (let done = 0; done < records.length; done += ROWS_PER_INSERT) {
        const batch = records.slice(done, done + ROWS_PER_INSERT);
        await insertBatch(db, batch);
        onProgress?.((done + batch.length) / records.length);
      }
    },

    /** Sets the fields that `changes` gives a value, or null. */
    async update(db, id, changes) {
      const changed = fields.filter((field) => changes[field] !== undefined);
      if (changed.length === 0) return;
      const assignments = changed.map((field) => `${columnOf(field)} = ?`);
      const values = changed.map((field) => store(changes, field));
      await db.run(`UPDATE ${name} SET ${assignments} WHERE id = ?`, ...values, id);
    },

    remove: (db, id) => db.run(`DELETE FROM ${name} WHERE id = ?`, id),
  };
}

export const profiles = table('profiles', records.PROFILE);
export const categories = table('categories', records.CATEGORY);
export const bills = table('bills', records.BILL);
export const snapshots = table('snapshots', records.SNAPSHOT);
export const budgets = table('budgets', records.BUDGET);
export const importMappings = table('import_mappings', records.IMPORT_MAPPING);
export const lastImports = table('last_imports', records.LAST_IMPORT);
