// Something that the user has said, with a button that takes it back.
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';

export const Removable = ({ label, detail, removal, onRemove, testID }) => (
  <Card style={[layout.row, styles.row]} testID={testID}>
    <View style={layout.fill}>
      <Text variant="label">{label}</Text>
      {detail && <Hint numberOfLines={2}>{detail}</Hint>}
    </View>
    <IconButton icon="close-circle-outline" tone="muted" label={removal} onPress={onRemove} />
  </Card>
);

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.row,
  },
});
