// What Pro adds, its price, and the Buy and Restore buttons.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { SummaryCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { usePrice, usePurchases } from '@/hooks/usePurchases';

const FEATURE_ICONS = {
  projection: 'calendar-outline',
  analytics: 'bar-chart-outline',
  accuracy: 'locate-outline',
  budgets: 'wallet-outline',
  export: 'share-outline',
  backup: 'archive-outline',
  profiles: 'home-outline',
};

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
    <Screen title={t('pro.title')} back={back} footer={footer}>
      {isPro ? (
        <Notice kind="done" message={t('pro.active')} />
      ) : (
        <SummaryCard caption={t('pro.once')} figure={price ?? '…'}>
          <Text variant="caption" style={layout.centered}>
            {t('pro.local')}
          </Text>
        </SummaryCard>
      )}
      {isUnavailable && <Hint>{t('pro.unavailable')}</Hint>}
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <View key={feature} style={layout.row}>
          <Icon name={icon} tone="progress" />
          <Text style={layout.fill}>{t(`pro.features.${feature}`)}</Text>
        </View>
      ))}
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
