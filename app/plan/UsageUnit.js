// The unit that a category's usage is counted in. Without one, the quantities are kept but not shown.
import { SelectField } from '@/components/fields/SelectField';
import { useText } from '@/context/text';
import { unitsFor } from '@/core/usage';
import { usePlanChange } from '@/hooks/usePlanChange';

// No unit can be blank.
const NONE = ' ';

export function UsageUnit({ category }) {
  const { t } = useText();
  const change = usePlanChange();
  return (
    <SelectField
      label={t('usage.unit')}
      options={[
        { value: NONE, label: t('usage.noUnit') },
        ...unitsFor(category).map((value) => ({ value, label: value })),
      ]}
      value={category.usageUnit ?? NONE}
      onChange={(unit) => change(category, () => ({ usageUnit: unit === NONE ? null : unit }))}
      testID="usage-unit"
    />
  );
}
