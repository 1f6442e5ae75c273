// The sample home: a profile of its own, so that its bills never mix with the user's.
import { addMonths, periodsFrom } from '@/core/periods';
import { sampleBills } from '@/core/sample';
import { newBill } from './bills';
import { readCategories } from './categories';
import { changeBills } from './changes';
import { addProfile, deleteProfile, readProfiles } from './profiles';
import { bills } from './tables';

// These are entered in turn, as a user would have, so that the sample has accuracy scores.
const MONTHS_LIVED = 5;

export async function removeSampleHome(db) {
  for (const { id, isSample } of await readProfiles(db)) {
    if (isSample) await deleteProfile(db, id);
  }
}

export async function addSampleHome(db, { name, currency }) {
  await removeSampleHome(db);
  const profile = await addProfile(db, { name, currency, isSample: true });
  const categories = await readCategories(db, profile.id);
  const all = sampleBills(db.currentPeriod, currency).map(({ builtInName, ...draft }) =>
    newBill(
      db,
      categories.find((each) => each.builtInName === builtInName),
      draft,
      'manual',
    ),
  );

  let entered = '';
  for (const currentPeriod of periodsFrom(
    addMonths(db.currentPeriod, 1 - MONTHS_LIVED),
    MONTHS_LIVED,
  )) {
    const arrived = all.filter(({ period }) => period > entered && period <= currentPeriod);
    await changeBills({ ...db, currentPeriod }, profile.id, null, () => bills.insert(db, arrived));
    entered = currentPeriod;
  }
  return profile;
}
