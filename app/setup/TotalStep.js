// The set-up's last step: what next month will come to, before anything is stored.
import { View } from 'react-native';
import { SummaryCard } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { cardOrder } from '@/core/forecast/cards';
import { comingUp } from '@/core/forecast/comingUp';
import { comingUpText } from '@/text/comingUp';

export function TotalStep({ setup: { preview } }) {
  const text = useText();
  const { t } = text;
  const { entries, total } = preview;
  if (entries.length === 0) {
    return (
      <EmptyState icon="trending-up" title={t('setup.nothing')} hint={t('setup.nothingHint')} />
    );
  }
  const coming = comingUp(preview);
  const { title, detail } = coming ? comingUpText(coming, text) : {};
  return (
    <>
      <SummaryCard
        caption={t('forecast.totalFor', { period: text.period(total.period) })}
        figure={text.money(total.forecastMinor)}
        testID="setup-total"
      />
      <Notice kind="caution" message={coming && `${title}\n${detail}`} />
      {cardOrder(entries).due.map(({ category, outlook }) => (
        <View key={category.id} style={layout.row}>
          <CategoryIcon category={category} size={32} />
          <Text style={layout.fill}>{text.name(category)}</Text>
          <Text variant="strong">{text.money(outlook.forecast.forecastMinor)}</Text>
        </View>
      ))}
      <Hint>{t('setup.totalHint')}</Hint>
    </>
  );
}
