// The three values kept outside the database, and what the device's locale suggests for them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { DEFAULT_LANGUAGE, LANGUAGE, LANGUAGES } from '@/core/languages';
import { CURRENCIES } from '@/core/money';

const deviceLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;

// A browser names no currency, only the region.
const REGIONS = {
  GBP: 'GB GG IM JE',
  TRY: 'TR',
  USD: 'US',
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
};

export function deviceCurrency() {
  const [{ currencyCode, regionCode }] = getLocales();
  const isLocal = (code) => code === currencyCode || REGIONS[code].split(' ').includes(regionCode);
  return CURRENCIES.find(isLocal) ?? LANGUAGE[deviceLanguage()].currency;
}

const preferencesFrom = (stored) => ({
  language: LANGUAGES.includes(stored.language) ? stored.language : deviceLanguage(),
  activeProfileId: stored.activeProfileId ?? null,
  proUnlocked: stored.proUnlocked === 'true',
});

export const defaultPreferences = () => preferencesFrom({});

export async function loadPreferences() {
  const keys = ['language', 'activeProfileId', 'proUnlocked'];
  return preferencesFrom(Object.fromEntries(await AsyncStorage.multiGet(keys)));
}

export const savePreference = (name, value) => AsyncStorage.setItem(name, String(value));
