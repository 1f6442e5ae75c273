// Amounts such as 3.250 read two ways. The rest of their column decides, or the user does.
import { lowerMedian } from '@/core/exact';
import { DECIMAL_MARKS } from '../amounts';

const SIDES = ['dot', 'comma'];
const CLEAR_MAJORITY = 5;
// One 1.250 among amounts near 1,000 is hardly 1.25, whatever marks they have.
const LIKE_RATIO = 3;

const otherThan = (side) => (side === 'dot' ? 'comma' : 'dot');

function evidenceIn(readings) {
  const evidence = { dot: 0, comma: 0, doubtful: [], readings };
  for (let at = 0; at < readings.length; at += 1) {
    const reading = readings[at];
    if (reading === null || reading.dot === reading.comma) continue;
    if (reading.comma === null) evidence.dot += 1;
    else if (reading.dot === null) evidence.comma += 1;
    else evidence.doubtful.push(at);
  }
  return evidence;
}

// The doubtful amounts are like the others when the ratio of their medians is nearer to 1.
function fitsBetter({ readings, doubtful }, side, mostRatio = Infinity) {
  const isDoubtful = new Set(doubtful);
  const sure = readings.filter((each, at) => each && !isDoubtful.has(at));
  const usual = lowerMedian(sure.map(({ dot, comma }) => Math.abs(dot ?? comma)).filter(Boolean));
  const distance = (each) =>
    Math.abs(Math.log(lowerMedian(doubtful.map((at) => Math.abs(readings[at][each]))) / usual));
  return distance(side) < Math.min(distance(otherThan(side)), Math.log(mostRatio));
}

const groupsThousands = ({ readings, doubtful }, side) =>
  doubtful.every((at) => Math.abs(readings[at][side]) > Math.abs(readings[at][otherThan(side)]));

function provenSide(evidence, all) {
  const side = evidence.comma > evidence.dot ? 'comma' : 'dot';
  const [proofs, doubts] = [evidence[side], evidence.doubtful.length];
  if (doubts === 0) return side;
  if (proofs === 0) {
    // A rent of 12.000 beside a water bill of 220,50 is in thousands.
    const proven = SIDES.filter((each) => all.some((column) => column[each] > 0));
    return proven.length === 1 && groupsThousands(evidence, proven[0]) ? proven[0] : null;
  }
  if (proofs < CLEAR_MAJORITY * evidence[otherThan(side)]) return null;
  const hasThreeDecimals = !groupsThousands(evidence, side);
  const isInDoubt =
    doubts > 1
      ? (proofs === 1 || hasThreeDecimals) && fitsBetter(evidence, otherThan(side))
      : hasThreeDecimals && fitsBetter(evidence, otherThan(side), LIKE_RATIO);
  return isInDoubt ? null : side;
}

/** The side, 'dot' or 'comma', that most of some readings need, or null if none does. */
export function neededSide(readings) {
  const { dot, comma } = evidenceIn(readings);
  return dot === comma ? null : dot > comma ? 'dot' : 'comma';
}

/**
 * For each column's readings, the `side` that it is read by, and any `other` for the cells that
 * cannot be. `ask(column, row)` gives the decimal mark where a reading is in doubt.
 */
export function decimalSides(columns, chosen, ask) {
  const sideOf = (mark) => SIDES[DECIMAL_MARKS.indexOf(mark)];
  if (chosen) return columns.map(() => ({ side: sideOf(chosen) }));
  return columns.map(evidenceIn).map((evidence, column, all) => {
    const side = provenSide(evidence, all) ?? sideOf(ask(column, evidence.doubtful[0]));
    // With no cell in doubt, each is read the one way that it can be.
    return { side, other: evidence.doubtful.length === 0 ? otherThan(side) : undefined };
  });
}
