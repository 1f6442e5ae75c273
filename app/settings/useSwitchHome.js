// Switches the home. It ends once the screens show that home, so that a sheet which waits for it
// leaves no moment in which a bill could be started in the old one.
import { useEffect, useState } from 'react';
import { useHousehold } from '@/context/household';
import { usePreferences } from '@/context/preferences';

export function useSwitchHome() {
  const shownId = useHousehold().profile.id;
  const { setPreference } = usePreferences();
  const [awaited, setAwaited] = useState(null);

  useEffect(() => {
    if (awaited?.id === shownId) awaited.resolve();
  }, [awaited, shownId]);

  return async (id) => {
    await setPreference('activeProfileId', id);
    await new Promise((resolve) => setAwaited({ id, resolve }));
  };
}
