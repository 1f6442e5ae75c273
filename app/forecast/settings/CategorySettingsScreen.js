// Everything that the user can tell the forecast about one category.
import { View } from 'react-native';
import { CheckField } from '@/components/fields/CheckField';
import { Choices } from '@/components/fields/ChoiceField';
import { DueDayField } from '@/components/fields/DueDayField';
import { ListRow } from '@/components/ListRow';
import { Screen, Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { METHOD_NAMES } from '@/core/forecast/methods';
import { scheduleOf } from '@/core/forecast/schedule';
import { useBudgets } from '@/hooks/useBudgets';
import { useCategorySettings } from './useCategorySettings';
import { scheduleText } from '@/text/outlook';
import { ProBadge } from '../../pro/proOnly';
import { ofCategory } from '../ofCategory';
import { OneOffs, PriceChanges } from './Knowledge';

function Method({ category }) {
  const { method, heatsHome } = category;
  const { setMethod, setHeating } = useCategorySettings();
  const { t } = useText();
  const options = METHOD_NAMES.map((value) => ({ value, label: t(`method.${value}`) }));
  return (
    <Section title={t('homeSettings.method')}>
      <Choices
        label={t('homeSettings.method')}
        options={options}
        value={method}
        onChange={(chosen) => setMethod(category, chosen)}
      />
      <Hint>{t(`homeSettings.about.${method}`)}</Hint>
      <CheckField
        label={t('billSettings.heats')}
        hint={t('billSettings.heatsHint')}
        value={heatsHome}
        onChange={(heats) => setHeating(category, heats)}
      />
    </Section>
  );
}

function SettingsPage({ category, outlook, navigation }) {
  const { calendar } = useHousehold().forecast;
  const { isPro } = usePro();
  const text = useText();
  const { t } = text;
  const budget = useBudgets().get(category.id);
  const open = (sheet) => () => navigation.navigate(sheet, { categoryId: category.id });
  const { freshStart } = category;
  const next = outlook?.forecast;
  const name = text.name(category);

  return (
    <Screen
      title={t('detail.settings')}
      subtitle={
        next
          ? `${name} · ${text.shortPeriod(next.period)}: ${text.money(next.forecastMinor)}`
          : name
      }
      back
    >
      <View style={layout.close}>
        <ListRow
          icon="repeat"
          label={t('howOften.label')}
          detail={scheduleText(scheduleOf(category, calendar), text)}
          onPress={open('RhythmSheet')}
        />
        <ListRow
          icon="wallet-outline"
          label={t('billSettings.budget')}
          detail={isPro && (budget ? text.money(budget.limitMinor) : t('billSettings.notSet'))}
          badge={<ProBadge />}
          onPress={open('BudgetSheet')}
        />
        <ListRow
          icon="cube-outline"
          label={t('homeSettings.freshStart')}
          detail={
            freshStart
              ? t('homeSettings.from', { period: text.period(freshStart) })
              : t('billSettings.notSet')
          }
          onPress={open('CategoryFreshStartSheet')}
        />
        <ListRow
          icon="color-palette-outline"
          label={t('billSettings.looks')}
          onPress={open('CategorySheet')}
        />
      </View>
      <DueDayField category={category} />
      <PriceChanges category={category} />
      <Method category={category} />
      <OneOffs category={category} />
    </Screen>
  );
}

export const CategorySettingsScreen = ofCategory(SettingsPage);
