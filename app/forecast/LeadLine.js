// One tinted line that leads to something which needs the user's eye.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useQuestionCount } from './useAfterDrawing';

export function LeadLine({ icon, tone, ground, label, ...props }) {
  return (
    <Card ground={ground} style={[layout.row, styles.line]} {...props}>
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} style={layout.fill}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Card>
  );
}

/** Leads to "Check your bills" while any question is open. */
export function CheckLine() {
  const count = useQuestionCount();
  const { navigate } = useNavigation();
  const { t } = useText();
  if (count === 0) return null;
  return (
    <LeadLine
      icon="help-circle"
      tone="link"
      ground="linkTint"
      label={t('check.line', { count })}
      onPress={() => navigate('Check')}
      testID="check-line"
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.row },
});
