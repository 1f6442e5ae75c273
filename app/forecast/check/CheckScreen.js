// "Check your bills": every open question with its answer filled in, and one Apply.
import { FlatList } from 'react-native';
import { Announced } from '@/components/Announced';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';
import { useCheck } from './useCheck';
import { Question } from './Question';

const QUESTIONS_DRAWN_AT_ONCE = 6;

function TotalEffect({ from, to }) {
  const text = useText();
  const moves = from.forecastMinor !== to.forecastMinor;
  return (
    <Announced onlyChanges variant="label" style={layout.centered} testID="check-total">
      {text.t(moves ? 'check.totalMoves' : 'check.totalStays', {
        month: text.periodMonth(to.period),
        from: text.money(from.forecastMinor),
        to: text.money(to.forecastMinor),
      })}
    </Announced>
  );
}

export function CheckScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useText();
  const { forecast } = useHousehold();
  const showForecast = () =>
    navigation.isFocused() && navigation.popTo('Tabs', { screen: 'forecast' });
  const { answers, total, choose, apply, busy } = useCheck(showForecast);

  if (answers.length === 0) {
    return (
      <Screen title={t('check.title')} back>
        <EmptyState icon="checkmark-done" title={t('check.empty')} hint={t('check.emptyHint')}>
          <Button kind="soft" label={t('check.seeForecast')} onPress={showForecast} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('check.title')}
      back
      scrolls={false}
      footer={
        <>
          <TotalEffect from={forecast.total} to={total} />
          <Button
            label={t('check.apply', { count: answers.length })}
            busy={busy}
            onPress={apply}
            testID="check-apply"
          />
        </>
      }
    >
      <FlatList
        data={answers}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) => (
          <Question {...item} calendar={forecast.calendar} onChoose={choose} />
        )}
        windowSize={5}
        initialNumToRender={QUESTIONS_DRAWN_AT_ONCE}
        style={styles.frame}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Hint style={styles.intro}>{t('check.intro')}</Hint>}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderBottomWidth: 1, borderColor: colors.line },
  list: { paddingHorizontal: space.lg },
  intro: { marginBottom: space.md },
}));
