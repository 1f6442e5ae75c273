// The accuracy score with what it rests on, and its course over time.
import { ScoreLine } from '@/components/charts/ScoreLine';
import { Hint } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useText } from '@/context/text';
import { accuracyOverTime, firstScoredPeriod } from '@/core/accuracy';
import { useSnapshots } from './useSnapshots';
import { ResultsTable } from './ResultsTable';

const MONTHS_ON_LINE = 24;

function FirstScore({ plan }) {
  const text = useText();
  const snapshots = useSnapshots(plan.category);
  if (!snapshots) return null;
  const period = firstScoredPeriod(snapshots, plan);
  return (
    <Hint>
      {period
        ? text.t('accuracy.firstScore', { period: text.period(period) })
        : text.t('accuracy.nothingToScore')}
    </Hint>
  );
}

export function Accuracy({ plan, outlook }) {
  const { t } = useText();
  const { accuracy } = outlook;
  return accuracy ? (
    <>
      <Figure label={t('accuracy.score')} value={accuracy.score} isSum />
      <Hint>{`${t('accuracy.restsOn', { ...accuracy })} ${t('accuracy.formula')}`}</Hint>
    </>
  ) : (
    <>
      <Figure label={t('accuracy.noScore')} value={t('accuracy.notEnough')} isSum />
      <FirstScore plan={plan} />
    </>
  );
}

export function AccuracyOverTime({ plan }) {
  const { t } = useText();
  const snapshots = useSnapshots(plan.category);
  if (!snapshots) return null;
  const months = accuracyOverTime(snapshots, plan);
  if (months.length === 0) return <Hint>{t('accuracy.overTimeEmpty')}</Hint>;
  const scored = months.filter((month) => !month.leftOut).slice(-MONTHS_ON_LINE);
  return (
    <>
      {scored.length > 0 && <ScoreLine months={scored} />}
      <ResultsTable months={months} testID="accuracy-table" />
    </>
  );
}
