// Budget overruns: the red banner on Forecast, and the badges on a card.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Pill } from '@/components/Card';
import { Text } from '@/components/Text';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';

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

export function OverrunBanner({ budgets }) {
  const { navigate } = useNavigation();
  const text = useText();
  const nameOf = useBudgetName();
  const exceeded = [...budgets.values()].filter(({ overruns }) => overruns.length > 0);
  if (exceeded.length === 0) return null;
  return (
    <Card ground="alarm" onPress={() => navigate('Budgets')} testID="overrun-banner">
      <Text variant="strong" tone="onFill">
        {text.t('budgets.overTitle')}
      </Text>
      {exceeded.map(({ id, categoryId, overruns }) => (
        <View key={id}>
          <Text variant="label" tone="onFill">
            {nameOf(categoryId)}
          </Text>
          <Text variant="small" tone="onFill">
            {overruns.map((overrun) => overrunText(overrun, text)).join('\n')}
          </Text>
        </View>
      ))}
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
