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

function readYear({ year, rise }) {
  const shares = labelled(year).flatMap(({ label }) => percentsIn(label));
  const level = rounded(total(figuresOf(year).flat()) * 100n, total(shares));
  if (!rise) return level;
  const [[to, from]] = figuresOf(rise).sort((a, b) => Number(a[0] * b[1] - b[0] * a[1]));
  expect(to * 100n > from * 115n).toBe(true);
  return rounded(level * least(to, 2n * from), from);
}

function readSteady(lines) {
  const bills = figuresOf(lines).flat().slice(0, -1);
  const isLevel = (to, from) => (to > from ? to - from : from - to) * 100n <= from;
  const levelMoves = bills.slice(1).filter((to, at) => isLevel(to, bills[at]));
  expect(2 * levelMoves.length).toBeGreaterThanOrEqual(bills.length - 1);
  return bills.at(-1);
}

function readRising(lines) {
  const bills = figuresOf(lines).flat();
  const [first, last] = [bills.slice(0, 3), bills.slice(3, 6)];
  expect(last.every((later) => first.every((earlier) => later * 10n > earlier * 11n))).toBe(true);
  return last.at(-1);
}

function readAdaptive(lines) {
  if (lines.steady) return readSteady(lines.steady);
  if (lines.rising) return readRising(lines.rising);
  if (lines.repeat) return figuresOf(lines.repeat)[0][0];
  const share = readShare(lines.seasons);
  const recent = lines.recent && readRecent(lines.recent);
  const year = lines.year && readYear(lines);
  const level = lines.blend
    ? rounded(recent.level * recent.share + year * (share - recent.share), share)
    : (recent?.level ?? year);
  const forecast = rounded(level * share, 100n);
  expect(amountsIn(withoutPercents(formulaOf(lines.share)))).toEqual([level, forecast]);
  return forecast;
}

/** Multiplies out "100.00 × 1.1 × 1.05", rounding at each step. */
function multiplied(formula) {
  const [first, ...factors] = formula.replace(/.*: | =.*/g, '').split(' × ');
  return factors.reduce(
    (amount, factor) =>
      rounded(amount * BigInt(Math.round(factor.replace(',', '.') * 1e4)), 10_000n),
    amountsIn(first)[0],
  );
}

export function readForecast(lines) {
  for (const { label, value } of labelled(lines.repricing ?? [])) {
    expect([multiplied(label)]).toEqual(amountsIn(value));
  }
  if (lines.price) return multiplied(formulaOf(lines.price) ?? lines.price[0].value);
  return lines.baseline ? readStandard(lines) : readAdaptive(lines);
}
