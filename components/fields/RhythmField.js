// "How often?": a bill's billing months, where null reads as monthly.
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { toDate } from '@/core/days';
import { ALL_MONTHS, monthOf } from '@/core/periods';
import { everyNthMonth, intervalOf } from '@/core/plan/rhythm';
import { Hint } from '../Text';
import { ChoiceField } from './ChoiceField';
import { MonthGrid } from './MonthGrid';
import { WeekdayField } from './WeekdayField';

const INTERVALS = [1, 2, 3, 6, 12];
const CHOSEN = 'chosen';

const WEEKS = { weekly: 1, fortnightly: 2 };

/**
 * A newly chosen interval falls in the month of `period`, which is this month unless given. With
 * `onWeekly` it also offers every week or two. Nothing shows as chosen while it `isUnset`.
 */
export function RhythmField({ value, period, isUnset, onChange, weekly, onWeekly }) {
  const text = useText();
  const { currentPeriod } = useHousehold();
  // Months ticked one by one may pass through an even rhythm on the way.
  const [isChoosing, setChoosing] = useState(false);
  const months = value ?? ALL_MONTHS;
  const interval = intervalOf(months);
  const inMonths = isChoosing || !INTERVALS.includes(interval) ? CHOSEN : interval;
  const inWeeks = Object.keys(WEEKS).find((name) => WEEKS[name] === weekly?.weeks);
  const choice = isUnset ? null : (inWeeks ?? inMonths);
  const showsMonths = !isUnset && !weekly && choice !== 1;

  function choose(next) {
    setChoosing(next === CHOSEN);
    const date = weekly?.date ?? toDate(currentPeriod, 1);
    onWeekly?.(next in WEEKS ? { weeks: WEEKS[next], date } : null);
    if (next in WEEKS || (!isUnset && (next === CHOSEN || next === interval))) return;
    onChange(everyNthMonth(next === CHOSEN ? 12 : next, monthOf(period ?? currentPeriod)));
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
    ...Object.entries(onWeekly ? WEEKS : {}).map(([name, count]) => ({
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
      {weekly && <WeekdayField weekly={weekly} period={currentPeriod} onChange={onWeekly} />}
      {showsMonths && <Hint>{hint}</Hint>}
      {showsMonths && <MonthGrid role="group" aria-label={hint} chipFor={chipFor} />}
    </View>
  );
}
