// What Pro adds, its price, and the Buy and Restore buttons.
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { SummaryCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { usePrice, usePurchases } from '@/hooks/usePurchases';
import { ProFeatures } from './ProFeatures';

export function ProScreen({ back = true }) {
  const navigation = useNavigation();
  const { t } = useText();
  const { isPro } = usePro();
  const purchases = usePurchases();
  const { price, isUnavailable } = usePrice();

  const footer = isPro ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <Button
      label={t('pro.buy')}
      busy={purchases.isBuying}
      onPress={purchases.buy}
      testID="pro-buy"
    />
  );

  return (
    <Screen title={t('pro.title')} back={back} tab={!back} footer={footer}>
      {isPro ? (
        <Notice kind="done" message={t('pro.active')} />
      ) : (
        <SummaryCard caption={t('pro.once')} figure={price ?? '…'}>
          <Text variant="caption">{t('pro.local')}</Text>
        </SummaryCard>
      )}
      {isUnavailable && <Hint>{t('pro.unavailable')}</Hint>}
      <ProFeatures />
      {!isPro && (
        <Button
          kind="plain"
          label={t('pro.restore')}
          busy={purchases.isRestoring}
          onPress={purchases.restore}
          testID="pro-restore"
        />
      )}
    </Screen>
  );
}
