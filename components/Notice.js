// A tinted message in the flow of a screen. Nothing is drawn without a message.
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Announced } from './Announced';
import { Icon } from './Icon';

const KINDS = {
  done: { icon: 'checkmark-circle', tone: 'good', ground: 'goodTint' },
  caution: { icon: 'alert-circle', tone: 'caution', ground: 'cautionTint' },
  error: { icon: 'warning', tone: 'danger', ground: 'dangerTint' },
};

export function Notice({ kind, message }) {
  const { paint } = useTheme();
  if (!message) return null;
  const { icon, tone, ground } = KINDS[kind];
  return (
    <View style={[styles.notice, { backgroundColor: paint(ground) }]}>
      <Icon name={icon} tone={tone} />
      <Announced tone={tone} urgent={kind === 'error'} style={layout.fill}>
        {message}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.sm, borderRadius: radius.row },
});
