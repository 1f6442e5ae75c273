// The accuracy score with what it rests on, and for Pro its course over time.
import { ScoreLine } from '@/components/charts/ScoreLine';
import { Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { accuracyOverTime, firstScoredPeriod, missPct } from '@/core/accuracy';
import { useSnapshots } from '@/hooks/useSnapshots';
import { ProPart } from '../../pro/proOnly';
import { ResultsTable } from './ResultsTable';

export function Accuracy({ category, outlook: { accuracy, forecast } }) {
  const { currentPeriod } = useHousehold();
  const text = useText();
  const firstPeriod = firstScoredPeriod(useSnapshots(category), currentPeriod) ?? forecast?.period;
  const waiting = firstPeriod
    ? text.t('accuracy.firstScore', { period: text.period(firstPeriod) })
    : text.t('accuracy.noneWhileStopped');
  return (
    <Section title={text.t('accuracy.title')} testID="accuracy">
      <Figure
        label={text.t(accuracy ? 'accuracy.score' : 'accuracy.noScore')}
        value={accuracy?.score ?? text.t('accuracy.notEnough')}
        isSum
      />
      <Hint>{accuracy ? text.t('accuracy.restsOn', { ...accuracy }) : waiting}</Hint>
      {accuracy && <Hint>{text.t('accuracy.formula')}</Hint>}
    </Section>
  );
}

export function AccuracyOverTime({ category }) {
  const { currentPeriod } = useHousehold();
  const text = useText();
  const months = accuracyOverTime(useSnapshots(category), category, currentPeriod);
  const scored = months.filter((month) => !month.leftOut);
  const missOf = (month) =>
    month.leftOut ? text.t(`accuracy.${month.leftOut}`) : text.percent(missPct(month));
  return (
    <Section title={text.t('accuracy.overTime')}>
      <ProPart pitch={text.t('accuracy.overTimeLocked')}>
        {scored.length > 0 && <ScoreLine months={scored} />}
        {months.length > 0 ? (
          <ResultsTable
            months={months}
            missTitle="accuracy.miss"
            missOf={missOf}
            testID="accuracy-table"
          />
        ) : (
          <Hint>{text.t('accuracy.overTimeEmpty')}</Hint>
        )}
      </ProPart>
    </Section>
  );
}
