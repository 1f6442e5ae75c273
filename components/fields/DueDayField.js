// The day of the month on which a category's bill is due. A choice is saved at once.
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { LAST_DUE_DAY } from '@/core/month/dueDay';
import { useAttempt } from '@/hooks/useAction';
import { changeCategorySettings } from '@/storage/settings';
import { SelectField } from './SelectField';

const DAYS = Array.from({ length: LAST_DUE_DAY }, (_, at) => at + 1);
const NONE = 'none';

export function DueDayField({ category, label }) {
  const { write } = useDatabase();
  const attempt = useAttempt();
  const { t } = useText();
  const options = DAYS.map((day) => ({
    value: String(day),
    label: t(day === LAST_DUE_DAY ? 'month.lastDay' : 'month.dayOfMonth', { day }),
  }));
  function save(chosen) {
    const dueDay = chosen === NONE ? null : Number(chosen);
    attempt(() => write(changeCategorySettings, category.id, () => ({ dueDay })));
  }
  return (
    <SelectField
      label={label ?? t('month.dueDay')}
      options={[{ value: NONE, label: t('month.noDueDay') }, ...options]}
      value={String(category.dueDay ?? NONE)}
      onChange={save}
      testID="due-day"
    />
  );
}
