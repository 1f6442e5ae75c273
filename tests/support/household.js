// A household on the real repositories, with a clock that the test moves.
import { forecastHousehold } from '@/core/forecast/household';
import { addBill } from '@/storage/bills';
import { readHistories } from '@/storage/histories';
import { prepareStore } from '@/storage/open';
import { readProfiles } from '@/storage/profiles';
import { createStore } from '@/storage/store';
import { openConnection } from './sqlite';

const TABLES = ['profiles', 'categories', 'bills', 'monthly_totals', 'snapshots', 'budgets'];

export async function openHousehold(firstDay = '2026-03-20') {
  const connection = await openConnection();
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
    categories: () => store.read(readHistories, home.profileId),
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
