// The laws of plans, over simulated households. SEEDS=1-300 lives more of them.
import { readRecentSnapshots } from '@/storage/month';
import { bills, snapshots } from '@/storage/tables';
import { diceFor } from './dice';
import { live, readForecast } from './life';
import * as standing from './standing';
import { tryOut } from './trial';
import * as trials from './trials';

const [FIRST_SEED, LAST_SEED] = (process.env.SEEDS ?? '1-5').split('-').map(Number);
const MONTHS = 20;
const BREACHES_SHOWN = 8;

const LAWS = {
  '1. What the user said holds': [
    standing.saidHolds,
    trials.typedPriceStays,
    trials.rhythmSurvivesMove,
  ],
  '2. A rise counts once': [trials.riseCountsOnce],
  '3. Taking a setting back brings the old forecast back': [
    trials.takingBackRestores,
    trials.learntPriceFollowsItsBill,
  ],
  '4. An amount that a sentence calls a bill is in Records': [standing.billsAreInRecords],
  '5. One answer everywhere': [standing.oneAnswer],
  '6. A one-off is either extra or in place of the usual bill': [trials.oneOffsAreExtraOrInPlace],
  '7. Nothing seen once is repeated unasked': [standing.nothingSeenOnceRepeats],
  '8. The user’s absence is no evidence': [standing.absenceIsNoEvidence],
  '9. An answer is asked again when later bills contradict it': [trials.answersAreAskedAgain],
  '10. Questions are honest': [standing.questionsAreHonest, trials.previewIsResult],
  '11. No hindsight': [trials.noHindsight],
};

const tallies = new Map(
  Object.values(LAWS)
    .flat()
    .map((check) => [check, { count: 0, breaches: new Set() }]),
);

const judgeOf =
  (check, { seed, period }) =>
  (isTrue, details) => {
    const tally = tallies.get(check);
    tally.count += 1;
    if (!isTrue) tally.breaches.add(`${check.name}, seed ${seed}, ${period}: ${details}`);
  };

const readState = async (db, profileId) => ({
  ...(await readForecast(db, profileId)),
  bills: await bills.selectMany(db, { rows: 'SELECT * FROM bills', orderBy: 'period, id' }),
  snapshots: await snapshots.selectMany(db, { rows: 'SELECT * FROM snapshots' }),
  saved: await readRecentSnapshots(db, profileId),
});

async function liveAndCheck(seed) {
  // Trials have dice of their own, so that adding one does not change any life.
  const dice = diceFor(-seed);
  await live(
    seed,
    MONTHS,
    {
      async step(life) {
        const state = await life.store.read(readState, life.profileId);
        for (const check of Object.values(standing)) check(state, judgeOf(check, life), life);
      },
      async month(life) {
        for (const check of Object.values(trials)) {
          await tryOut(life, dice, (trial) => check(trial, judgeOf(check, life)));
        }
      },
    },
    { start: ['setup', 'told', 'empty'][seed % 3] },
  );
}

beforeAll(
  async () => {
    for (let seed = FIRST_SEED; seed <= LAST_SEED; seed += 1) await liveAndCheck(seed);
  },
  60_000 * (1 + LAST_SEED - FIRST_SEED),
);

test.each(Object.entries(LAWS))('%s', (_, checks) => {
  for (const { count, breaches } of checks.map((check) => tallies.get(check))) {
    expect([...breaches].slice(0, BREACHES_SHOWN)).toEqual([]);
    expect(count).toBeGreaterThan(0);
  }
});
