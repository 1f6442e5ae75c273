// How columns of figures follow from each other, whatever their headers say. Each has a `series`.
import { sum } from '@/core/exact';
import { mostly, placesOf } from '../cells';

// Each part may have been rounded on its own.
const TOLERANCE = 0.0201;
// People mistype a row now and then.
const LEAST_AGREEING = 0.75;
const PROBED_ROWS = 12;
const MOST_TRIES = 30_000;
const MOST_FACTORS = 16;
const ROWS_BEYOND_CHANCE = 3;
const LONG_CLIMB = 7;
const SHORT_CLIMB = { rows: 3, level: 100, growth: 1.25 };

const isClose = (a, b) => Math.abs(a - b) <= TOLERANCE;
const distinct = (values) => new Set(values).size;
const agree = (rows, test) => mostly(rows, test, LEAST_AGREEING);

/** The rows in which all the columns have a figure other than 0. */
export const sharedRows = (...columns) =>
  placesOf(columns[0].series, (_, at) => columns.every(({ series }) => series[at]));

// A search through the subsets, largest parts first, that turns back as soon as too many rows have
// overshot or can no longer be filled.
function partsOf(whole, others, mostTries) {
  const all = sharedRows(whole);
  const step = Math.ceil(all.length / PROBED_ROWS);
  const rows = all.filter((_, at) => at % step === 0);
  const spare = Math.floor(rows.length * (1 - LEAST_AGREEING));
  const fails = (values, test) => values.filter(test).length > spare;
  const probe = ({ series }) => rows.map((at) => (series[at] ?? 0) * Math.sign(whole.series[at]));
  const target = probe(whole);
  const parts = others
    .map((column) => ({ column, values: probe(column) }))
    .filter(
      ({ values }) => sum(values) > 0 && !fails(values, (v, at) => v > target[at] + TOLERANCE),
    )
    .sort((a, b) => sum(b.values) - sum(a.values));
  const room = [rows.map(() => 0)];
  for (const { values } of [...parts].reverse())
    room.unshift(room[0].map((r, at) => r + values[at]));

  let tries = 0;
  function search(from, left, chosen) {
    if (chosen.length > 1 && !fails(left, (rest) => !isClose(rest, 0))) return chosen;
    for (let next = from; next < parts.length && (tries += 1) < mostTries; next += 1) {
      if (fails(left, (rest, at) => rest < -TOLERANCE || rest > room[next][at] + TOLERANCE)) break;
      const { column, values } = parts[next];
      const rest = left.map((each, at) => each - values[at]);
      const found = search(next + 1, rest, [...chosen, column]);
      if (found) return found;
    }
    return null;
  }
  const found = rows.length > 0 && search(0, target, []);
  if (!found) return null;

  // A yearly bill is in too few rows to be missed above.
  const agreeing = (chosen) =>
    all.filter((at) => isClose(whole.series[at], sum(chosen.map(({ series }) => series[at] ?? 0))));
  for (const other of others.filter((each) => !found.includes(each))) {
    if (agreeing([...found, other]).length > agreeing(found).length) found.push(other);
  }
  const kinds = distinct(agreeing(found).map((at) => found.map(({ series }) => series[at]).join()));
  const isProven = kinds >= ROWS_BEYOND_CHANCE - (whole.isWhole ? 0 : 1);
  return { whole, parts: found.sort((a, b) => a.index - b.index), isProven };
}

/** `{ whole, parts, isProven }` for each column that others add up to. */
export const findSums = (columns) =>
  columns.flatMap((whole, at) => {
    const others = columns.filter((each) => each !== whole);
    // The likeliest parts go first: the named bills, then the group that a total ends.
    const groupStart = columns.findLastIndex(({ says }, place) => place < at && says.total) + 1;
    const group = whole.says.total ? columns.slice(groupStart, at) : [];
    const named = others.filter(({ says }) => says.bill && !says.unit);
    const among = (some) => partsOf(whole, some, MOST_TRIES / columns.length);
    return among(named) ?? among(group) ?? among(others) ?? [];
  });

