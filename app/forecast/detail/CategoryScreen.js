// Category detail: the forecast, why, how far to trust it, and its settings.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SummaryCard } from '@/components/Card';
import { MonthlyBars } from '@/components/charts/MonthlyBars';
import { Screen, Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { Working } from '@/components/Working';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { chartMonths } from '@/core/forecast/chart';
import { explainForecast } from '@/text/explanation';
import { explainConfidence, explainRange } from '@/text/trust';
import { ProPart } from '../../pro/proOnly';
import { ChangePill, ConfidencePill, LikelyRange } from '../ForecastFacts';
import { ProjectionTable } from '../ProjectionTable';
import { Accuracy, AccuracyOverTime } from './Accuracy';
import { Backtest } from './Backtest';
import { ForecastSettings } from './ForecastSettings';

function Headline({ outlook: { forecast, range }, summary }) {
  const text = useText();
  return (
    <>
      <SummaryCard
        caption={text.t('forecast.totalFor', { period: text.period(forecast.period) })}
        figure={text.money(forecast.forecastMinor)}
        testID="detail-forecast"
      >
        <LikelyRange range={range} style={layout.centered} />
        <View style={[layout.wrap, styles.facts]}>
          <ChangePill forecast={forecast} />
          <ConfidencePill forecast={forecast} />
        </View>
      </SummaryCard>
      <Text testID="explanation">{summary}</Text>
    </>
  );
}

function History({ category, outlook }) {
  const text = useText();
  const { months, olderBaseline, skipsMonths } = chartMonths(outlook);
  const older = text.list(olderBaseline.map(text.period));
  return (
    <Section title={text.t('detail.history')}>
      <MonthlyBars months={months} color={category.color} />
      {skipsMonths && (
        <Hint>
          {text.t('detail.skipsMonths', {
            latest: text.period(outlook.history.at(-1).period),
            period: text.period(outlook.forecast.period),
          })}
        </Hint>
      )}
      {older !== '' && <Hint>{text.t('detail.olderBaseline', { months: older })}</Hint>}
    </Section>
  );
}

function Reasons({ outlook: { forecast, range }, steps }) {
  const text = useText();
  return (
    <>
      <Section title={text.t('detail.how')} testID="working">
        {steps.map(({ key, title, lines }, index) => (
          <View key={key} style={layout.tight}>
            <Text role="heading" aria-level={3} variant="strong">{`${index + 1}. ${title}`}</Text>
            <Working lines={lines} />
          </View>
        ))}
      </Section>
      <Section title={text.t('confidence.title')}>
        <Working lines={explainConfidence(forecast.working.confidence, text)} />
      </Section>
      <Section title={text.t('range.title')}>
        <Working lines={explainRange({ range, forecast }, text)} />
      </Section>
    </>
  );
}

export function CategoryScreen({ route, navigation }) {
  const { forecast, currentPeriod } = useHousehold();
  const text = useText();
  const entry = forecast.entries.find(({ category }) => category.id === route.params.categoryId);

  // Another tab can delete the category or its bills, or switch the profile.
  useEffect(() => {
    if (!entry) navigation.popToTop();
  }, [entry, navigation]);
  if (!entry) return null;

  const { category, outlook } = entry;
  const explanation = outlook.forecast && explainForecast(entry, text, currentPeriod);
  return (
    <Screen title={text.name(category)} back>
      {explanation ? (
        <Headline outlook={outlook} summary={explanation.summary} />
      ) : (
        <Text>{text.t('detail.stoppedBody')}</Text>
      )}
      <History {...entry} />
      {explanation && <Reasons outlook={outlook} steps={explanation.steps} />}
      <Backtest {...entry} />
      <Accuracy {...entry} />
      <AccuracyOverTime {...entry} />
      {explanation && (
        <Section title={text.t('projection.title')}>
          <ProPart pitch={text.t('projection.locked')}>
            <ProjectionTable months={outlook.projection} />
          </ProPart>
        </Section>
      )}
      <ForecastSettings {...entry} />
    </Screen>
  );
}

const styles = StyleSheet.create({ facts: { justifyContent: 'center' } });
