// Made-up households whose every bill is known in advance.
import { DAYS_IN_WEEK, daysEvery, toDate } from '@/core/days';
import { addMonths, ALL_MONTHS, monthOf, monthsBetween, periodsFrom } from '@/core/periods';
import { everyNthMonth } from '@/core/plan/rhythm';

const HEATING = [200, 185, 140, 80, 45, 25, 22, 22, 30, 65, 130, 190];
const COOLING = [105, 98, 90, 84, 88, 108, 132, 130, 102, 86, 90, 104];
const LEVEL = ALL_MONTHS.map(() => 100);

/**
 * A source of bills has a `category`, its `months`, and `billsIn(period)`. Each bill has an
 * `amountMinor`, and what it `is`: usual, a leak in place of that, or an extra.
 */
function varying(dice, home, category, { minor, shares = LEVEL, spread, months = ALL_MONTHS }) {
  function billsIn(period) {
    if (!months.includes(monthOf(period))) return [];
    const prices = (1 + home.inflation) ** (monthsBetween(home.first, period) / 12);
    const size = period >= home.move ? home.newSize : 1;
    const meanMinor = (minor * shares[monthOf(period) - 1] * prices * size) / 100;
    const usual = meanMinor * dice.wobble(spread);
    const leaks = category === 'Water' && dice.chance(0.06);
    const amountMinor = Math.round(leaks ? usual * 7 : usual);
    // `meanMinor` is what someone who knew the seasons and the prices would have expected.
    return [
      { amountMinor, is: leaks ? 'leak' : 'usual', usualMinor: Math.round(usual), meanMinor },
    ];
  }
  return { category, kind: 'varies', months, spread, billsIn };
}

/** `rise` is `{ month, pct }` each year, `deal` is `{ last, thenMinor }`, and `last` its last month. */
function fixed(category, terms, first) {
  const { minor, name = null, months = ALL_MONTHS, weekly, rise, deal, last } = terms;
  function priceIn(period) {
    const start = deal && period > deal.last ? deal.thenMinor : minor;
    return periodsFrom(addMonths(first, 1), Math.max(0, monthsBetween(first, period)))
      .filter((each) => monthOf(each) === rise?.month)
      .reduce((price) => Math.round((price * (100 + rise.pct)) / 100), start);
  }
  function billsIn(period) {
    if (!months.includes(monthOf(period)) || period > last) return [];
    const bill = { amountMinor: priceIn(period), note: name, is: 'usual' };
    if (!weekly) return [bill];
    const days = daysEvery(weekly.weeks * DAYS_IN_WEEK, weekly.date, period);
    return days.map((day) => ({ ...bill, date: toDate(period, day) }));
  }
  return { category, kind: 'fixed', ...terms, name, months, priceIn, billsIn };
}

const nowAndThen = (dice, category, odds, is) => ({
  category,
  kind: 'occasional',
  months: [],
  billsIn: () => (dice.chance(odds) ? [{ amountMinor: dice.between(3000, 40_000), is }] : []),
});

function sourcesOf(dice, home) {
  const { first, monthCount, inflation } = home;
  const anyMonth = () => dice.between(1, 12);
  const someTime = () => addMonths(first, dice.between(2, monthCount - 2));
  const sometimes = (odds, make) => (dice.chance(odds) ? make() : undefined);
  const yearlyRise = () => ({
    month: anyMonth(),
    pct: dice.between(3, 8) + Math.round(100 * inflation),
  });
  const vary = (category, terms) => varying(dice, home, category, terms);
  const fix = (category, terms) => fixed(category, terms, first);
  const subscription = (name, months) =>
    fix('Subscriptions', {
      name: dice.chance(0.5) ? name : null,
      minor: dice.between(3, 25) * (months ? 1000 : 100) - 1,
      months,
      deal: sometimes(0.3, () => ({ last: someTime(), thenMinor: dice.between(26, 40) * 100 - 1 })),
      last: sometimes(0.2, someTime),
    });
  return [
    vary('Electricity', { minor: dice.between(6000, 14_000), shares: COOLING, spread: 0.15 }),
    sometimes(0.7, () =>
      vary('Gas', { minor: dice.between(5000, 12_000), shares: HEATING, spread: 0.2 }),
    ),
    vary('Water', {
      minor: dice.between(3000, 12_000),
      spread: 0.15,
      months: everyNthMonth(dice.pick([1, 1, 2, 3]), anyMonth()),
    }),
    sometimes(0.3, () => vary('Phone', { minor: dice.between(2500, 6000), spread: 0.08 })),
    sometimes(0.7, () =>
      fix('Rent', { minor: dice.between(60, 180) * 1000, rise: sometimes(0.8, yearlyRise) }),
    ),
    sometimes(0.5, () =>
      fix('Dues', { minor: dice.between(8, 30) * 1000, rise: sometimes(0.6, yearlyRise) }),
    ),
    fix('Internet', {
      minor: dice.between(20, 45) * 100 - 1,
      deal: sometimes(0.5, () => ({ last: someTime(), thenMinor: dice.between(50, 80) * 100 - 1 })),
    }),
    nowAndThen(dice, 'Internet', 0.04, 'extra'),
    ...['Films', 'Music', 'News'].map((name) => sometimes(0.7, () => subscription(name))),
    sometimes(0.3, () => subscription('Delivery', [anyMonth()])),
    sometimes(0.6, () => {
      const month = anyMonth();
      const rise = { ...yearlyRise(), month };
      return fix('Car insurance', { minor: dice.between(40, 120) * 1000, months: [month], rise });
    }),
    sometimes(0.2, () => {
      const weekly = { weeks: dice.between(1, 2), date: toDate(first, dice.between(1, 14)) };
      return fix('Cleaner', { minor: dice.between(4, 9) * 1000, weekly });
    }),
    sometimes(0.4, () => nowAndThen(dice, 'Repairs', 0.15, 'usual')),
  ].filter(Boolean);
}

/** `bills` has every `{ source, category, period, amountMinor, is }` of the household's `periods`. */
export function householdFor(dice, monthCount, { moves, startsAfter }) {
  const first = addMonths('2024-01', dice.between(0, 11));
  const home = {
    first,
    monthCount,
    inflation: dice.chance(0.3) ? dice.between(20, 45) / 100 : 0,
    move:
      dice.chance(0.2) && moves
        ? addMonths(first, dice.between(startsAfter + 6, monthCount - 2))
        : undefined,
    newSize: dice.pick([0.6, 1.5]),
  };
  const sources = sourcesOf(dice, home);
  const periods = periodsFrom(first, monthCount);
  const bills = periods.flatMap((period) =>
    sources.flatMap((source) =>
      source
        .billsIn(period)
        .map((bill) => ({ ...bill, source, category: source.category, period })),
    ),
  );
  return { ...home, sources, periods, bills };
}
