// What the charts share: a theme, and a frame that measures the width they may use.
import { useState } from 'react';
import { View } from 'react-native';
import { colors, fonts } from '@/constants/theme';

const HEIGHT = 190;

const THEME = {
  background: colors.ground,
  plotBackground: colors.ground,
  grid: colors.line,
  text: colors.text,
  mutedText: colors.muted,
  typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
};

/** `children` gets the props that every chart takes. */
export function ChartFrame({ children }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 &&
        children({ width, height: HEIGHT, theme: THEME, xKey: 'period', legend: false })}
    </View>
  );
}
