// The sample home: a profile of its own, so that its bills never mix with the user's.
import { MAX_CATEGORIES } from '@/core/limits';
import { BUILT_IN_NAMES, holderOfName } from '@/core/names';
import { addMonths, periodsFrom } from '@/core/periods';
import { sampleBills } from '@/core/sample';
import { newBill } from './bills';
import { addCategories, readCategories } from './categories';
import { changeBills } from './changes';
import { addProfile, deleteProfile, readProfiles } from './profiles';
import { bills } from './tables';

// These are entered in turn, as a user would have, so that the sample has accuracy scores.
const MONTHS_LIVED = 5;

/** The categories that the user added to the sample move to `home`, without their made-up bills. */
async function handOverCategories(db, sample, home) {
  const own = await readCategories(db, home.id);
  const drafts = (await readCategories(db, sample.id))
    .filter(({ isDefault, name }) => !isDefault && !holderOfName(name, own))
    .slice(0, MAX_CATEGORIES - own.length)
    .map(({ name, color, icon, billingMonths }) => ({ name, color, icon, billingMonths }));
  await addCategories(db, home.id, drafts);
}

export async function removeSampleHome(db) {
  const all = await readProfiles(db);
  const home = all.find(({ isSample }) => !isSample);
  for (const sample of all.filter(({ isSample }) => isSample)) {
    await handOverCategories(db, sample, home);
    await deleteProfile(db, sample.id);
  }
}

export async function addSampleHome(db, { currency }) {
  await removeSampleHome(db);
  const named = { name: BUILT_IN_NAMES.sample.en, builtInName: 'sample' };
  const profile = await addProfile(db, { ...named, currency, isSample: true });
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
