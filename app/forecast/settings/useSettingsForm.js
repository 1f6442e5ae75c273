// A sheet's form over one category's settings. `store(settingsOf, faults)` saves and closes it.
import { useDatabase } from '@/context/database';
import { changeCategorySettings } from '@/storage/settings';
import { useSheetForm } from '@/hooks/useSheetForm';

export function useSettingsForm({ id }, initialValues) {
  const { write } = useDatabase();
  const form = useSheetForm(initialValues);
  return {
    ...form,
    store: (settingsOf, faults = []) =>
      form.submit(faults, () => write(changeCategorySettings, id, settingsOf).then(form.finish)),
  };
}
