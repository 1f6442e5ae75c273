// A reader with a calculator: everything below works from the printed text alone.
export const amountsIn = (printed) =>
  printed.match(/\d[\d.,]*[.,]\d\d(?!\d)/g).map((each) => BigInt(each.replace(/\D/g, '')));
export const figuresOf = (lines) =>
  lines.filter((line) => line.value).map((line) => amountsIn(line.value));
const formulaOf = (lines) => lines.find((line) => line.formula)?.formula;
const total = (amounts) => amounts.reduce((a, b) => a + b);
export const rounded = (top, bottom) => (2n * top + bottom) / (2n * bottom);

function readBaseline(lines) {
  const amounts = figuresOf(lines).flat();
  if (amounts.length === 1) return amounts[0];
  const weights = lines.filter((line) => line.value).map((line) => BigInt(line.label.at(-1)));
  const baseline = rounded(
    total(amounts.map((amount, at) => amount * weights[at])),
    total(weights),
  );
  expect(amountsIn(formulaOf(lines))).toEqual([...amounts, baseline]);
  return baseline;
}

function readTrend(lines) {
  if (!formulaOf(lines)) return [100n];
  const amounts = figuresOf(lines).flat();
  const [now, before] = [total(amounts.slice(0, 3)), total(amounts.slice(4, 7))];
  expect([amounts[3], amounts[7]]).toEqual([now, before]);
  if (now * 10n > before * 12n) return [120n];
  return now * 10n < before * 8n ? [80n] : [now, before];
}

const percentsIn = (printed) =>
  (printed.match(/%[\d.]*\d|\d[\d,]*%/g) ?? []).map((each) => BigInt(each.replace(/\D/g, '')));
const withoutPercents = (printed) => printed.replace(/%[\d.]*\d|\d[\d,]*%/g, '');
const medianOf = (values) => {
  const sorted = [...values].sort((a, b) => Number(a - b));
  return rounded(sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1], 2n);
};
const least = (a, b) => (a < b ? a : b);
const labelled = (lines) => lines.filter((line) => line.label);

function readStandard(lines) {
  const baseline = readBaseline(lines.baseline);
  const factor = readTrend(lines.trend);
  const forecast = rounded(baseline * factor[0], factor[1] ?? 100n);
  expect(amountsIn(formulaOf(lines.result))).toEqual([baseline, ...factor, forecast]);
  return forecast;
}

