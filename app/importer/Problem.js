// Why a file cannot be imported as it stands, with the answers where one tap settles it.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { SelectField } from '@/components/fields/SelectField';
import { Notice } from '@/components/Notice';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { questionIn } from '@/transfer/import';

const MOST_BUTTONS = 4;
const DECIMAL_NAMES = { '.': 'dot', ',': 'comma' };

/** An answer to one of the reader's questions, in words. Years and currencies are their own. */
export function answerLabel(choice, answer, t) {
  if (choice === 'encoding') return t(`importScreen.encodings.${answer}`);
  if (choice === 'order') return t(`importScreen.orders.${answer}`);
  return choice === 'decimal' ? t(`importScreen.${DECIMAL_NAMES[answer]}`) : String(answer);
}

/** A picker for one of many answers, such as years. */
export function AnswerPicker({ choice, answers, value, onChange }) {
  const { t } = useText();
  const options = answers.map((answer) => ({ value: String(answer), label: String(answer) }));
  return (
    <SelectField
      label={t(`importScreen.${choice}`)}
      options={value ? options : [{ value: '', label: t('importScreen.pickOne') }, ...options]}
      value={String(value ?? '')}
      onChange={(chosen) => onChange(answers.find((answer) => String(answer) === chosen))}
    />
  );
}

function Answers({ job, choice, answers }) {
  const { t } = useText();
  const onChange = (answer) =>
    choice === 'encoding' ? job.decodeAs(answer) : job.remap({ [choice]: answer });
  if (answers.length > MOST_BUTTONS) return <AnswerPicker {...{ choice, answers, onChange }} />;
  return (
    <View style={layout.wrap}>
      {answers.map((answer) => (
        <Button
          key={answer}
          small
          label={answerLabel(choice, answer, t)}
          style={layout.grow}
          testID="import-answer"
          onPress={() => onChange(answer)}
        />
      ))}
    </View>
  );
}

export function Problem({ job, problem }) {
  const text = useText();
  if (!problem) return null;
  const question = questionIn(problem);
  const isRequest = question || /^importing\.need/.test(problem.code);
  return (
    <>
      <Notice
        kind={isRequest ? 'caution' : 'error'}
        message={text.error(problem, 'importScreen.readFailed')}
      />
      {question && <Answers job={job} {...question} />}
    </>
  );
}
