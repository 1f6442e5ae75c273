// Random operations run on the real repositories and on a plain model of the rules, side by side.
import fc from 'fast-check';
import { forecastFor } from '@/core/forecast/forecast';
import { monthlyActuals, toHistory } from '@/core/forecast/history';
import { addMonths, ALL_MONTHS, monthOf } from '@/core/periods';
import { addBill, deleteBill, restoreBill, updateBill } from '@/storage/bills';
import { addCategories, changeCategorySettings, deleteCategory } from '@/storage/categories';
import { importBills } from '@/storage/imports';
import { openHousehold } from '../support/household';

const NAMES = ['Gas', 'Water'];
const blankCategory = (id) => ({
  id,
  bills: [],
  snapshots: {},
  billingMonths: ALL_MONTHS,
  followsRecent: false,
});

function settleModel({ categories, today }) {
  const periods = Object.values(categories).flatMap(({ bills }) =>
    bills.map((bill) => bill.period),
  );
  const target = addMonths([...periods, today].sort().at(-1), 1);
  for (const { bills, snapshots, billingMonths, followsRecent } of Object.values(categories)) {
    for (const period of new Set([...Object.keys(snapshots), target])) {
      if (snapshots[period]?.frozen) continue;
      const earlier = bills.filter((bill) => bill.period < period);
      if (bills.some((bill) => bill.period === period)) snapshots[period].frozen = true;
      else if (earlier.length === 0 || !billingMonths.includes(monthOf(period)))
        delete snapshots[period];
      else {
        const { forecastMinor, confidence, method, trendPct } = forecastFor(
          toHistory(monthlyActuals(earlier)),
          period,
          followsRecent,
        );
        snapshots[period] = { period, forecastMinor, confidence, method, trendPct, frozen: false };
      }
    }
  }
}

function plainScore({ bills, snapshots }) {
  const actuals = monthlyActuals(bills);
  const misses = Object.keys(snapshots)
    .sort()
    .filter((period) => snapshots[period].frozen && actuals[period] > 0)
    .slice(-6)
    .map((period) => Math.abs(actuals[period] - snapshots[period].forecastMinor) / actuals[period]);
  if (misses.length === 0) return undefined;
  return Math.max(
    0,
    Math.round(100 - (100 * misses.reduce((a, b) => a + b)) / misses.length + 1e-9),
  );
}

function operationsOn(home, model) {
  const { write } = home.store;
  const deleted = [];
  const fieldsOf = ({ monthsAgo, amountMinor }) => ({
    period: addMonths(model.today, -monthsAgo),
    amountMinor,
  });
  const take = ({ name, pick }) => {
    const { bills } = model.categories[name];
    return bills.splice(pick % bills.length, 1)[0];
  };

  async function openOn(period) {
    model.today = period;
    await home.openOn(`${period}-15`);
  }

  async function changeSettings({ name }, settings) {
    Object.assign(model.categories[name], settings);
    await write(changeCategorySettings, model.categories[name].id, () => settings);
  }

  return {
    async add(step) {
      const { id, bills } = model.categories[step.name];
      bills.push(await write(addBill, home.profileId, { categoryId: id, ...fieldsOf(step) }));
    },
    async edit(step) {
      const bill = take(step);
      const { id, bills } = model.categories[step.otherName];
      if (bill) bills.push(await write(updateBill, bill.id, { categoryId: id, ...fieldsOf(step) }));
    },
    async delete(step) {
      const bill = take(step);
      if (bill) deleted.push(await write(deleteBill, bill.id));
    },
    async undo() {
      const bill = deleted.pop();
      const category = Object.values(model.categories).find(({ id }) => id === bill?.categoryId);
      if (category) category.bills.push(await write(restoreBill, bill));
    },
    async import(step) {
      const rows = [0, 1, 2].map((back) => ({
        category: step.name,
        ...fieldsOf({ ...step, monthsAgo: step.monthsAgo + back }),
      }));
      await write(importBills, home.profileId, { rows, policy: step.policy });
      const category = model.categories[step.name];
      category.bills = (await home.dump()).bills
        .filter((row) => row.category_id === category.id)
        .map((row) => ({ id: row.id, period: row.period, amountMinor: row.amount_minor }));
    },
    async recreateCategory({ name }) {
      await write(deleteCategory, model.categories[name].id, { withRecords: true });
      const [{ id }] = await write(addCategories, home.profileId, [{ name }]);
      model.categories[name] = blankCategory(id);
    },
    method: (step) => changeSettings(step, { followsRecent: step.pick % 2 === 0 }),
    months: (step) => changeSettings(step, { billingMonths: step.billingMonths }),
    nextMonth: () => openOn(addMonths(model.today, 1)),
    jump: ({ pick }) => openOn(addMonths(model.today, (pick % 9) - 4)),
    restart: () => openOn(model.today),
  };
}

const WEIGHTS = {
  add: 14,
  edit: 5,
  delete: 5,
  undo: 3,
  import: 3,
  recreateCategory: 1,
  method: 2,
  months: 2,
  nextMonth: 9,
  jump: 3,
  restart: 2,
};

const anyStep = fc.noBias(
  fc.record({
    kind: fc.oneof(
      ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
        arbitrary: fc.constant(kind),
        weight,
      })),
    ),
    name: fc.constantFrom(...NAMES),
    otherName: fc.constantFrom(...NAMES),
    monthsAgo: fc.constantFrom(0, 0, 0, 1, 2, 11),
    amountMinor: fc.option(fc.integer({ min: 5000, max: 15_000 }), { nil: 0, freq: 12 }),
    pick: fc.nat(),
    policy: fc.constantFrom('skip', 'replace', 'add'),
    billingMonths: fc.constantFrom(ALL_MONTHS, ALL_MONTHS, [2, 4, 6, 8, 10, 12], []),
  }),
);

test('snapshots and scores follow the rules through 4,000 random operations', async () => {
  const frozenRows = new Map();

  for (const steps of fc.sample(fc.array(anyStep, { minLength: 200, maxLength: 200 }), 20)) {
    const home = await openHousehold('2026-03-15');
    const model = { today: '2026-03', categories: {} };
    for (const name of NAMES)
      model.categories[name] = blankCategory((await home.category(name)).id);
    const operations = operationsOn(home, model);

    for (const step of steps) {
      await operations[step.kind](step);
      settleModel(model);

      const [stored, { entries }] = [await home.categories(), await home.forecast()];
      for (const expected of Object.values(model.categories)) {
        const { actuals, snapshots } = stored.find(({ id }) => id === expected.id);
        const byPeriod = snapshots.map(({ id, ...snapshot }) => [snapshot.period, snapshot]);
        expect(actuals).toEqual(monthlyActuals(expected.bills));
        expect(Object.fromEntries(byPeriod)).toEqual(expected.snapshots);

        const outlook = entries.find(({ category }) => category.id === expected.id)?.outlook;
        expect(outlook?.accuracy?.score).toBe(plainScore(expected));

        for (const snapshot of snapshots.filter(({ frozen }) => frozen)) {
          const key = `${expected.id} ${snapshot.period}`;
          if (!frozenRows.has(key)) frozenRows.set(key, JSON.stringify(snapshot));
          expect(JSON.stringify(snapshot)).toBe(frozenRows.get(key));
        }
      }
    }
  }
  expect(frozenRows.size).toBeGreaterThan(200);
});
