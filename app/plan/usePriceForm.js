// The form that adds a price change to a varying bill, or to one line of a fixed one.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { parseTypedAmount } from '@/core/money';
import { parseTypedPercent } from '@/core/percent';
import { addMonths, laterOf } from '@/core/periods';
import { firstPeriodOf } from '@/core/plan/lines';
import { patched, patchWithPrice } from '@/core/plan/patches';
import { effectsBetween } from '@/core/questions/effects';
import { usePlanForm } from './usePlanForm';

/** The field that each kind is typed in, and whether its month is the last at the old price. */
export const PRICE_KINDS = {
  amount: { field: 'amount' },
  rise: { field: 'percent' },
  fall: { field: 'percent' },
  dealEnds: { field: 'amount', namesLastMonth: true },
  stop: { namesLastMonth: true },
};

function readChange({ kind, amount, percent, isYearly, month }, language) {
  const { field, namesLastMonth } = PRICE_KINDS[kind];
  const period = namesLastMonth ? addMonths(month, 1) : month;
  if (!field) return { change: { period, kind } };
  if (field === 'percent') {
    const { fault, basisPoints } = parseTypedPercent(percent, kind === 'rise' ? 1 : -1, language);
    return fault
      ? { fault }
      : { change: { period, kind: isYearly ? 'yearly' : 'percent', basisPoints } };
  }
  const { fault, minor = null } = parseTypedAmount(amount, language);
  const isUnknown = kind === 'dealEnds' && fault === 'empty';
  return fault && !isUnknown ? { fault } : { change: { period, kind, amountMinor: minor } };
}

export function usePriceForm(plan, line) {
  const { category, currentPeriod } = plan;
  const { calendar } = useHousehold().forecast;
  const { language } = useText();
  // A line's first month holds its first amount.
  const earliest = line && addMonths(firstPeriodOf(line), 1);
  const month = laterOf(addMonths(currentPeriod, 1), earliest);
  const form = usePlanForm(category, {
    kind: 'amount',
    amount: '',
    percent: '',
    isYearly: false,
    month,
  });
  const { field, namesLastMonth } = PRICE_KINDS[form.values.kind];
  const { change, fault } = readChange(form.values, language);
  const monthFault = change?.period < earliest && 'beforeLine';
  const patchFor = (stored) => patchWithPrice(stored, line?.id ?? null, change);
  const isReady = change && !monthFault;

  return {
    ...form,
    change,
    field,
    namesLastMonth,
    error: form.messageFor(field, fault),
    monthError: form.messageFor('period', monthFault),
    effects: isReady && effectsBetween(category, patched(category, patchFor(plan)), calendar),
    replaced:
      isReady &&
      !form.busy &&
      (line ?? category).priceChanges.find(({ period }) => period === change.period),
    save: () => form.store(patchFor, [fault, monthFault]),
  };
}
