// Opening and removing the sample home.
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { usePreferences } from '@/context/preferences';
import { addSampleHome, removeSampleHome } from '@/storage/sample';
import { useAction } from './useAction';

export function useSampleHome() {
  const { profile, profiles, categories } = useHousehold();
  const { setPreference } = usePreferences();
  const { write } = useDatabase();
  const { run, busy } = useAction();

  async function open() {
    const sample = await write(addSampleHome, { currency: profile.currency });
    await setPreference('activeProfileId', sample.id);
  }

  return {
    busy,
    /** Only to someone who has nothing of their own yet. */
    isOffered:
      !profile.isSample &&
      profiles.every((each) => each.id === profile.id || each.isSample) &&
      categories.every(({ billCount }) => billCount === 0),
    open: () => run(open),
    // With the active profile gone, the user's own takes its place.
    remove: () => run(() => write(removeSampleHome)),
  };
}