/** 'long' or 'short' for a column that only climbs, as a meter does, or else null. */
export function climbOf({ numbers }, isNewestFirst) {
  const values = isNewestFirst ? [...numbers].reverse() : numbers;
  const steps = values.slice(1).map((value, at) => value - values[at]);
  const count = (test) => steps.filter(test).length;
  // A meter is replaced now and then, and gas stands still in summer.
  const isRising =
    count((step) => step < 0) <= steps.length / 12 &&
    count((step) => step > 0) >= 0.7 * steps.length;
  if (!isRising) return null;
  if (values.length >= LONG_CLIMB) return 'long';
  const { rows, level, growth } = SHORT_CLIMB;
  const isSlow = values[0] >= level && values.at(-1) < growth * values[0];
  return values.length >= rows && isSlow && distinct(steps) > 1 ? 'short' : null;
}

/** The columns by whose figures this one moves from row to row, as a balance does. Or null. */
export function moversOf(column, others) {
  const { series } = column;
  const stepsFrom = (before) =>
    placesOf(series, (value, at) => value && series[at + before]).slice(0, PROBED_ROWS);
  const stepped = new Map([-1, 1].map((before) => [before, stepsFrom(before)]));
  function moves(movers, before) {
    const sizeAt = (at) => sum(movers.map((mover) => Math.abs(mover.series[at] ?? 0)));
    const fits = (at) => isClose(Math.abs(series[at] - series[at + before]), sizeAt(at));
    const rows = stepped.get(before).filter(sizeAt);
    if (!agree(rows, fits)) return false;
    const opens = series.some((value, at) => value && isClose(value, sizeAt(at)));
    const evidence =
      distinct(rows.map(sizeAt)) + (opens ? rows.length / 2 : 0) + (column.isWhole ? 0 : 1);
    return evidence >= ROWS_BEYOND_CHANCE - 0.5;
  }
  // Money out and money in take turns.
  const takesTurns = (a, b) => b && !a.series.some((value, at) => value && b.series[at]);
  const candidates = [
    ...others.flatMap((each, at) =>
      takesTurns(each, others[at + 1]) ? [[each, others[at + 1]]] : [],
    ),
    ...others.map((each) => [each]),
    others,
  ];
  return candidates.find((movers) => moves(movers, -1) || moves(movers, 1)) ?? null;
}

const nearly = (a, b) => Math.abs(a - b) <= TOLERANCE + 0.002 * Math.abs(b);

/** True if `a` keeps one ratio to `b` while both change, as a share or a tax does. */
export function isProportional(a, b) {
  const rows = sharedRows(a, b);
  const ratio = sum(rows.map((at) => a.series[at])) / sum(rows.map((at) => b.series[at]));
  return (
    distinct(rows.map((at) => b.series[at])) >= ROWS_BEYOND_CHANCE &&
    distinct(rows.map((at) => a.series[at])) >= ROWS_BEYOND_CHANCE &&
    rows.every((at) => nearly(a.series[at], ratio * b.series[at]))
  );
}

export const isSame = (a, b) =>
  agree(sharedRows(a, b), (at) => isClose(a.series[at], b.series[at]));

/** `{ product, quantity, rate }` for each column that is one other times another. */
export function findProducts(all) {
  const columns = all.slice(0, MOST_FACTORS).filter(({ numbers }) => numbers.some((n) => n !== 1));
  const spread = ({ numbers }) => Math.max(...numbers) / Math.min(...numbers);
  const pairs = columns.flatMap((a, at) => columns.slice(at + 1).map((b) => [a, b]));
  return pairs.flatMap(([a, b]) => {
    const rows = sharedRows(a, b).slice(0, PROBED_ROWS);
    const isProduct = ({ series }) =>
      distinct(rows.map((at) => series[at])) >= ROWS_BEYOND_CHANCE &&
      agree(rows, (at) => nearly(a.series[at] * b.series[at], series[at]));
    const product = columns.find((each) => each !== a && each !== b && isProduct(each));
    const [rate, quantity] = spread(a) < spread(b) ? [a, b] : [b, a];
    return product ? { product, quantity, rate } : [];
  });
}

/** From −1 to 1: how closely two columns rise and fall together. 0 with too few rows to tell. */
export function correlation(a, b) {
  const rows = sharedRows(a, b);
  const [x, y] = [a, b].map(({ series }) => {
    const mean = sum(rows.map((at) => series[at])) / rows.length;
    return rows.map((at) => series[at] - mean);
  });
  const dot = (p, q) => sum(p.map((value, at) => value * q[at]));
  return (rows.length > ROWS_BEYOND_CHANCE && dot(x, y) / Math.sqrt(dot(x, x) * dot(y, y))) || 0;
}
