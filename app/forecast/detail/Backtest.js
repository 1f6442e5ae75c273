// The replay and its score, kept apart from accuracy because it is worked out after the fact.
import { Disclosure } from '@/components/Disclosure';
import { Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useText } from '@/context/text';
import { missPct } from '@/core/accuracy';
import { ResultsTable } from './ResultsTable';

export function Backtest({ outlook: { backtest, replayed } }) {
  const text = useText();
  const shareMissed = (month) => (month.actualMinor > 0 ? text.percent(missPct(month)) : '–');
  return (
    <Section title={text.t('backtest.title')} testID="backtest">
      {backtest && <Figure label={text.t('backtest.score')} value={backtest.score} isSum />}
      <Hint>{text.t(backtest ? 'backtest.meaning' : 'backtest.none', { ...backtest })}</Hint>
      {replayed.length > 0 && (
        <Disclosure label={text.t('backtest.months')}>
          <ResultsTable months={replayed} missTitle="accuracy.miss" missOf={shareMissed} />
        </Disclosure>
      )}
    </Section>
  );
}
