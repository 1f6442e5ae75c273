// The one gate for Pro: a whole screen, or a part of one.
import { useNavigation } from '@react-navigation/native';
import { Pill } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { ProScreen } from './ProScreen';

const Gate = ({ locked, children }) => (usePro().isPro ? children : locked);

/** Shows the Pro screen in place of `Screen` until Pro is unlocked. */
export const proOnly = (Screen, { back = true } = {}) =>
  function ProOnly(props) {
    return (
      <Gate locked={<ProScreen back={back} />}>
        <Screen {...props} />
      </Gate>
    );
  };

/** Shows a locked card that leads to the Pro screen in place of `children`. */
export function ProPart({ pitch, children }) {
  const navigation = useNavigation();
  const { t } = useText();
  const card = (
    <ListRow
      icon="lock-closed"
      label={t('pro.unlock')}
      detail={pitch}
      ground="cautionTint"
      onPress={() => navigation.navigate('Pro')}
    />
  );
  return <Gate locked={card}>{children}</Gate>;
}

/** Marks a row that leads to a Pro screen, until Pro is unlocked. */
export function ProBadge() {
  const { t } = useText();
  return (
    <Gate locked={<Pill label={t('pro.badge')} ground="accent" tone="onAccent" />}>{null}</Gate>
  );
}
