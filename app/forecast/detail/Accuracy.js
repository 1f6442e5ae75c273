// The accuracy score with what it rests on, and its course over time.
import { ScoreLine } from '@/components/charts/ScoreLine';
import { Hint } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { accuracyOverTime, firstScoredPeriod } from '@/core/accuracy';
import { useSnapshots } from './useSnapshots';
import { noForecastKey } from '@/text/outlook';
import { ResultsTable } from './ResultsTable';

const MONTHS_ON_LINE = 24;

function FirstScore({ category, outlook }) {
  const { currentPeriod } = useHousehold();
  const text = useText();
  const snapshots = useSnapshots(category);
  if (!snapshots) return null;
  // A frozen forecast with no score yet is this month's, waiting for the rest of its bills.
  const period =
    category.scored.length > 0 ? currentPeriod : firstScoredPeriod(snapshots, currentPeriod);
  const reason = outlook.schedule.isStopped ? 'accuracy.noneWhileStopped' : noForecastKey(outlook);
  return (
    <Hint>
      {period ? text.t('accuracy.firstScore', { period: text.period(period) }) : text.t(reason)}
    </Hint>
  );
}

export function Accuracy({ category, outlook }) {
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
      <FirstScore category={category} outlook={outlook} />
    </>
  );
}

export function AccuracyOverTime({ category }) {
  const { currentPeriod } = useHousehold();
  const { t } = useText();
  const snapshots = useSnapshots(category);
  if (!snapshots) return null;
  const months = accuracyOverTime(snapshots, category, currentPeriod);
  if (months.length === 0) return <Hint>{t('accuracy.overTimeEmpty')}</Hint>;
  const scored = months.filter((month) => !month.leftOut).slice(-MONTHS_ON_LINE);
  return (
    <>
      {scored.length > 0 && <ScoreLine months={scored} />}
      <ResultsTable months={months} testID="accuracy-table" />
    </>
  );
}
