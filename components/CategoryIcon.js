// A category's icon on a rounded square of its colour. `category` needs `{ name, color, icon? }`.
import { StyleSheet, View } from 'react-native';
import { iconOf } from '@/constants/categoryIcons';
import { Icon } from './Icon';

export function CategoryIcon({ category, size = 40, icon = iconOf(category) }) {
  const square = { width: size, height: size, borderRadius: 0.3 * size };
  return (
    <View style={[styles.square, square, { backgroundColor: category.color }]}>
      <Icon name={icon} size={Math.round(0.55 * size)} tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
