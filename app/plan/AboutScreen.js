// "About this bill": all that the household expects of one category, on one page.
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Choices } from '@/components/fields/ChoiceField';
import { ListRow } from '@/components/ListRow';
import { Screen, Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { KINDS } from '@/core/plan/fields';
import { patchForKind } from '@/core/plan/patches';
import { useBudgets } from '@/hooks/useBudgets';
import { usePlanChange } from '@/hooks/usePlanChange';
import { ofCategory } from '../ofCategory';
import { ProBadge } from '../pro/proOnly';
import { RegroupRows } from '../regroup/RegroupRows';
import { Lines } from './Lines';
import { OneOffs } from './OneOffs';
import { Varying } from './Varying';
import { YearCost } from './YearCost';

function Kind({ plan: { category, kind, looksFixed }, onChoose }) {
  const { t } = useText();
  const hints = [
    kind !== 'fixed' && t(`about.means.${looksFixed ? 'looksFixed' : kind}`),
    category.kind === null && kind !== 'varies' && t('about.unsaid'),
  ].filter(Boolean);
  return (
    <Section title={t('about.kind')} style={styles.first}>
      <Choices
        inPairs
        label={t('about.kind')}
        options={KINDS.map((value) => ({ value, label: t(`about.kinds.${value}`) }))}
        value={kind}
        onChange={onChoose}
      />
      {hints.length > 0 && <Hint>{hints.join(' ')}</Hint>}
    </Section>
  );
}

function AboutPage({ category, plan, outlook, navigation }) {
  const { isPro } = usePro();
  const text = useText();
  const { t } = text;
  const budget = useBudgets().get(category.id);
  const open = (sheet, more) => navigation.navigate(sheet, { categoryId: category.id, ...more });
  const change = usePlanChange();
  const chooseKind = (kind) =>
    change(category, (stored, calendar) => patchForKind(stored, kind, calendar));
  const varies = plan.kind === 'varies';
  // The other kinds have their figure on a card.
  const next = varies && outlook?.forecast;
  const name = text.name(category);

  return (
    <Screen
      title={t('about.title')}
      subtitle={
        next
          ? `${name} · ${text.shortPeriod(next.period)}: ${text.money(next.forecastMinor)}`
          : name
      }
      back
    >
      <Kind plan={plan} onChoose={chooseKind} />
      {plan.kind === 'fixed' && <Lines {...{ plan, open }} />}
      {varies ? <Varying {...{ plan, open }} /> : <YearCost {...{ plan, outlook }} />}
      <OneOffs category={category} />
      <View style={[layout.close, styles.last]}>
        <ListRow
          icon="wallet-outline"
          label={t('about.budget')}
          detail={isPro && (budget ? text.money(budget.limitMinor) : t('about.notSet'))}
          badge={<ProBadge />}
          onPress={() => open('BudgetSheet')}
        />
        <ListRow
          icon="color-palette-outline"
          label={t('about.looks')}
          onPress={() => open('CategorySheet')}
        />
        <RegroupRows categoryId={category.id} open={navigation.navigate} />
        {category.kind !== null && (
          <Button
            kind="plain"
            small
            label={t('about.automatic')}
            onPress={() => chooseKind(null)}
          />
        )}
      </View>
    </Screen>
  );
}

export const AboutScreen = ofCategory(AboutPage);

const styles = StyleSheet.create({ first: { marginTop: space.xs }, last: { marginTop: space.md } });
