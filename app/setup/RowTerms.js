// How a bill of the set-up comes: its kind, how often, and when it was last paid.
import { View } from 'react-native';
import { CheckField } from '@/components/fields/CheckField';
import { Choices } from '@/components/fields/ChoiceField';
import { MonthField } from '@/components/fields/MonthField';
import { RhythmField } from '@/components/fields/RhythmField';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { ALL_MONTHS, monthOf } from '@/core/periods';

const KINDS = ['fixed', 'varies'];

/** For a bill that is due this month: whether the amount is that bill's, or an earlier one's. */
function PaidThisMonth({ typed: { months, weekly, hasBills, isPaidThisMonth }, onChange }) {
  const text = useText();
  const { currentPeriod } = useHousehold();
  if (hasBills || weekly || !months?.includes(monthOf(currentPeriod))) return null;
  return (
    <CheckField
      label={text.t('setup.paidThisMonth', { month: text.period(currentPeriod) })}
      value={isPaidThisMonth}
      onChange={(value) => onChange({ isPaidThisMonth: value })}
    />
  );
}

/** For a yearly bill, whose month is never guessed. */
export function LastPaid({ typed, error, onChange }) {
  const { t } = useText();
  const { currentPeriod } = useHousehold();
  return (
    <>
      <MonthField
        label={t('setup.lastPaid')}
        value={typed.months?.length === 1 ? typed.months[0] : null}
        error={error}
        onChange={(month) =>
          onChange({ months: [month], isPaidThisMonth: month === monthOf(currentPeriod) })
        }
      />
      <PaidThisMonth {...{ typed, onChange }} />
    </>
  );
}

export function RowTerms({ typed, isAlone, onChange }) {
  const { kind, months, weekly, heats } = typed;
  const { t } = useText();
  return (
    <View style={layout.close}>
      {isAlone && (
        <Choices
          label={t('about.kind')}
          options={KINDS.map((value) => ({ value, label: t(`about.kinds.${value}`) }))}
          value={kind}
          onChange={(chosen) => onChange({ kind: chosen, weekly: null })}
        />
      )}
      <RhythmField
        value={months}
        isUnset={!months}
        onChange={(chosen) => onChange({ months: chosen })}
        weekly={weekly}
        onWeekly={
          kind === 'fixed'
            ? (chosen) => onChange({ weekly: chosen, ...(chosen && { months: ALL_MONTHS }) })
            : undefined
        }
      />
      <PaidThisMonth {...{ typed, onChange }} />
      {kind === 'varies' && (
        <CheckField
          label={t('about.heats')}
          value={heats}
          onChange={(value) => onChange({ heats: value })}
        />
      )}
    </View>
  );
}
