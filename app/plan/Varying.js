// The plan of a bill that varies: when it comes, what is changing, and how it is forecast.
import { View } from 'react-native';
import { CheckField } from '@/components/fields/CheckField';
import { Choices } from '@/components/fields/ChoiceField';
import { DueDayField } from '@/components/fields/DueDayField';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { METHOD_NAMES } from '@/core/forecast/methods';
import { patchForHeating, patchForMethod } from '@/core/plan/patches';
import { usePlanChange } from '@/hooks/usePlanChange';
import { timingText } from '@/text/plan';
import { PriceChanges } from './PriceChanges';

export function Varying({ plan, open }) {
  const { category, method, heatsHome } = plan;
  const { freshStart } = category;
  const change = usePlanChange();
  const text = useText();
  const { t } = text;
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
      <PriceChanges plan={plan} />
      <Section title={t('homeSettings.method')}>
        <Choices
          label={t('homeSettings.method')}
          options={METHOD_NAMES.map((value) => ({ value, label: t(`method.${value}`) }))}
          value={method}
          onChange={(chosen) => change(category, (stored) => patchForMethod(stored, chosen))}
        />
        <Hint>{t(`homeSettings.about.${method}`)}</Hint>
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
