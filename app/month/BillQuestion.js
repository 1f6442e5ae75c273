// What `questionAbout` asks, with its answers. Leaving it unanswered changes nothing.
import { View } from 'react-native';
import { Announced } from '@/components/Announced';
import { Chip } from '@/components/Chip';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useMonthActions } from '@/hooks/useMonthActions';
import { questionText } from '@/text/month';

/** Under a row that `isMarked`, an unusual month has been put in words already. */
export function BillQuestion({ question, isMarked }) {
  const text = useText();
  const { answersTo } = useMonthActions();
  return (
    <View style={[layout.tight, { alignSelf: 'stretch' }]} testID="bill-question">
      {!(isMarked && question.kind === 'unusual') && (
        <Announced onlyChanges={isMarked}>{questionText(question, text)}</Announced>
      )}
      <View style={layout.wrap}>
        {answersTo(question).map((answer) => (
          <Chip key={answer.label} ground="linkTint" {...answer} />
        ))}
      </View>
    </View>
  );
}
