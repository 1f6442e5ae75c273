// The duplicate policy, what Replace would remove, and the changed amounts that Skip would miss.
import { useMemo } from 'react';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { Notice } from '@/components/Notice';
import { Hint } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { differingMonths, DUPLICATE_POLICIES } from '@/core/importPlan';
import { MoreList } from './MoreList';

const NAMED_BESIDE_CONFIRM = 2;
const FIRST_LISTED = 5;

/** Returns the function that words a stored `[categoryId, period, fileMinor?]`. */
function useStoredMonth() {
  const text = useText();
  const { categoriesById } = useHousehold();
  return ([id, period, fileMinor]) => {
    const category = categoriesById.get(id);
    const label = `${text.name(category)}, ${text.shortPeriod(period)}`;
    const stored = text.money(category.actuals[period]);
    const value =
      fileMinor === undefined
        ? stored
        : text.t('importScreen.storedAndFile', { stored, inFile: text.money(fileMinor) });
    return { label, value };
  };
}

function MonthsNotice({ message, count, months }) {
  const { t } = useText();
  const describe = useStoredMonth();
  if (months.length === 0) return null;
  const more = months.length - NAMED_BESIDE_CONFIRM;
  const names = [
    ...months
      .slice(0, NAMED_BESIDE_CONFIRM)
      .map(describe)
      .map(({ label, value }) => `${label} (${value})`),
    ...(more > 0 ? [t('importScreen.moreMonths', { count: more })] : []),
  ].join('; ');
  return <Notice kind="caution" message={t(`importScreen.${message}`, { count, names })} />;
}

export const ReplacedBills = ({ plan }) => (
  <MonthsNotice message="willRemove" count={plan.removedCount} months={plan.replaced} />
);

/** A corrected figure in an updated sheet would otherwise be skipped unseen. */
export function SkippedChanges({ plan }) {
  const { categoriesById } = useHousehold();
  const months = useMemo(() => differingMonths(plan, categoriesById), [plan, categoriesById]);
  return <MonthsNotice message="skipsChanged" count={months.length} months={months} />;
}

export function Duplicates({ job }) {
  const { t } = useText();
  const describe = useStoredMonth();
  const { policy } = job.draft;
  const { plan } = job.preview;
  const count = policy === 'replace' ? plan.removedCount : plan.duplicateCount;
  return (
    <>
      <ChoiceField
        label={t('importScreen.policy')}
        options={DUPLICATE_POLICIES.map((value) => ({
          value,
          label: t(`importScreen.policies.${value}`),
        }))}
        value={policy}
        onChange={job.setPolicy}
        hint={t(
          plan.duplicateCount > 0 ? `importScreen.effect.${policy}` : 'importScreen.noDuplicates',
          { count },
        )}
      />
      <MoreList items={plan.replaced} first={FIRST_LISTED}>
        {(month) => <Figure key={month.join()} {...describe(month)} />}
      </MoreList>
      {policy === 'replace' && plan.skipped.length > 0 && (
        <Hint>{t('importScreen.keptForError', { count: plan.skipped.length })}</Hint>
      )}
    </>
  );
}
