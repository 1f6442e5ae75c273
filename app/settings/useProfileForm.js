// The form that adds, renames and deletes a profile.
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { MAX_PROFILE_NAME_LENGTH } from '@/core/limits';
import { holderOfName, nameFault } from '@/core/names';
import { confirm } from '@/device/confirm';
import { addProfile, deleteProfile, updateProfile } from '@/storage/profiles';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useSwitchHome } from './useSwitchHome';

export function useProfileForm(profileId) {
  const { profile: active, profiles } = useHousehold();
  const switchHome = useSwitchHome();
  const { write } = useDatabase();
  const text = useText();
  const profile = profiles.find(({ id }) => id === profileId);
  const form = useSheetForm({
    name: profile ? text.name(profile) : '',
    currency: (profile ?? active).currency,
  });
  const { name, currency } = form.values;
  const others = profiles.filter((other) => other !== profile);
  const fault = !form.busy && nameFault(name, MAX_PROFILE_NAME_LENGTH, others);
  const holder = fault === 'taken' && holderOfName(name, others);

  async function save() {
    if (profile) {
      const newName = name === form.saved.name ? undefined : name;
      await write(updateProfile, profile.id, { name: newName, currency });
      form.finish();
    } else {
      const added = await write(addProfile, { name, currency });
      // The home exists now, so a failed switch must not leave a form that would add it again.
      await switchHome(added.id).finally(form.finish);
    }
  }

  async function remove() {
    const accepted = await confirm({
      title: text.t('profiles.deleteTitle', { name: text.name(profile) }),
      body: text.t('profiles.deleteBody'),
      accept: text.t('common.delete'),
      decline: text.t('common.cancel'),
    });
    if (!accepted) return;
    await write(deleteProfile, profile.id);
    form.finish();
  }

  return {
    ...form,
    isLast: others.every(({ isSample }) => isSample),
    nameError: holder
      ? text.t('profiles.taken', { name: text.name(holder) })
      : form.messageFor('profileName', fault),
    save: () => form.submit([fault], save),
    remove: () => form.run(remove),
  };
}
