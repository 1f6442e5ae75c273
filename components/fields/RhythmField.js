// "How often?": a bill's billing months, where null reads as monthly.
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { everyNthMonth, intervalOf } from '@/core/plan/rhythm';
import { ALL_MONTHS, monthOf } from '@/core/periods';
import { Hint } from '../Text';
import { ChoiceField } from './ChoiceField';
import { MonthGrid } from './MonthGrid';

const INTERVALS = [1, 2, 3, 6, 12];
const CHOSEN = 'chosen';

const WEEKS = { weekly: 1, fortnightly: 2 };

/**
 * A newly chosen interval falls in the month of `period`, which is this month unless given. With
 * `onWeeks` it also offers every week or two, and `weeks` is the one chosen.
 */
export function RhythmField({ value, period, onChange, weeks, onWeeks }) {
  const text = useText();
  const { currentPeriod } = useHousehold();
  // Months ticked one by one may pass through an even rhythm on the way.
  const [isChoosing, setChoosing] = useState(false);
  const months = value ?? ALL_MONTHS;
  const interval = intervalOf(months);
  const inMonths = isChoosing || !INTERVALS.includes(interval) ? CHOSEN : interval;
  const choice = Object.keys(WEEKS).find((name) => WEEKS[name] === weeks) ?? inMonths;
  const showsMonths = !weeks && choice !== 1;

  function choose(next) {
    setChoosing(next === CHOSEN);
    onWeeks?.(WEEKS[next] ?? null);
    if (next === CHOSEN || next === interval || next in WEEKS) return;
    onChange(everyNthMonth(next, monthOf(period ?? currentPeriod)));
  }

  function tap(month) {
    const next =
      choice === CHOSEN
        ? ALL_MONTHS.filter((each) => months.includes(each) !== (each === month))
        : everyNthMonth(interval, month);
    setChoosing(choice === CHOSEN);
    if (next.length > 0) onChange(next);
  }

  const options = [
    ...Object.entries(onWeeks ? WEEKS : {}).map(([name, count]) => ({
      value: name,
      label: text.t('rhythm.weeks', { count }),
    })),
    ...[...INTERVALS, CHOSEN].map((each) => ({ value: each, label: text.t(`howOften.${each}`) })),
  ];
  const hint = text.t(choice === CHOSEN ? 'howOften.tickMonths' : 'howOften.pickMonth');
  const chipFor = (month) => ({
    role: 'checkbox',
    'aria-label': text.monthName(month),
    selected: months.includes(month),
    onPress: () => tap(month),
  });
  return (
    <View style={layout.close}>
      <ChoiceField
        label={text.t('howOften.label')}
        options={options}
        value={choice}
        onChange={choose}
      />
      {showsMonths && <Hint>{hint}</Hint>}
      {showsMonths && <MonthGrid role="group" aria-label={hint} chipFor={chipFor} />}
    </View>
  );
}
