// The profiles. A tap switches to one, and its pencil edits it.
import { View } from 'react-native';
import { AddButton, IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { HomeRow } from './HomeRow';

export function ProfilesScreen({ navigation }) {
  const { profiles } = useHousehold();
  const { t, name } = useText();
  const edit = (profileId) => () => navigation.navigate('ProfileSheet', { profileId });
  return (
    <Screen
      title={t('profiles.title')}
      back
      floating={<AddButton label={t('profiles.add')} onPress={edit()} />}
    >
      <Hint>{t('profiles.hint')}</Hint>
      {profiles.map((profile) => (
        <View key={profile.id} style={layout.row}>
          <HomeRow profile={profile} style={layout.fill} />
          <IconButton
            icon="create-outline"
            label={t('profiles.editNamed', { name: name(profile) })}
            onPress={edit(profile.id)}
          />
        </View>
      ))}
    </Screen>
  );
}
