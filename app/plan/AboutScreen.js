// "About this bill": all that the household expects of one category, on one page.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Choices } from '@/components/fields/ChoiceField';
import { ListRow } from '@/components/ListRow';
import { Screen, Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { KINDS } from '@/core/plan/fields';
import { patchForKind } from '@/core/plan/patches';
import { useBudgets } from '@/hooks/useBudgets';
import { usePlanChange } from '@/hooks/usePlanChange';
import { ofCategory } from '../ofCategory';
import { ProBadge } from '../pro/proOnly';
import { Lines } from './Lines';
import { OneOffs } from './OneOffs';
import { Varying } from './Varying';

function Kind({ plan }) {
  const { category, kind, looksFixed } = plan;
  const { t } = useText();
  const change = usePlanChange();
  const choose = (chosen) =>
    change(category, (stored, calendar) => patchForKind(stored, chosen, calendar));
  const isSaid = category.kind !== null;
  const hints = [
    kind !== 'fixed' && t(`about.means.${looksFixed ? 'looksFixed' : kind}`),
    !isSaid && kind !== 'varies' && t('about.unsaid'),
  ].filter(Boolean);
  return (
    <Section title={t('about.kind')} variant="strong" style={{ marginTop: 0 }}>
      <Choices
        label={t('about.kind')}
        options={KINDS.map((value) => ({ value, label: t(`about.kinds.${value}`) }))}
        value={kind}
        onChange={choose}
      />
      {hints.length > 0 && <Hint>{hints.join(' ')}</Hint>}
      {isSaid && (
        <Button
          kind="plain"
          small
          label={t('about.automatic')}
          onPress={() => choose(null)}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        />
      )}
    </Section>
  );
}

function AboutPage({ category, plan, outlook, navigation }) {
  const { isPro } = usePro();
  const text = useText();
  const { t } = text;
  const budget = useBudgets().get(category.id);
  const open = (sheet, more) => navigation.navigate(sheet, { categoryId: category.id, ...more });
  const next = outlook?.forecast;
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
      <Kind plan={plan} />
      {plan.kind === 'fixed' && <Lines {...{ plan, outlook, open }} />}
      {plan.kind === 'varies' && <Varying {...{ plan, open }} />}
      <OneOffs category={category} />
      <View style={layout.close}>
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
      </View>
    </Screen>
  );
}

export const AboutScreen = ofCategory(AboutPage);
