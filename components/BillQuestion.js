// A question that a bill has raised, with its answers. Leaving it unanswered changes nothing.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useAnswers } from '@/hooks/useAnswers';
import { questionText } from '@/text/questions';
import { Announced } from './Announced';
import { Chip } from './Chip';

/** In a list, it `isQuiet`: a screen reader says it only when it changes. */
export function BillQuestion({ question, isQuiet }) {
  const text = useText();
  const answersTo = useAnswers();
  return (
    <View style={[layout.tight, { alignSelf: 'stretch' }]} testID="bill-question">
      <Announced onlyChanges={isQuiet}>{questionText(question, text)}</Announced>
      <View style={layout.wrap}>
        {answersTo(question).map(({ name, ...answer }) => (
          <Chip key={name} ground="linkTint" {...answer} />
        ))}
      </View>
    </View>
  );
}
