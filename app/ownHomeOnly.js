// Keeps real bills out of the sample home, where they would be removed along with it.
import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useSampleHome } from '@/hooks/useSampleHome';

function LeaveSample({ isSheet }) {
  const { t, name } = useText();
  const { profile } = useHousehold();
  const sample = useSampleHome();
  const Frame = isSheet ? Sheet : Screen;
  const leave = (
    <Button
      label={t('sample.leave')}
      busy={sample.busy}
      onPress={sample.remove}
      testID="sample-leave"
    />
  );
  return (
    <Frame title={name(profile)} back footer={leave}>
      <EmptyState icon="home-outline" title={t('sample.ownTitle')} hint={t('sample.ownHint')} />
    </Frame>
  );
}

/** In the sample home, offers to leave it in place of `Entry`. Its own bills can still be edited. */
export const ownHomeOnly = (Entry, { isSheet } = {}) =>
  function OwnHomeOnly(props) {
    const { navigation, route } = props;
    const { id, isSample } = useHousehold().profile;
    const [isHeld] = useState(isSample && !route.params?.bill);

    // Opened afresh, since its parameters name the sample's categories.
    useEffect(() => {
      if (isHeld && !isSample) navigation.replace(route.name);
    }, [isHeld, isSample, navigation, route.name]);

    // Opened while a switch of homes is still loading, a form would keep the old home's categories.
    return isHeld ? <LeaveSample isSheet={isSheet} /> : <Entry key={id} {...props} />;
  };
