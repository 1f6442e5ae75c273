// One home in a list of them. A tap switches to it.
import { ListRow } from '@/components/ListRow';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useAttempt } from '@/hooks/useAction';
import { useSwitchHome } from './useSwitchHome';

export function HomeRow({ profile, onChosen, style }) {
  const isActive = useHousehold().profile.id === profile.id;
  const switchHome = useSwitchHome();
  const { t, name } = useText();
  const attempt = useAttempt();

  async function choose() {
    if (await attempt(() => switchHome(profile.id))) onChosen?.();
  }

  return (
    <ListRow
      icon={isActive ? 'checkmark-circle' : 'home-outline'}
      label={name(profile)}
      detail={isActive ? `${profile.currency} · ${t('profiles.active')}` : profile.currency}
      ground={isActive ? 'goodTint' : 'soft'}
      end={null}
      style={style}
      onPress={choose}
      testID="profile-row"
    />
  );
}
