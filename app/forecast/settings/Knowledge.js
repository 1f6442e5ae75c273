// What the user knows of a bill and its history does not show: price changes and one-offs.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useCategorySettings } from './useCategorySettings';
import { useOneOffs } from './useOneOffs';
import { priceChangeFigure } from '@/text/working/knowledge';

const Removable = ({ label, detail, removal, onRemove, testID }) => (
  <Card style={[layout.row, styles.row]} testID={testID}>
    <View style={layout.fill}>
      <Text variant="strong">{label}</Text>
      <Hint numberOfLines={2}>{detail}</Hint>
    </View>
    <IconButton icon="close-circle-outline" tone="muted" label={removal} onPress={onRemove} />
  </Card>
);

export function PriceChanges({ category }) {
  const { removePriceChange } = useCategorySettings();
  const { navigate } = useNavigation();
  const text = useText();
  return (
    <Section title={text.t('billSettings.priceChanges')}>
      {[...category.priceChanges].reverse().map((change) => {
        const period = text.period(change.period);
        return (
          <Removable
            key={change.period}
            label={priceChangeFigure(change, text, text.money)}
            detail={text.t('homeSettings.from', { period })}
            removal={text.t('billSettings.removePrice', { period })}
            onRemove={() => removePriceChange(category, change)}
            testID="price-change"
          />
        );
      })}
      <Button
        kind="soft"
        icon="add"
        label={text.t('billSettings.addPrice')}
        onPress={() => navigate('PriceSheet', { categoryId: category.id })}
      />
    </Section>
  );
}

export function OneOffs({ category }) {
  const text = useText();
  const { bills, showMore, unmark } = useOneOffs(category);
  return (
    <Section title={text.t('billSettings.oneOffs')}>
      <Hint>{text.t('billSettings.oneOffsHint')}</Hint>
      {bills.map((bill) => {
        const period = text.period(bill.period);
        return (
          <Removable
            key={bill.id}
            label={text.money(bill.amountMinor)}
            detail={bill.note ? `${period} · ${text.isolate(bill.note)}` : period}
            removal={text.t('billSettings.removeOneOff', { period })}
            onRemove={() => unmark(bill)}
            testID="one-off"
          />
        );
      })}
      {showMore && (
        <Button kind="plain" small label={text.t('detail.earlier')} onPress={showMore} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.row,
  },
});
