// A household on the real repositories, with a clock that the test moves.
import { forecastHousehold } from '@/core/forecast/household';
import { saveBill } from '@/storage/bills';
import { readHistories } from '@/storage/histories';
import { prepareStore } from '@/storage/open';
import { readProfiles } from '@/storage/profiles';
import { readSnapshots } from '@/storage/snapshots';
import { createStore } from '@/storage/store';
import { openConnection } from './sqlite';

/** Saves a new bill as the editor does, even from a copy of a stored one, and returns it. */
export const addBill = async (db, profileId, { id, ...draft }) =>
  (await saveBill(db, profileId, draft)).bill;

const TABLES = ['profiles', 'categories', 'bills', 'monthly_totals', 'snapshots', 'budgets'];

/** `file` is the bytes of a database to start from. */
export async function openHousehold(firstDay = '2026-03-20', file = undefined) {
  const connection = await openConnection(file);
  let today;
  const store = await createStore(connection, () => new Date(`${today}T12:00`));

  const home = {
    connection,
    store,
    setClock(day) {
      today = day;
    },
    /** Starts the app on a day. */
    async openOn(day) {
      home.setClock(day);
      await prepareStore(store, 'USD');
    },
    /** As the engine reads them, each with all of its `snapshots` too. */
    categories: () =>
      store.read(async (db) => {
        const all = [];
        for (const category of await readHistories(db, home.profileId)) {
          all.push({ ...category, snapshots: await readSnapshots(db, category.id) });
        }
        return all;
      }),
    category: async (name) => (await home.categories()).find((each) => each.name === name),
    forecast: async () => forecastHousehold(await home.categories(), today.slice(0, 7)),
    async add(name, period, amountMinor, note) {
      const categoryId = (await home.category(name)).id;
      return store.write(addBill, home.profileId, { categoryId, period, amountMinor, note });
    },
    /** Every row of every table. */
    dump: () =>
      store.read(async (db) => {
        const rows = {};
        for (const table of TABLES)
          rows[table] = await db.all(`SELECT * FROM ${table} ORDER BY 1, 2`);
        return rows;
      }),
  };
  await home.openOn(firstDay);
  home.profileId = (await store.read(readProfiles))[0].id;
  return home;
}
