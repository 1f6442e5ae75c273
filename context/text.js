// Wording and formatting for the current language and currency.
import { createContext, use, useEffect } from 'react';
import { textFor } from '@/text';

const TextContext = createContext(null);

export const useText = () => use(TextContext);

export function TextProvider({ language, currency, children }) {
  // In a browser, this tells screen readers which language to speak.
  useEffect(() => globalThis.document?.documentElement.setAttribute('lang', language), [language]);
  return <TextContext value={textFor(language, currency)}>{children}</TextContext>;
}
