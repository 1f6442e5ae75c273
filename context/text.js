// Wording and formatting for the current language and currency.
import { createContext, use, useEffect, useMemo } from 'react';
import { textFor } from '@/text';
import { forScreens } from '@/text/bidi';

const TextContext = createContext(null);

export const useText = () => use(TextContext);

export function TextProvider({ language, currency, children }) {
  // In a browser, this tells screen readers which language to speak.
  useEffect(() => globalThis.document?.documentElement.setAttribute('lang', language), [language]);
  const text = useMemo(() => forScreens(textFor(language, currency)), [language, currency]);
  return <TextContext value={text}>{children}</TextContext>;
}
