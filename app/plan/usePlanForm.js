// A sheet's form over one category's plan. `store(patchFor, faults)` saves and closes it.
import { useDatabase } from '@/context/database';
import { useSheetForm } from '@/hooks/useSheetForm';
import { changePlan } from '@/storage/plans';

export function usePlanForm({ id }, initialValues) {
  const { write } = useDatabase();
  const form = useSheetForm(initialValues);
  return {
    ...form,
    store: (patchFor, faults = []) =>
      form.submit(faults, () => write(changePlan, id, patchFor).then(form.finish)),
  };
}
