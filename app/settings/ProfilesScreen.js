// The profiles. A tap switches to one, and its pencil edits it.
import { View } from 'react-native';
import { AddButton, IconButton } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { usePreferences } from '@/context/preferences';
import { useText } from '@/context/text';
import { useAttempt } from '@/hooks/useAction';

export function ProfilesScreen({ navigation }) {
  const { profile: active, profiles } = useHousehold();
  const { setPreference } = usePreferences();
  const { t, name } = useText();
  const attempt = useAttempt();
  const edit = (profileId) => () => navigation.navigate('ProfileSheet', { profileId });

  function drawProfile(profile) {
    const isActive = profile.id === active.id;
    return (
      <View key={profile.id} style={layout.row}>
        <ListRow
          icon={isActive ? 'checkmark-circle' : 'ellipse-outline'}
          label={name(profile)}
          detail={isActive ? `${profile.currency} · ${t('profiles.active')}` : profile.currency}
          ground={isActive ? 'goodTint' : 'soft'}
          end={null}
          style={layout.fill}
          onPress={() => attempt(() => setPreference('activeProfileId', profile.id))}
          testID="profile-row"
        />
        <IconButton
          icon="create-outline"
          label={t('profiles.editNamed', { name: name(profile) })}
          onPress={edit(profile.id)}
        />
      </View>
    );
  }

  return (
    <Screen
      title={t('profiles.title')}
      back
      floating={<AddButton label={t('profiles.add')} onPress={edit()} />}
    >
      <Hint>{t('profiles.hint')}</Hint>
      {profiles.map(drawProfile)}
    </Screen>
  );
}
