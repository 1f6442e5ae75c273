// In a browser, Escape acts on the screen in front. A question that is open takes the key itself.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

export function useEscapeKey(onEscape) {
  useFocusEffect(
    useCallback(() => {
      function listen(event) {
        if (event.key !== 'Escape' || document.querySelector('dialog[open]')) return;
        // Or the same key would dismiss the question that leaving may ask.
        event.preventDefault();
        onEscape();
      }
      // On the way down, since text inputs keep their keys to themselves.
      globalThis.document?.addEventListener('keydown', listen, true);
      return () => globalThis.document?.removeEventListener('keydown', listen, true);
    }, [onEscape]),
  );
}
