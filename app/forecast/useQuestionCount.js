// How many questions are open. Finding them replays every category, so it is done after the screen
// is drawn, a few at a time, and a tap never waits for it. The engine remembers what it found.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useHousehold } from '@/context/household';
import { suggestionsFor } from '@/core/forecast/suggestions';
import { nextPaint } from '@/device/clock';

const CATEGORIES_AT_A_TIME = 4;

export function useQuestionCount() {
  const { profile, forecast } = useHousehold();
  const [found, setFound] = useState(null);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      async function find() {
        let count = 0;
        for (const [at, { category }] of forecast.entries.entries()) {
          if (at % CATEGORIES_AT_A_TIME === 0) await nextPaint();
          if (!isCurrent) return;
          count += suggestionsFor(category, forecast.calendar).length;
        }
        setFound({ profileId: profile.id, count });
      }
      find();
      return () => (isCurrent = false);
    }, [forecast, profile.id]),
  );

  return found?.profileId === profile.id ? found.count : 0;
}
