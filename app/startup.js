// Everything that must be ready before the first screen, loaded side by side.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { now } from '@/device/clock';
import { clearSharedFiles } from '@/device/files';
import { deviceCurrency, deviceLanguage, loadPreferences } from '@/device/preferences';
import { openStore } from '@/storage/open';

/** Never rejects: gives `{ preferences, store }`, or `{ preferences, error }`. */
export async function startUp() {
  const [store, preferences] = await Promise.allSettled([
    openStore({ now, firstCurrency: deviceCurrency() }),
    loadPreferences(),
    // The app still works if either of these fails.
    loadAsync({ Inter_400Regular, Inter_600SemiBold, Poppins_700Bold, ...Ionicons.font }),
    Promise.resolve().then(clearSharedFiles),
  ]);
  return {
    store: store.value,
    preferences: preferences.value ?? { language: deviceLanguage() },
    error: store.reason ?? preferences.reason,
  };
}
