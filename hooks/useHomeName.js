// Naming the open home, for someone who has several.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';

/** Undefined for someone who has only one. */
export function useHomeName() {
  const { profile, profiles } = useHousehold();
  const text = useText();
  return profiles.filter(({ isSample }) => !isSample).length > 1 ? text.name(profile) : undefined;
}

/** The title with this `key`, followed by the home that the screen writes to. */
export function useTitleWithHome(key) {
  const { t, isolate } = useText();
  const home = useHomeName();
  return home ? `${t(key)} · ${isolate(home)}` : t(key);
}
