// How records map to rows. A record's field is its column's name in camel case.

const flag = { store: Number, load: Boolean };
const list = { store: JSON.stringify, load: JSON.parse };

const ROWS_PER_INSERT = 5000;

const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function table(name, fields, conversions = {}) {
  const store = (record, field) => {
    const value = record[field] ?? null;
    return conversions[field] ? conversions[field].store(value) : value;
  };

  /** Turns a row read through `columns` into a record, in place. */
  function load(row) {
    for (const field in conversions) row[field] = conversions[field].load(row[field]);
    return row;
  }

  const columns = fields.map((field) => `${columnOf(field)} AS ${field}`).join(', ');
  // One statement per batch: a call per row is some twenty times slower.
  const insertBatch = `INSERT INTO ${name} (${fields.map(columnOf)})
    SELECT ${fields.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;

  return {
    columns,
    /** SQL for a row as a JSON record, with no conversions. */
    asJson: `json_object(${fields.map((field) => `'${field}', ${columnOf(field)}`)})`,
    load,

    select: async (db, clause, ...values) =>
      (await db.all(`SELECT ${columns} FROM ${name} ${clause}`, ...values)).map(load),

    async insert(db, records, onProgress) {
      for (let done = 0; done < records.length; done += ROWS_PER_INSERT) {
        const batch = records.slice(done, done + ROWS_PER_INSERT);
        const rows = batch.map((record) => fields.map((field) => store(record, field)));
        await db.run(insertBatch, JSON.stringify(rows));
        onProgress?.((done + batch.length) / records.length);
      }
    },

    update(db, id, changes) {
      const changed = fields.filter((field) => field in changes);
      const assignments = changed.map((field) => `${columnOf(field)} = ?`);
      const values = changed.map((field) => store(changes, field));
      return db.run(`UPDATE ${name} SET ${assignments} WHERE id = ?`, ...values, id);
    },

    remove: (db, id) => db.run(`DELETE FROM ${name} WHERE id = ?`, id),
  };
}

export const profiles = table('profiles', ['id', 'name', 'builtInName', 'currency', 'createdAt']);

export const categories = table(
  'categories',
  // prettier-ignore
  ['id', 'profileId', 'name', 'nameKey', 'builtInName', 'color', 'isDefault', 'sortOrder',
    'billingMonths', 'followsRecent', 'dismissed'],
  { isDefault: flag, billingMonths: list, followsRecent: flag, dismissed: list },
);

export const bills = table(
  'bills',
  // prettier-ignore
  ['id', 'profileId', 'categoryId', 'period', 'amountMinor', 'note', 'source', 'createdAt',
    'updatedAt'],
);

export const snapshots = table(
  'snapshots',
  // prettier-ignore
  ['id', 'profileId', 'categoryId', 'period', 'forecastMinor', 'confidence', 'method', 'trendPct',
    'frozen', 'createdAt'],
  { frozen: flag },
);

export const budgets = table('budgets', ['id', 'profileId', 'categoryId', 'limitMinor']);
