// One suggestion: its evidence, its answers, and what the chosen one would change.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announced } from '@/components/Announced';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Choices } from '@/components/fields/ChoiceField';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { effectsBetween } from '@/core/forecast/effects';
import { effectsText } from '@/text/outlook';
import { answerLabel, suggestionSentence } from '@/text/suggestions';

export const Question = memo(function Question(props) {
  const { suggestion, answer, before, after, calendar, onChoose } = props;
  const { tintOf } = useTheme();
  const text = useText();
  const { id, category } = suggestion;
  const options = Object.keys(suggestion.options).map((value) => ({
    value,
    label: answerLabel(suggestion, value, text),
    ground: 'ground',
  }));
  return (
    <Card ground={tintOf(category.color)} style={styles.card} testID="suggestion">
      <View style={styles.evidence}>
        <CategoryIcon category={category} size={36} />
        <View style={layout.fill}>
          <Text variant="strong">{text.name(category)}</Text>
          <Text variant="small">{suggestionSentence(suggestion, text)}</Text>
        </View>
      </View>
      <Choices
        label={text.name(category)}
        options={options}
        value={answer}
        onChange={(value) => onChoose(id, value)}
      />
      <Announced onlyChanges variant="small" tone="muted">
        {effectsText(effectsBetween(before, after, calendar), text)}
      </Announced>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, marginBottom: space.sm },
  evidence: { flexDirection: 'row', gap: space.md },
});
