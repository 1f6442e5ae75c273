// Runs the tests on a table's columns of figures, and weighs what they show.
import { BILL } from './comparisons';
import { asFigures, saysQuantity } from './describe';
import { climbOf, findProducts, moversOf } from './relations';
import { explainSums, HINT } from './sums';
import { TESTS } from './tests';

// Past this, the work of comparing every column with every other is not worth what it finds.
const MOST_COMPARED = 60;

/**
 * `{ shows, weight, isSure }`. It is sure if a finding that is more than a hint outweighs all that
 * point the other way. With no finding, it `shows` null.
 */
function verdictOf(column, sheet, tests) {
  const findings = tests
    .map(({ when, shows, weight }) => ({ shows, weight, passes: when(column, sheet) }))
    .filter(({ passes }) => passes)
    .sort((a, b) => b.weight - a.weight || (a.shows > b.shows) - (a.shows < b.shows));
  const [{ shows, weight } = { shows: null, weight: 0 }] = findings;
  const agrees = (finding) => (finding.shows === BILL) === (shows === BILL);
  const firm = findings.find((finding) => agrees(finding) && finding.passes !== HINT);
  const against = findings.find((finding) => !agrees(finding));
  return { shows, weight, isSure: firm?.weight > (against?.weight ?? 0) };
}

// In "Electricity kWh, Cost, Gas, Cost", each cost is of the bill to its left.
function takeSubjects(figures) {
  figures.forEach((column, at) => {
    const left = figures[at - 1];
    const isPlainCost = !column.subject && column.says.amount && !column.says.total;
    if (!isPlainCost || !left?.says.bill) return;
    const isPaired = (each, place) => !each.says.bill || figures[place + 1]?.says.subject === '';
    if (saysQuantity(left) || (!left.hasCents && figures.every(isPaired))) {
      Object.assign(column, { subject: left.subject, namedBy: left });
    }
  });
}

/**
 * Each of `columns` with its figures over the `sample` and its `verdict`. `setting` says whether
 * the table `hasCategory`, `isNewestFirst`, `isUsage` or has a `titleBill`, and its `dateParts`.
 */
export function judgeFigures(columns, sample, setting, tests = Object.values(TESTS)) {
  const figures = columns.map((column) => asFigures(column, sample));
  takeSubjects(figures);
  const compared = figures.slice(0, MOST_COMPARED);
  for (const column of figures) column.climb = climbOf(column, setting.isNewestFirst);
  for (const column of compared) {
    const others = compared.filter(
      (each) => each !== column && !each.says.derived && !each.says.remainder,
    );
    column.movers = moversOf(column, others);
  }
  const sums = explainSums(figures.length > MOST_COMPARED * 2 ? [] : figures, setting);
  const sheet = { ...setting, figures, sums, products: findProducts(figures) };

  for (const { quantity, product } of sheet.products) quantity.costAt = product.index;

  const own = tests.filter(({ compares }) => !compares);
  sheet.verdicts = new Map(figures.map((column) => [column, verdictOf(column, sheet, own)]));
  return figures.map((column) => ({ ...column, verdict: verdictOf(column, sheet, tests) }));
}
