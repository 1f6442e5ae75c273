// One category on the Forecast tab.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card, Pill } from '@/components/Card';
import { Hint, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { OverrunBadges } from '../budgets/Overruns';
import { ChangePill, ConfidencePill, LikelyRange } from './ForecastFacts';

export function ForecastCard({ category, outlook, budget }) {
  const { tintOf } = useTheme();
  const { navigate } = useNavigation();
  const text = useText();
  const { forecast, isDue, range, accuracy } = outlook;
  const status = text.t(forecast ? 'forecast.notDue' : 'forecast.stopped');

  return (
    <Card ground={tintOf(category.color)} style={styles.card} testID="forecast-card">
      <Touchable
        style={styles.figures}
        onPress={() => navigate('Category', { categoryId: category.id })}
      >
        <View style={layout.ends}>
          <Text variant="strong" style={layout.shrink}>
            {text.name(category)}
          </Text>
          <Text variant="strong" style={[styles.end, isDue && styles.amount]}>
            {isDue ? text.money(forecast.forecastMinor) : status}
          </Text>
        </View>
        {isDue && <LikelyRange range={range} />}
        {forecast && !isDue && (
          <Hint>
            {text.t('forecast.nextDue', {
              period: text.period(forecast.period),
              amount: text.money(forecast.forecastMinor),
            })}
          </Hint>
        )}
        <View style={layout.wrap}>
          {isDue && <ChangePill forecast={forecast} />}
          {isDue && <ConfidencePill forecast={forecast} />}
          <Pill
            label={text.t(accuracy ? 'forecast.accuracy' : 'forecast.noAccuracy', { ...accuracy })}
            testID="card-accuracy"
          />
          <OverrunBadges budget={budget} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  figures: { gap: space.sm, padding: space.lg },
  end: { marginLeft: 'auto' },
  amount: { fontSize: 20, lineHeight: 26 },
});
