// Seeded chance, so that a life can be lived again from its seed.
import fc from 'fast-check';

const ROLLS_AT_A_TIME = 2000;
const SIDES = 2 ** 30;

export function diceFor(seed) {
  let [rolls, batch] = [[], 0];
  function roll() {
    if (rolls.length === 0) {
      const options = { seed: seed * 7919 + (batch += 1), numRuns: ROLLS_AT_A_TIME };
      rolls = fc.sample(fc.noBias(fc.nat(SIDES - 1)), options);
    }
    return rolls.pop() / SIDES;
  }
  const between = (least, most) => least + Math.floor(roll() * (most - least + 1));
  return {
    between,
    chance: (odds) => roll() < odds,
    pick: (list) => list[between(0, list.length - 1)],
    /** A factor within `spread` of 1, likelier near it. */
    wobble: (spread) => 1 + spread * (roll() + roll() - 1),
  };
}
