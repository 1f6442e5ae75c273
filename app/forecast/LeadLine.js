// One tinted line that leads to something which needs the user's eye.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useQuestionCount } from './useAfterDrawing';

export function LeadLine({ icon, tone, ground, label, detail, ...props }) {
  return (
    <Card ground={ground} style={[layout.row, styles.line]} {...props}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" tone={tone}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Card>
  );
}

/** Stands for a home's `count` of open questions. The `home` is named where there are several. */
export function QuestionsLine({ count, home, onPress }) {
  const text = useText();
  if (count === 0) return null;
  return (
    <LeadLine
      icon="help-circle"
      tone="link"
      ground="linkTint"
      label={text.t('check.line', { count })}
      detail={home && text.name(home)}
      onPress={onPress}
      testID="check-line"
    />
  );
}

/** Leads to "Check your bills" while any question is open. */
export function CheckLine() {
  const { navigate } = useNavigation();
  return <QuestionsLine count={useQuestionCount()} onPress={() => navigate('Check')} />;
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.row },
});
