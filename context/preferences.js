// The language, the active profile's id and the cached Pro flag.
import { createContext, use, useCallback, useMemo, useState } from 'react';
import { savePreference } from '@/device/preferences';

const PreferencesContext = createContext(null);

export const usePreferences = () => use(PreferencesContext);

export function PreferencesProvider({ initial, children }) {
  const [values, setValues] = useState(initial);
  const setPreference = useCallback(async (name, value) => {
    await savePreference(name, value);
    setValues((current) => (current[name] === value ? current : { ...current, [name]: value }));
  }, []);
  const preferences = useMemo(() => ({ ...values, setPreference }), [values, setPreference]);
  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}
