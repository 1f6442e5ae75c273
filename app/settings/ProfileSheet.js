// Adds a profile, or changes or deletes one.
import { Button } from '@/components/Button';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import { Hint } from '@/components/Text';
import { useText } from '@/context/text';
import { useProfileForm } from './useProfileForm';

export function ProfileSheet({ route }) {
  const { profileId } = route.params;
  const { t } = useText();
  const form = useProfileForm(profileId);
  const removal = form.isLast ? (
    <Hint>{t('refused.lastProfile')}</Hint>
  ) : (
    <Button kind="danger" label={t('profiles.delete')} onPress={form.remove} />
  );
  return (
    <Sheet title={t(profileId ? 'profiles.edit' : 'profiles.add')} form={form}>
      <TextField
        label={t('common.name')}
        value={form.values.name}
        error={form.nameError}
        onChange={form.set('name')}
        autoFocus={!profileId}
      />
      <CurrencyField
        isNewHome={!profileId}
        value={form.values.currency}
        onChange={form.set('currency')}
      />
      {profileId && removal}
    </Sheet>
  );
}
