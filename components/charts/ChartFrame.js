// What the charts share: a theme, and a frame that measures the width they may use.
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/context/theme';

const HEIGHT = 190;

// The screens mark a tapped bar themselves. The library would also take the grid away.
export const OWN_SELECTION = {
  selectedBar: null,
  selectionAnimation: false,
  tooltip: false,
};

const chartTheme = (colors) => ({
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.track,
  text: colors.text,
  mutedText: colors.muted,
  typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
});

/** `children` gets the props that every chart takes. */
export function ChartFrame({ children }) {
  const { colors } = useTheme();
  const theme = useMemo(() => chartTheme(colors), [colors]);
  const [width, setWidth] = useState(0);
  return (
    <View
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children({ width, height: HEIGHT, theme, xKey: 'period', legend: false })}
    </View>
  );
}
