// The set-up's second step: whether prices are rising, what goes up and when, and which contracts end.
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { CheckField } from '@/components/fields/CheckField';
import { MonthField } from '@/components/fields/MonthField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { monthOf, periodsFrom } from '@/core/periods';
import { RowIcon, rowName } from './RowIcon';

const MONTHS_OFFERED = 36;
const NO_MONTH = 'none';

const FigureField = (props) => <TextField inputMode="decimal" autoComplete="off" {...props} />;

function Rise({ rise, isYearly, errorOf, onChange }) {
  const { t } = useText();
  return (
    <>
      {!isYearly && (
        <MonthField
          label={t('setup.riseMonth')}
          value={rise.month}
          error={errorOf('riseMonth')}
          onChange={(month) => onChange({ ...rise, month })}
        />
      )}
      <FigureField
        label={t('setup.risePercent')}
        placeholder="%"
        value={rise.percent}
        error={errorOf('percent')}
        onChange={(percent) => onChange({ ...rise, percent })}
      />
    </>
  );
}

function Ending({ ending, errorOf, onChange }) {
  const text = useText();
  const { t } = text;
  const { currentPeriod } = useHousehold();
  const periods = new Set([
    ...periodsFrom(currentPeriod, MONTHS_OFFERED),
    ending.lastPeriod ?? currentPeriod,
  ]);
  return (
    <>
      <SelectField
        label={t('setup.lastMonth')}
        options={[
          ...(ending.lastPeriod ? [] : [{ value: NO_MONTH, label: t('setup.choose') }]),
          ...[...periods].map((value) => ({ value, label: text.period(value) })),
        ]}
        value={ending.lastPeriod ?? NO_MONTH}
        error={errorOf('lastPeriod')}
        onChange={(lastPeriod) => onChange({ ...ending, lastPeriod })}
      />
      {!ending.stops && (
        <FigureField
          label={t('setup.thenAmount')}
          placeholder={text.symbol}
          value={ending.amount}
          error={errorOf('thenAmount')}
          onChange={(amount) => onChange({ ...ending, amount })}
        />
      )}
      <CheckField
        label={t('setup.stops')}
        value={ending.stops}
        onChange={(stops) => onChange({ ...ending, stops })}
      />
    </>
  );
}

function RowChanges({ typed, row, errorOf, inflation, onChange }) {
  const text = useText();
  const { rise, ending, months } = typed;
  const { currentPeriod } = useHousehold();
  const name = rowName(row, text);
  // An amount typed in the month of its rise has likely had that rise, which must not count twice.
  const mayHaveRisen = (month) =>
    month === monthOf(currentPeriod) && months.includes(month) && !typed.hasBills && !typed.weekly;
  function changeRise(value) {
    const isNewlyNow = value.month !== rise.month && mayHaveRisen(value.month);
    onChange({ rise: value, ...(isNewlyNow && { isPaidThisMonth: true }) });
  }
  const isYearly = months.length === 1;
  const toggle = (field, initial) => (
    <Chip
      role="checkbox"
      label={text.t(`setup.has.${field}`)}
      selected={typed[field] !== null}
      onPress={() => onChange({ [field]: typed[field] ? null : initial })}
    />
  );
  return (
    <View role="group" aria-label={name} style={styles.row} testID="setup-changes">
      <View style={layout.row}>
        <RowIcon row={row} />
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
        <Hint>{text.money(row.amountMinor)}</Hint>
      </View>
      <View style={layout.wrap}>
        {toggle('rise', { month: isYearly ? months[0] : null, percent: inflation })}
        {toggle('ending', { lastPeriod: null, stops: false, amount: '' })}
      </View>
      {rise && <Rise {...{ rise, isYearly, errorOf }} onChange={changeRise} />}
      {mayHaveRisen(rise?.month) && (
        <CheckField
          label={text.t('setup.hasRisen', { amount: text.money(row.amountMinor) })}
          value={typed.isPaidThisMonth}
          onChange={(isPaidThisMonth) => onChange({ isPaidThisMonth })}
        />
      )}
      {ending && (
        <Ending {...{ ending, errorOf }} onChange={(value) => onChange({ ending: value })} />
      )}
    </View>
  );
}

export function ChangesStep({ setup }) {
  const { t } = useText();
  const { inflation } = setup.values;
  // The bills that keep their price are the ones that rise on a date.
  const filled = ['fixed', 'varies'].flatMap((kind) =>
    setup.readings.filter(({ row }) => row.amountMinor !== null && row.kind === kind),
  );
  return (
    <>
      <Hint>{t('setup.changesHint')}</Hint>
      <FigureField
        label={t('setup.inflation')}
        placeholder="%"
        value={inflation}
        error={setup.inflationError}
        onChange={setup.setInflation}
        testID="setup-inflation"
      />
      {filled.map((reading) => (
        <RowChanges
          key={reading.typed.key}
          {...reading}
          inflation={inflation}
          onChange={(changes) => setup.changeRow(reading.typed.key, changes)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm, paddingTop: space.sm } });
