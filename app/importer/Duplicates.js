// The duplicate policy, and the earlier bills that Replace would remove.
import { ChoiceField } from '@/components/fields/ChoiceField';
import { Notice } from '@/components/Notice';
import { Hint } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { DUPLICATE_POLICIES } from '@/core/importPlan';
import { MoreList } from './MoreList';

const NAMED_BESIDE_CONFIRM = 2;
const FIRST_LISTED = 5;

/** Returns the function that words a replaced `[categoryId, period]`. */
function useReplacedMonth() {
  const text = useText();
  const { categoriesById } = useHousehold();
  return ([id, period]) => {
    const category = categoriesById.get(id);
    const label = `${text.name(category)}, ${text.shortPeriod(period)}`;
    return { label, value: text.money(category.actuals[period]) };
  };
}

export function ReplacedBills({ plan: { replaced, removedCount } }) {
  const { t } = useText();
  const describe = useReplacedMonth();
  if (removedCount === 0) return null;
  const more = replaced.length - NAMED_BESIDE_CONFIRM;
  const months = replaced.slice(0, NAMED_BESIDE_CONFIRM).map(describe);
  const names = [
    ...months.map(({ label, value }) => `${label} (${value})`),
    ...(more > 0 ? [t('importScreen.moreMonths', { count: more })] : []),
  ].join('; ');
  return (
    <Notice kind="caution" message={t('importScreen.willRemove', { count: removedCount, names })} />
  );
}

export function Duplicates({ job }) {
  const { t } = useText();
  const describe = useReplacedMonth();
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
