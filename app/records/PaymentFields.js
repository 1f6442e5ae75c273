// Whether a bill is paid, and its day. A home that has no due days is not asked.
import { CheckField } from '@/components/fields/CheckField';
import { SelectField } from '@/components/fields/SelectField';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { datesIn } from '@/core/days';
import { runsByDate } from '@/core/month/payments';
import { addMonths } from '@/core/periods';
import { dateText } from '@/text/month';

const NONE = 'none';

export function PaymentFields({ form: { values, saved, payment, set } }) {
  const { forecast, profile } = useHousehold();
  const text = useText();
  const { date, isUnpaid } = payment;
  const asksIfPaid = runsByDate(forecast.entries, profile) || isUnpaid;
  if (!asksIfPaid && !saved.date) return null;

  // A bill that comes late in its month is often due in the next.
  const periods = isUnpaid ? [values.period, addMonths(values.period, 1)] : [values.period];
  const dates = [...new Set([...periods.flatMap(datesIn), ...(date ? [date] : [])])].sort();
  return (
    <>
      {asksIfPaid && (
        <CheckField label={text.t('pay.notYet')} value={isUnpaid} onChange={set('isUnpaid')} />
      )}
      <SelectField
        label={text.t(isUnpaid ? 'pay.dueOn' : 'pay.day')}
        options={[
          { value: NONE, label: text.t('month.noDueDay') },
          ...dates.map((value) => ({ value, label: dateText(value, text) })),
        ]}
        value={date ?? NONE}
        onChange={(chosen) => set('date')(chosen === NONE ? null : chosen)}
        testID="bill-date"
      />
    </>
  );
}
