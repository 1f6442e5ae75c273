// One category on the Forecast tab.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Icon } from '@/components/Icon';
import { Sparkline } from '@/components/Sparkline';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles, useTheme } from '@/context/theme';
import { recentAmounts } from '@/core/forecast/cards';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { caveatTexts } from '@/text/explanation';
import { changeFigures, restingText } from '@/text/outlook';
import { briefRange, confidenceReason, confidenceText } from '@/text/trust';
import { OverrunBadges } from '../budgets/Overruns';
import { Change } from './Change';
import { RhythmLine } from './RhythmLine';
import { useIsDrawn } from './useAfterDrawing';

const BILLS_DRAWN = { narrow: 6, wide: 11 };

const Fact = (props) => <Text variant="caption" tone="muted" style={layout.shrink} {...props} />;

/** The change of a bill that is due, and otherwise why it is not in the total. */
function Standing({ plan, outlook: { forecast, isDue }, isBrief }) {
  const text = useText();
  if (isDue && !forecast.working.latest) return <Fact>{text.t('forecast.noEarlierBill')}</Fact>;
  if (isDue) {
    const figures = changeFigures(forecast, text);
    const sentence = text.t(`forecast.${forecast.direction}`, figures);
    return (
      <Change direction={forecast.direction} label={sentence}>
        {isBrief ? figures.percent : sentence}
      </Change>
    );
  }
  if (forecast) {
    return <Fact>{text.t('forecast.nextDue', { period: text.period(forecast.period) })}</Fact>;
  }
  return <Fact>{restingText(plan, text)}</Fact>;
}

function CategoryCard({ category, plan, outlook, budget }) {
  const styles = useStyles();
  const { tintOf } = useTheme();
  const { navigate } = useNavigation();
  const text = useText();
  const { forecast, isDue, accuracy } = outlook;
  const barCount = useIsNarrow() ? BILLS_DRAWN.narrow : BILLS_DRAWN.wide;
  const isDrawn = useIsDrawn(outlook);
  const usually = isDrawn && isDue && briefRange(outlook.range, text);
  const reason = isDrawn && forecast && confidenceReason(plan, outlook, text);

  return (
    <Card ground={tintOf(category.color)} style={styles.card} testID="forecast-card">
      <Touchable
        style={styles.body}
        onPress={() => navigate('Category', { categoryId: category.id })}
      >
        <View style={styles.top}>
          <CategoryIcon category={category} />
          <View style={layout.fill}>
            <View style={layout.ends}>
              <Text variant="strong" style={layout.shrink}>
                {text.name(category)}
              </Text>
              {forecast && (
                <Text variant="strong" tone={isDue ? 'text' : 'muted'} style={styles.amount}>
                  {text.money(forecast.forecastMinor)}
                </Text>
              )}
            </View>
            <View style={styles.middle}>
              <View style={styles.standing}>
                {usually && (
                  <Text variant="caption" testID="card-range">
                    {usually}
                  </Text>
                )}
                <Standing plan={plan} outlook={outlook} isBrief={Boolean(usually)} />
              </View>
              <View style={styles.chart}>
                <Sparkline
                  amounts={recentAmounts(plan, barCount)}
                  next={forecast?.forecastMinor}
                  color={category.color}
                  height={18}
                />
              </View>
            </View>
          </View>
        </View>
        <View style={layout.ends}>
          {forecast && (
            <Fact>
              {text.t('forecast.confidence', { value: confidenceText(forecast.confidence, text) })}
              {reason && ` (${reason})`}
            </Fact>
          )}
          {(forecast || accuracy) && (
            <Fact testID="card-accuracy">
              {text.t(accuracy ? 'forecast.accuracy' : 'forecast.noAccuracy', { ...accuracy })}
            </Fact>
          )}
        </View>
        {caveatTexts(outlook, text, 'short').map((caveat) => (
          <View key={caveat} style={styles.caveat}>
            <Icon name="alert-circle" size={14} tone="caution" />
            <Fact tone="caution">{caveat}</Fact>
          </View>
        ))}
        {budget?.overruns.length > 0 && (
          <View style={layout.wrap}>
            <OverrunBadges budget={budget} />
          </View>
        )}
      </Touchable>
      <RhythmLine plan={plan} style={styles.rhythm} />
    </Card>
  );
}

// Every write makes each budget's standing anew, so those are compared by what they show.
const overrunsOf = ({ budget }) => JSON.stringify(budget?.overruns);

export const ForecastCard = memo(
  CategoryCard,
  (a, b) => a.outlook === b.outlook && overrunsOf(a) === overrunsOf(b),
);

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  body: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 10 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  standing: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  chart: { marginTop: 2 },
  caveat: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  amount: { marginLeft: 'auto', fontSize: 18 },
  rhythm: { marginHorizontal: space.md, borderTopWidth: 1, borderColor: colors.track },
}));
