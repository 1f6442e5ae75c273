// "New price, or just this once?" Leaving it unanswered changes nothing.
import { View } from 'react-native';
import { Announced } from '@/components/Announced';
import { Chip } from '@/components/Chip';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useMonthActions } from '@/hooks/useMonthActions';
import { priceQuestionText } from '@/text/month';

export function PriceQuestion({ question, ground = 'linkTint' }) {
  const text = useText();
  const { answersTo } = useMonthActions();
  return (
    <View style={[layout.tight, { alignSelf: 'stretch' }]} testID="price-question">
      <Announced>{priceQuestionText(question, text)}</Announced>
      <View style={layout.wrap}>
        {answersTo(question).map((answer) => (
          <Chip key={answer.label} ground={ground} {...answer} />
        ))}
      </View>
    </View>
  );
}
