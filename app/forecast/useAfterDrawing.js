// What replays every category is worked out after the screen is drawn, a few categories at a time,
// so a tap never waits for it. The engine keeps what it found.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useHousehold } from '@/context/household';
import { questionFor } from '@/core/questions';
import { nextPaint } from '@/device/clock';

const CATEGORIES_AT_A_TIME = 4;

/** The latest of this home's forecasts for which `prepare(entry, calendar)` has run, or undefined. */
function usePrepared(prepare) {
  const { profile, forecast } = useHousehold();
  const [ready, setReady] = useState(null);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      async function prepareAll() {
        for (const [at, entry] of forecast.entries.entries()) {
          if (at % CATEGORIES_AT_A_TIME === 0) await nextPaint();
          if (!isCurrent) return;
          prepare(entry, forecast.calendar);
        }
        setReady({ profileId: profile.id, forecast });
      }
      prepareAll();
      return () => (isCurrent = false);
    }, [forecast, profile.id, prepare]),
  );

  return ready?.profileId === profile.id ? ready.forecast : undefined;
}

const findQuestion = ({ plan }, calendar) => questionFor(plan, calendar);
const findRange = ({ outlook }) => outlook.isDue && outlook.range;

export const useQuestionCount = () => usePrepared(findQuestion)?.questions.length ?? 0;

/** Null until it is known for the very total that is on show. */
export function useTotalRange() {
  const prepared = usePrepared(findRange);
  return prepared === useHousehold().forecast ? prepared.range : null;
}

/** Whether a card has been drawn with this outlook, and may now read what replays its bills. */
export function useIsDrawn(outlook) {
  const [drawn, setDrawn] = useState(null);
  useEffect(() => {
    nextPaint().then(() => setDrawn(outlook));
  }, [outlook]);
  return drawn === outlook;
}
