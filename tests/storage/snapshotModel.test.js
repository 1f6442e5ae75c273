// Random operations run on the real repositories and on a plain model of the rules, side by side.
import fc from 'fast-check';
import { forecastFor } from '@/core/forecast/forecast';
import { monthlyActuals } from '@/core/forecast/history';
import { addMonths, ALL_MONTHS, monthOf, periodsFrom } from '@/core/periods';
import { partlyBilledPeriods } from '@/core/plan/due';
import { ledgerOf } from '@/core/plan/ledger';
import { deleteBill } from '@/storage/bills';
import { addCategories, deleteCategory } from '@/storage/categories';
import { bills as billsTable } from '@/storage/tables';
import { anySettings, categoryOf, planFor } from '../support/categories';
import { addBill, editBill, openHousehold } from '../support/household';

const NAMES = ['Gas', 'Water'];
const MONTHLY = { billingMonths: ALL_MONTHS, heating: null };
const blankCategory = (id) => ({ id, bills: [], snapshots: {}, settings: { ...MONTHLY } });

const inOrder = (bills) => [...bills].sort((a, b) => (a.period + a.id < b.period + b.id ? -1 : 1));
const planOfModel = ({ bills, settings }, today) =>
  planFor(categoryOf(inOrder(bills), settings), today);

function settleModel({ categories, today }, cause = 'bills') {
  const periods = Object.values(categories).flatMap(({ bills }) =>
    bills.map((bill) => bill.period),
  );
  const target = addMonths([...periods, today].sort().at(-1), 1);
  for (const { bills, snapshots, settings } of Object.values(categories)) {
    const isDue = (period) =>
      settings.kind !== 'stopped' && settings.billingMonths.includes(monthOf(period));
    const plan = planOfModel({ bills, settings }, today);
    const isBilled = (period) => bills.some((bill) => bill.period === period);
    const wanted = [
      periodsFrom(target, 12).find(isDue),
      cause !== 'bills' && isDue(today) && !isBilled(today) && today,
    ];

    for (const period of new Set([...Object.keys(snapshots), ...wanted.filter(Boolean)])) {
      const saved = snapshots[period];
      if (saved?.frozen) continue;
      if (isBilled(period)) {
        if (saved.dormant) delete snapshots[period];
        else saved.frozen = true;
        continue;
      }
      if (saved?.sealed) continue;

      const forecast = forecastFor(plan, period, target);
      const { forecastMinor, confidence, method, trendPct } = forecast ?? {};
      const state = { frozen: false, sealed: false, setAside: false, dormant: !isDue(period) };
      const fresh = { period, forecastMinor, confidence, method, trendPct, ...state };
      if (cause === 'setting' && period < today)
        saved.sealed = Object.keys(fresh).some((name) => fresh[name] !== saved[name]);
      else if (forecast) snapshots[period] = fresh;
      else delete snapshots[period];
    }
  }
}

function plainScore(category, today) {
  const { bills, snapshots } = category;
  const actuals = monthlyActuals(bills);
  const isAwaited = (period) =>
    partlyBilledPeriods(planOfModel(category, today)).includes(period) ||
    bills.every((bill) => bill.period !== period || bill.role === 'extra');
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

/** Each gives the cause of its write, unless that is a change of bills. */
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
    return 'showing';
  }

  async function changeSettings({ name }, settings) {
    Object.assign(model.categories[name].settings, settings);
    await home.change(name, () => settings);
    return 'setting';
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
      const edited = await write(editBill, bill, { categoryId: id, ...fieldsOf(step) });
      // A moved bill first leaves its old month.
      if (edited.period !== bill.period || id !== bill.categoryId) settleModel(model);
      bills.push(edited);
    },
    async mark(step) {
      const bill = take(step);
      if (!bill) return;
      const role = bill.role === 'usual' ? ['extra', 'inPlace'][step.pick % 2] : 'usual';
      model.categories[step.name].bills.push(await write(editBill, bill, { role }));
      return 'setting';
    },
    async delete(step) {
      const bill = take(step);
      if (bill) deleted.push({ bill, putBack: await home.undoable(deleteBill, bill.id) });
    },
    async undo() {
      const { bill, putBack } = deleted.pop() ?? {};
      const category = Object.values(model.categories).find(({ id }) => id === bill?.categoryId);
      if (!category) return;
      await putBack();
      category.bills.push(bill);
    },
    async import(step) {
      const rows = [0, 1, 2].map((back) => ({
        category: step.name,
        ...fieldsOf({ ...step, monthsAgo: step.monthsAgo + back }),
      }));
      await home.import(rows, step.policy);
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
    stop: (step) => changeSettings(step, { kind: step.pick % 3 === 0 ? 'stopped' : null }),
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
      await home.change(name, () => MONTHLY);
      model.categories[name] = blankCategory(id);
    }
    const operations = operationsOn(home, model);

    for (const step of steps) {
      settleModel(model, await operations[step.kind](step));

      const [stored, { entries }] = [await home.categories(), await home.forecast()];
      for (const expected of Object.values(model.categories)) {
        const { snapshots, ...category } = stored.find(({ id }) => id === expected.id);
        const byPeriod = snapshots.map(({ id, profileId, categoryId, createdAt, ...snapshot }) => [
          snapshot.period,
          snapshot,
        ]);
        expect(category).toEqual({
          ...category,
          ...ledgerOf(inOrder(expected.bills)),
          frozen: category.frozen,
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
