// The tabs, with the pages and sheets that open over them from more than one place.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { colors } from '@/constants/theme';
import { useText } from '@/context/text';
import { useMonthTurnover } from '@/hooks/useMonthTurnover';
import { BudgetSheet } from './budgets/BudgetSheet';
import { BudgetsScreen } from './budgets/BudgetsScreen';
import { ImportScreen } from './importer/ImportScreen';
import { proOnly } from './pro/proOnly';
import { ProScreen } from './pro/ProScreen';
import { BillSheet } from './records/BillSheet';
import { CategorySheet } from './settings/CategorySheet';
import { ProfileSheet } from './settings/ProfileSheet';
import { stackOf } from './stack';
import { Tabs } from './Tabs';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };

const RootStack = stackOf(
  { Tabs, Import: ImportScreen, Budgets: proOnly(BudgetsScreen), Pro: ProScreen },
  { BillSheet, CategorySheet, ProfileSheet, BudgetSheet: proOnly(BudgetSheet) },
);

export function RootNavigator() {
  const { t } = useText();
  useMonthTurnover();
  return (
    <NavigationContainer
      onReady={hideSplashScreen}
      theme={THEME}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
