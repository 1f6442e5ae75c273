// Random operations run on the real repositories and on a plain model of the rules, side by side.
import fc from 'fast-check';
import { forecastFor } from '@/core/forecast/forecast';
import { monthlyActuals, sumsOfBills } from '@/core/forecast/history';
import { isPartlyBilled } from '@/core/forecast/parts';
import { addMonths, ALL_MONTHS, monthOf, periodsFrom } from '@/core/periods';
import { deleteBill, restoreBill, setOneOff, updateBill } from '@/storage/bills';
import { addCategories, deleteCategory } from '@/storage/categories';
import { importBills } from '@/storage/imports';
import { changeCategorySettings } from '@/storage/settings';
import { bills as billsTable } from '@/storage/tables';
import { anySettings, categoryOf } from '../support/categories';
import { addBill, openHousehold } from '../support/household';

const NAMES = ['Gas', 'Water'];
const MONTHLY = { billingMonths: ALL_MONTHS };
const blankCategory = (id) => ({ id, bills: [], snapshots: {}, settings: { ...MONTHLY } });

function settleModel({ categories, today }, isStart) {
  const periods = Object.values(categories).flatMap(({ bills }) =>
    bills.map((bill) => bill.period),
  );
  const target = addMonths([...periods, today].sort().at(-1), 1);
  for (const { bills, snapshots, settings } of Object.values(categories)) {
    const isDue = (period) =>
      !settings.isStopped && settings.billingMonths.includes(monthOf(period));
    const isBilled = (period) => bills.some((bill) => bill.period === period);
    const wanted = [
      periodsFrom(target, 12).find(isDue),
      isStart && isDue(today) && !isBilled(today) && today,
    ];

    for (const period of new Set([...Object.keys(snapshots), ...wanted.filter(Boolean)])) {
      if (snapshots[period]?.frozen) continue;
      if (isBilled(period) && !snapshots[period].dormant) {
        snapshots[period].frozen = true;
        continue;
      }
      const earlier = bills.filter((bill) => bill.period < period);
      const forecast =
        !isBilled(period) && forecastFor(categoryOf(earlier, settings), period, target);
      if (forecast) {
        const { forecastMinor, confidence, method, trendPct } = forecast;
        const state = { frozen: false, dormant: !isDue(period) };
        snapshots[period] = { period, forecastMinor, confidence, method, trendPct, ...state };
      } else delete snapshots[period];
    }
  }
}

function plainScore({ bills, snapshots }, today) {
  const actuals = monthlyActuals(bills);
  const isAwaited = (period) => period === today && isPartlyBilled(categoryOf(bills), period);
  const misses = Object.keys(snapshots)
    .sort()
    .filter((period) => snapshots[period].frozen && actuals[period] > 0 && !isAwaited(period))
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
    Object.assign(model.categories[name].settings, settings);
    await write(changeCategorySettings, model.categories[name].id, () => settings);
  }

  return {
    async add(step) {
      const { id, bills } = model.categories[step.name];
      bills.push(await write(addBill, home.profileId, { categoryId: id, ...fieldsOf(step) }));
    },
    async edit(step) {
      const bill = take(step);
      if (!bill) return;
      const { id, bills } = model.categories[step.otherName];
      const edited = await write(updateBill, bill.id, { categoryId: id, ...fieldsOf(step) });
      // A moved bill first leaves its old month.
      if (edited.period !== bill.period || id !== bill.categoryId) settleModel(model);
      bills.push(edited);
    },
    async mark(step) {
      const bill = take(step);
      if (bill)
        model.categories[step.name].bills.push(await write(setOneOff, bill.id, !bill.isOneOff));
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
      category.bills = await home.store.read(
        billsTable.select,
        'WHERE category_id = ?',
        category.id,
      );
    },
    async recreateCategory({ name }) {
      await write(deleteCategory, model.categories[name].id, { withRecords: true });
      const [{ id }] = await write(addCategories, home.profileId, [{ name, ...MONTHLY }]);
      model.categories[name] = blankCategory(id);
    },
    settings: (step) =>
      changeSettings(step, { ...step.settings, billingMonths: step.billingMonths }),
    stop: (step) => changeSettings(step, { isStopped: step.pick % 3 === 0 }),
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
  mark: 2,
  settings: 3,
  stop: 2,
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
    billingMonths: fc.constantFrom(ALL_MONTHS, ALL_MONTHS, [2, 4, 6, 8, 10, 12]),
    settings: anySettings,
  }),
);

test('no setting or mark moves a frozen snapshot or a score, through 4,000 random operations', async () => {
  const frozenRows = new Map();

  for (const steps of fc.sample(fc.array(anyStep, { minLength: 200, maxLength: 200 }), 20)) {
    const home = await openHousehold('2026-03-15');
    const model = { today: '2026-03', categories: {} };
    for (const name of NAMES) {
      const { id } = await home.category(name);
      await home.store.write(changeCategorySettings, id, () => MONTHLY);
      model.categories[name] = blankCategory(id);
    }
    const operations = operationsOn(home, model);

    for (const step of steps) {
      await operations[step.kind](step);
      settleModel(model, ['nextMonth', 'jump', 'restart'].includes(step.kind));

      const [stored, { entries }] = [await home.categories(), await home.forecast()];
      for (const expected of Object.values(model.categories)) {
        const { snapshots, ...category } = stored.find(({ id }) => id === expected.id);
        const byPeriod = snapshots.map(({ id, profileId, categoryId, createdAt, ...snapshot }) => [
          snapshot.period,
          snapshot,
        ]);
        expect(category).toEqual({
          ...category,
          ...sumsOfBills(expected.bills),
          scored: category.scored,
        });
        expect(Object.fromEntries(byPeriod)).toEqual(expected.snapshots);

        const outlook = entries.find(({ category }) => category.id === expected.id)?.outlook;
        expect(outlook?.accuracy?.score).toBe(plainScore(expected, model.today));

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