/** Checks each share against the percents beside it, and returns the one in bold. */
function readShare(lines) {
  const rows = labelled(lines);
  if (rows.length === 0) return 100n;
  const [worked, months] = [rows.slice(0, -12), rows.slice(-12)];
  const ownOf = ({ label }) => (label.match(/(?<![(\d])\d+/g) ?? []).map(BigInt);
  const own = months.map(ownOf);
  months.forEach(({ label, value }, at) => {
    if (own.flat().length === 0) return;
    const beside = [own[(at + 11) % 12], own[(at + 1) % 12]].filter((each) => each.length > 0);
    const neighbours = beside.map(medianOf);
    expect((label.match(/(?<=\()\d+/g) ?? []).map(BigInt)).toEqual(neighbours);
    const all = [...own[at], ...neighbours];
    const share = all.length > 0 ? medianOf(all) : 100n;
    expect(percentsIn(value)).toEqual([share < 5n ? 5n : share]);
  });

  const chosen = months.find((month) => month.isSum);
  const percents = worked.map(({ label }) => {
    const [amount, year] = amountsIn(label);
    return rounded(amount * 100n * BigInt(label.match(/(\d+)\)$/)[1]), year);
  });
  expect(percents).toEqual(ownOf(chosen));
  return percentsIn(chosen.value)[0];
}

function readRecent(lines) {
  const months = labelled(lines).slice(0, -1);
  const levels = months.map(({ label }) =>
    rounded(amountsIn(withoutPercents(label))[0] * 100n, percentsIn(label)[0]),
  );
  const median = medianOf(levels);
  expect(figuresOf(lines).flat()).toEqual([...levels, median]);
  const level = rounded(median + least(levels.at(-1), 2n * median), 2n);
  return { level, share: percentsIn(months.at(-1).label)[0] };
}

function readYear(lines) {
  const shares = labelled(lines).flatMap(({ label }) => percentsIn(label));
  return rounded(total(figuresOf(lines).flat()) * 100n, total(shares));
}

function readSteady(lines) {
  const bills = figuresOf(lines).flat().slice(0, -1);
  const isLevel = (to, from) => (to > from ? to - from : from - to) * 100n <= from;
  const levelMoves = bills.slice(1).filter((to, at) => isLevel(to, bills[at]));
  expect(2 * levelMoves.length).toBeGreaterThanOrEqual(bills.length - 1);
  return bills.at(-1);
}

function readAdaptive(lines) {
  if (lines.steady) return readSteady(lines.steady);
  if (lines.repeat || lines.seen) return figuresOf(lines.repeat ?? lines.seen)[0][0];
  const share = readShare(lines.seasons);
  const recent = lines.recent && readRecent(lines.recent);
  const year = lines.year && readYear(lines.year);
  const level = lines.blend
    ? rounded(recent.level * recent.share + year * (share - recent.share), share)
    : (recent?.level ?? year);
  const forecast = rounded(level * share, 100n);
  expect(amountsIn(withoutPercents(formulaOf(lines.share)))).toEqual([level, forecast]);
  return forecast;
}

// The engine stops a heap of large rises here, to stay within exact whole numbers.
const MOST_SCALED = 2n ** 46n;

/** Such as "1.4" or "1,0725", which have four decimals at most. */
const factorIn = (printed, decimalMark) => {
  const [whole, decimals = ''] = printed.split(decimalMark);
  return BigInt(whole.replace(/\D/g, '') + decimals.padEnd(4, '0'));
};

/** Multiplies out "100.00 × 1.1 × 1.05", rounding at each step. It starts from the last amount before the factors. */
function multiplied(formula) {
  const [start, ...factors] = formula.replace(/ =.*/, '').split(' × ');
  const decimalMark = start.match(/([.,])\d\d(?!\d)/g).at(-1)[0];
  return factors.reduce(
    (amount, factor) =>
      least(MOST_SCALED, rounded(amount * factorIn(factor, decimalMark), 10_000n)),
    amountsIn(start).at(-1),
  );
}

/** Each line is an amount, or a count times one. A rise before them must lead to one of those amounts. */
function readLines(lines) {
  const charges = labelled(lines).filter(({ isSum }) => !isSum);
  const prices = charges.map(({ value }) => amountsIn(value)[0]);
  const rises = lines.flatMap(({ formula }) => formula ?? []);
  rises.forEach((formula, at) => {
    const risen = multiplied(formula);
    expect(amountsIn(formula).at(-1)).toBe(risen);
    expect([...prices, rises[at + 1] && amountsIn(rises[at + 1])[0]]).toContain(risen);
  });
  const counts = charges.map(({ value }) => BigInt(value.match(/^\d+(?= ×)/)?.[0] ?? 1));
  const forecast = total(prices.map((price, at) => price * counts[at]));
  const isOneBill = total(counts) === 1n;
  expect(figuresOf(lines.filter(({ isSum }) => isSum)).flat()).toEqual(isOneBill ? [] : [forecast]);
  return forecast;
}

/** Checks each earlier month at the new prices, and that the later steps use it at that amount. */
function checkRepricing({ repricing = [], ...later }) {
  const used = Object.values(later)
    .flat()
    .map((line) => JSON.stringify(line))
    .join();
  for (const { label, value } of labelled(repricing)) {
    expect([multiplied(label)]).toEqual(amountsIn(value));
    expect(used).toContain(value);
  }
}

export function readForecast(steps) {
  checkRepricing(steps);
  if (steps.lines) return readLines(steps.lines);
  if (steps.price) return figuresOf(steps.price)[0][0];
  return steps.baseline ? readStandard(steps) : readAdaptive(steps);
}
