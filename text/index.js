// All wording and formatting for one language and currency, behind one object.
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from '@/core/languages';
import { displayName } from '@/core/names';
import * as en from './en';
import { failureText } from './failures';
import { monthFormats } from './months';
import { numberFormats } from './numbers';
import * as tr from './tr';

export const i18n = createInstance({
  lng: DEFAULT_LANGUAGE,
  resources: { en: { translation: { ...en } }, tr: { translation: { ...tr } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.init();

function createText(language, currency) {
  const t = i18n.getFixedT(language);
  return {
    t,
    language,
    ...numberFormats(language, currency),
    ...monthFormats(language),
    name: (categoryOrProfile) => displayName(categoryOrProfile, language),
    list: (items) =>
      items.length < 2
        ? items.join('')
        : t('common.list', { others: items.slice(0, -1).join(', '), last: items.at(-1) }),
    error: (error, fallback = 'common.saveFailed') => failureText(error, fallback, t),
  };
}

const texts = {};

export const textFor = (language, currency = 'USD') =>
  (texts[`${language} ${currency}`] ??= createText(language, currency));
