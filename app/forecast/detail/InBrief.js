// A forecast's scores, and the figures that it and its confidence rest on.
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Working } from '@/components/Working';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { confidenceLabel } from '@/core/forecast/confidence';
import { briefLines, changeFigures } from '@/text/outlook';
import { Change } from '../Change';

const Tile = ({ label, testID, children }) => (
  <Card style={styles.tile} accessible testID={testID}>
    {children}
    <Text variant="caption" tone="muted" style={layout.centered}>
      {label}
    </Text>
  </Card>
);

export function InBrief({ outlook: { forecast, accuracy } }) {
  const text = useText();
  const { t } = text;
  const change = forecast.working.latest && changeFigures(forecast, text);
  const level = t(`confidence.${confidenceLabel(forecast.confidence)}`);
  return (
    <>
      <View style={styles.tiles}>
        <Tile label={t('detail.confidence', { level })} testID="detail-confidence">
          <Text variant="strong">{forecast.confidence}</Text>
        </Tile>
        <Tile label={t(accuracy ? 'accuracy.title' : 'forecast.noAccuracy')}>
          <Text variant="strong">{accuracy?.score ?? '–'}</Text>
        </Tile>
        {change && (
          <Tile label={t(`detail.change.${forecast.direction}`, change)}>
            <Change direction={forecast.direction} variant="strong">
              {change.percent}
            </Change>
          </Tile>
        )}
      </View>
      {/* A fixed bill's sentence has already given all that its figure rests on. */}
      {!forecast.working.charges && (
        <View style={styles.inputs} testID="in-brief">
          <Working lines={briefLines(forecast, text)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  inputs: { padding: space.xs },
});
