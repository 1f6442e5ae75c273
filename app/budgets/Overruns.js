// Budget overruns: the red banner on Forecast, and the badges on a card.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card, Pill } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { exceededBudgets } from '@/core/budgets';

const overrunText = ({ basis, overMinor }, text) =>
  text.t(`budgets.over.${basis}`, { amount: text.money(overMinor) });

/** Returns a function that names a budget by its category id, or the total by null. */
export function useBudgetName() {
  const { categoriesById } = useHousehold();
  const text = useText();
  return (id) => {
    // A restore can take a category away from under its open sheet.
    const category = categoriesById.get(id) ?? { name: '' };
    return id === null ? text.t('budgets.total') : text.name(category);
  };
}

/** It spells out one budget, so that it stays short. The cards' badges have the others. */
export function OverrunBanner({ budgets }) {
  const { navigate } = useNavigation();
  const text = useText();
  const nameOf = useBudgetName();
  const [first, ...others] = exceededBudgets([...budgets.values()]);
  if (!first) return null;
  return (
    <Card
      ground="alarm"
      style={[layout.row, styles.banner]}
      onPress={() => navigate('Budgets')}
      testID="overrun-banner"
    >
      <Icon name="warning" tone="onFill" />
      <View style={layout.fill}>
        <Text variant="label" tone="onFill">
          {text.t('budgets.overTitle', { name: nameOf(first.categoryId) })}
        </Text>
        <View style={layout.ends}>
          <Text variant="caption" tone="onFill" style={layout.shrink}>
            {first.overruns.map((overrun) => overrunText(overrun, text)).join('\n')}
          </Text>
          {others.length > 0 && (
            <Text variant="caption" tone="onFill">
              {text.t('forecast.more', { count: others.length })}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={16} tone="onFill" />
    </Card>
  );
}

export function OverrunBadges({ budget }) {
  const text = useText();
  return budget?.overruns.map((overrun) => (
    <Pill
      key={overrun.basis}
      icon="warning"
      label={overrunText(overrun, text)}
      tone="onFill"
      ground="alarm"
    />
  ));
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.row },
});
