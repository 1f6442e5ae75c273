// Budget overruns: the red banner on Forecast, and the badges on a card.
import { useNavigation } from '@react-navigation/native';
import { Card, Pill } from '@/components/Card';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';

const overrunText = ({ basis, overMinor }, text) =>
  text.t(`budgets.over.${basis}`, { amount: text.money(overMinor) });

/** Returns a function that names a budget by its category id, or the total by null. */
export function useBudgetName() {
  const { categoriesById } = useHousehold();
  const text = useText();
  return (id) => (id === null ? text.t('budgets.total') : text.name(categoriesById.get(id)));
}

export function OverrunBanner({ budgets }) {
  const { navigate } = useNavigation();
  const text = useText();
  const nameOf = useBudgetName();
  const lines = [...budgets.values()].flatMap(({ categoryId, overruns }) =>
    overruns.map((overrun) => `${nameOf(categoryId)} · ${overrunText(overrun, text)}`),
  );
  if (lines.length === 0) return null;
  return (
    <Card ground={colors.danger} onPress={() => navigate('Budgets')} testID="overrun-banner">
      <Text variant="strong" tone="onDark">
        {text.t('budgets.overTitle')}
      </Text>
      <Text variant="small" tone="onDark">
        {lines.join('\n')}
      </Text>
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
      tone="onDark"
      ground={colors.danger}
    />
  ));
}
