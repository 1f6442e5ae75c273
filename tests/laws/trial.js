// A change that is tried on a household's real storage and then rolled back, so that its life goes on.
import { addMonths } from '@/core/periods';
import { saveBill } from '@/storage/bills';
import { changePlan } from '@/storage/plans';
import { rehearse } from '@/storage/store';
import { readForecast } from './life';

function trialOn(db, { profileId }, dice) {
  let categoryId;
  const trial = {
    db,
    dice,
    profileId,
    period: db.currentPeriod,
    target: addMonths(db.currentPeriod, 1),
    moveTo: (currentPeriod) => (trial.db = { ...db, currentPeriod }),
    read: () => readForecast(trial.db, profileId),
    /** Chooses the category that the other calls are about. */
    async pick(suits) {
      const entry = dice.pick((await trial.read()).forecast.entries.filter(suits));
      categoryId = entry?.category.id;
      return entry;
    },
    async entry() {
      const { entries, questions } = (await trial.read()).forecast;
      const entry = entries.find(({ category }) => category.id === categoryId);
      return { ...entry, question: questions.find(({ plan }) => plan === entry.plan) };
    },
    changeIn: (within, patchFor) => changePlan(within, categoryId, patchFor),
    change: (patchFor) => trial.changeIn(trial.db, patchFor).then(trial.entry),
    async enter(draft) {
      const { bill } = await saveBill(trial.db, profileId, { categoryId, ...draft });
      const entry = await trial.entry();
      return { bill, entry, question: entry.question };
    },
  };
  return trial;
}

export const tryOut = (life, dice, job) =>
  life.store.read(rehearse, (db) => job(trialOn(db, life, dice)));
