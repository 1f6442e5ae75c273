// Changing how categories are forecast: by hand, for a whole home, or by answering suggestions.
import { priceChangesFault } from '@/core/forecast/knowledge';
import { choosingMethod } from '@/core/forecast/suggest/method';
import { settingsAfter } from '@/core/forecast/suggestions';
import { FORECAST_SETTINGS, recordOf } from '@/core/records';
import { refuseFault } from '@/core/refusal';
import { readWithHistory } from './categories';
import { readHistories } from './histories';
import { markOneOffs, readRegularBills } from './oneOffs';
import { settleSnapshots } from './snapshots';
import { categories, profiles } from './tables';

async function storeSettings(db, category, changes) {
  const settings = recordOf(FORECAST_SETTINGS, { ...category, ...changes });
  refuseFault('priceChange', priceChangesFault(settings.priceChanges));
  // A value that a backup would refuse must never be stored.
  const invalid = Object.keys(settings).find(
    (name) => !FORECAST_SETTINGS[name].holds(settings[name]),
  );
  if (invalid) throw new Error(`Not a valid ${invalid}`);
  await categories.update(db, category.id, settings);
}

/** `change` gets the category as stored and returns the settings to set, so quick taps add up. */
export async function changeCategorySettings(db, id, change) {
  const category = await readWithHistory(db, id);
  await storeSettings(db, category, change(category));
  await settleSnapshots(db, category.profileId);
}

/** The same, for every category of a home. */
export async function changeHomeSettings(db, profileId, change) {
  for (const category of await readHistories(db, profileId)) {
    await storeSettings(db, category, change(category));
  }
  await settleSnapshots(db, profileId);
}

/** The method of all of a home's categories, and of those added later. */
export async function setHomeMethod(db, profileId, method) {
  await profiles.update(db, profileId, { method });
  await changeHomeSettings(db, profileId, (category) => choosingMethod(category, method));
}

/** Carries out `answers`, each `{ suggestion, answer }`. Returns what `undoAnswers` takes. */
export async function applyAnswers(db, profileId, answers) {
  const stored = await readHistories(db, profileId);
  const undo = { profileId, settings: [], marked: [] };
  for (const before of stored) {
    const own = answers.filter(({ suggestion }) => suggestion.category.id === before.id);
    if (own.length === 0) continue;
    const changes = {};
    for (const { suggestion, answer } of own) {
      Object.assign(changes, settingsAfter({ ...before, ...changes }, suggestion, answer));
      const { oneOffIn } = suggestion.options[answer];
      const [largest] = oneOffIn ? await readRegularBills(db, before, oneOffIn) : [];
      if (largest) undo.marked.push(largest);
    }
    await storeSettings(db, before, changes);
    const earlier = Object.keys(changes).map((name) => [name, before[name]]);
    undo.settings.push({ id: before.id, changes: Object.fromEntries(earlier) });
  }
  await markOneOffs(db, profileId, undo.marked, true);
  return undo;
}

export async function undoAnswers(db, { profileId, settings, marked }) {
  for (const { id, changes } of settings) await categories.update(db, id, changes);
  await markOneOffs(db, profileId, marked, false);
}
