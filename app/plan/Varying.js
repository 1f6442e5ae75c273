// The plan of a bill that varies: when it comes, what is changing, and how it is forecast.
import { View } from 'react-native';
import { CheckField } from '@/components/fields/CheckField';
import { DueDayField, PaysItselfField } from '@/components/fields/DueDayField';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Screen';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { outlookFor } from '@/core/forecast/outlook';
import { patchForHeating, patchForMethod } from '@/core/plan/patches';
import { planOf } from '@/core/plan/plan';
import { withMethod } from '@/core/questions/effects';
import { usePlanChange } from '@/hooks/usePlanChange';
import { timingText } from '@/text/plan';
import { MethodChoices } from './MethodChoices';
import { PriceChanges } from './PriceChanges';
import { UsageUnit } from './UsageUnit';

export function Varying({ plan, open }) {
  const { category, method, heatsHome } = plan;
  const { freshStart } = category;
  const change = usePlanChange();
  const text = useText();
  const { t } = text;
  const { calendar } = useHousehold().forecast;
  const amountWith = (name) =>
    outlookFor(planOf(withMethod(category, name), calendar), calendar.target).forecast
      ?.forecastMinor;
  return (
    <>
      <View style={layout.close}>
        <ListRow
          icon="repeat"
          label={t('howOften.label')}
          detail={timingText(plan, text)}
          onPress={() => open('RhythmSheet')}
        />
        <ListRow
          icon="cube-outline"
          label={t('homeSettings.freshStart')}
          detail={
            freshStart
              ? t('homeSettings.from', { period: text.period(freshStart) })
              : t('about.notSet')
          }
          onPress={() => open('CategoryFreshStartSheet')}
        />
      </View>
      <DueDayField
        value={category.dueDay}
        onChange={(dueDay) => change(category, () => ({ dueDay }))}
      />
      {category.dueDay !== null && (
        <PaysItselfField
          value={category.paysItself}
          onChange={(paysItself) => change(category, () => ({ paysItself }))}
        />
      )}
      <UsageUnit category={category} />
      <PriceChanges plan={plan} />
      <Section title={t('homeSettings.method')}>
        <MethodChoices
          value={method}
          amountWith={amountWith}
          onChange={(chosen) => change(category, (stored) => patchForMethod(stored, chosen))}
        />
        <CheckField
          label={t('about.heats')}
          hint={t('about.heatsHint')}
          value={heatsHome}
          onChange={(heats) => change(category, (stored) => patchForHeating(stored, heats))}
        />
      </Section>
    </>
  );
}
