// Each budget with its progress, and the categories that have none yet.
import { View } from 'react-native';
import { Card, Pill } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen, Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { useBudgets } from '@/hooks/useBudgets';
import { OverrunBadges, useBudgetName } from './Overruns';

const TOTAL = { id: null, color: CATEGORY_COLORS.green };
const iconFor = (category) => (category === TOTAL ? 'wallet' : undefined);

function BudgetCard({ name, category, budget, onPress }) {
  const { tintOf } = useTheme();
  const text = useText();
  const { limitMinor, spentMinor, forecastMinor } = budget;
  const { currentPeriod, forecast } = useHousehold();
  const [month, nextMonth] = [currentPeriod, forecast.total.period].map(text.periodMonth);
  const worded = (key, minor) =>
    text.t(`budgets.${key}`, { amount: text.money(minor), month, nextMonth });
  return (
    <Card ground={tintOf(category.color)} onPress={onPress}>
      <View style={layout.row}>
        <CategoryIcon category={category} icon={iconFor(category)} size={36} />
        <View style={[layout.fill, layout.ends]}>
          <Text variant="strong" style={layout.shrink}>
            {name}
          </Text>
          <Text variant="label">{worded('limitOf', limitMinor)}</Text>
        </View>
      </View>
      <View style={layout.ends}>
        <Hint>{worded('spent', spentMinor)}</Hint>
        <Hint>{worded('remaining', Math.max(0, limitMinor - spentMinor))}</Hint>
      </View>
      <ProgressBar
        share={spentMinor / limitMinor}
        label={worded('spent', spentMinor)}
        tone={spentMinor > limitMinor ? 'danger' : 'progress'}
      />
      <View style={layout.wrap}>
        <Pill label={worded('forecast', forecastMinor)} />
        <OverrunBadges budget={budget} />
      </View>
    </Card>
  );
}

export function BudgetsScreen({ navigation }) {
  const { t, name } = useText();
  const { profile, profiles, categories } = useHousehold();
  const budgets = useBudgets();
  const nameOf = useBudgetName();
  const all = [TOTAL, ...categories];
  const unset = all.filter(({ id }) => !budgets.has(id));
  const edit = (categoryId) => () => navigation.navigate('BudgetSheet', { categoryId });

  return (
    <Screen title={t('budgets.title')} subtitle={profiles.length > 1 && name(profile)} back>
      <Hint>{t('budgets.hint')}</Hint>
      {all
        .filter(({ id }) => budgets.has(id))
        .map((category) => (
          <BudgetCard
            key={category.id}
            name={nameOf(category.id)}
            category={category}
            budget={budgets.get(category.id)}
            onPress={edit(category.id)}
          />
        ))}
      {unset.length > 0 && (
        <Section title={t('budgets.unset')}>
          {unset.map((category) => (
            <ListRow
              key={category.id}
              category={category}
              icon={iconFor(category)}
              label={nameOf(category.id)}
              end="add"
              onPress={edit(category.id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
