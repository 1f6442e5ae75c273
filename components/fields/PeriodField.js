// A month and year, up to `latest`. The chosen month always lies in the year that is shown.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { FIRST_PERIOD, monthOf, toPeriod, yearOf } from '@/core/periods';
import { Text } from '../Text';
import { MonthGrid } from './MonthGrid';
import { YearStepper } from './YearStepper';

export function PeriodField({ label, value, latest, onChange }) {
  const text = useText();
  const title = label ?? text.t('common.month');
  const year = yearOf(value);

  function moveToYear(target) {
    const period = toPeriod(target, monthOf(value));
    onChange(period > latest ? latest : period);
  }

  function chipFor(month) {
    const period = toPeriod(year, month);
    return {
      role: 'radio',
      'aria-label': text.period(period),
      selected: period === value,
      disabled: period > latest,
      onPress: () => onChange(period),
    };
  }

  return (
    <View>
      <View style={layout.ends}>
        <Text variant="label">{title}</Text>
        <YearStepper
          year={year}
          previous={year > yearOf(FIRST_PERIOD) ? year - 1 : undefined}
          next={year < yearOf(latest) ? year + 1 : undefined}
          onChange={moveToYear}
        />
      </View>
      <MonthGrid role="radiogroup" aria-label={title} chipFor={chipFor} />
    </View>
  );
}
