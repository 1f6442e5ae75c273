// The open questions with their answers, what those would change, and applying them with an undo.
import { useCallback, useMemo, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { previewAnswers, weightiestFirst } from '@/core/forecast/effects';
import { applyAnswers, undoAnswers } from '@/storage/settings';
import { useAction } from '@/hooks/useAction';
import { useOfferUndo } from '@/hooks/useOfferUndo';

export function useCheck(onApplied) {
  const { profile, categories, forecast, currentPeriod } = useHousehold();
  const { write } = useDatabase();
  const { t } = useText();
  const { run, busy } = useAction();
  const offerUndo = useOfferUndo();
  const [chosen, setChosen] = useState({});

  const { steps, total } = useMemo(() => {
    const answers = weightiestFirst(forecast.questions).map((suggestion) => ({
      suggestion,
      answer: chosen[suggestion.id] ?? suggestion.answer,
    }));
    return previewAnswers(categories, answers, currentPeriod);
  }, [forecast, categories, chosen, currentPeriod]);

  const choose = useCallback((id, answer) => setChosen((all) => ({ ...all, [id]: answer })), []);

  const apply = () =>
    run(async () => {
      const undo = await write(applyAnswers, profile.id, steps);
      onApplied();
      offerUndo(t('check.applied', { count: steps.length }), undoAnswers, undo);
    });

  return { steps, total, choose, apply, busy };
}
