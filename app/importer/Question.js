// What the reader is not sure of, with the answers where one tap settles it.
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/fields/TextField';
import { Section } from '@/components/Screen';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { nameFault } from '@/core/names';
import { placeText } from '@/text/importReport';
import { answerLabel, YearPicker } from './FormatChoices';
import { MoreList } from './MoreList';

const MOST_BUTTONS = 4;
const FIRST_CHIPS = 8;

export function Answers({ doubt: { kind, answers }, onAnswer }) {
  const text = useText();
  const hasMany = kind === 'firstYear';
  const likeliest = hasMany ? answers.slice(0, MOST_BUTTONS).sort() : answers;
  return (
    <>
      <View style={layout.wrap}>
        {likeliest.map((answer) => (
          <Button
            key={answer}
            small
            label={answerLabel(kind, answer, text)}
            style={layout.grow}
            testID="import-answer"
            onPress={() => onAnswer(answer)}
          />
        ))}
      </View>
      {hasMany && (
        <YearPicker label={text.t('importScreen.otherYear')} years={answers} onChange={onAnswer} />
      )}
    </>
  );
}

// The job that a tick gives to a column in doubt.
const TICKED_JOB = { columns: 'bill', dates: 'date', labels: 'category' };

function ColumnTicks({ job, doubt: { kind, details } }) {
  const text = useText();
  const jobs = { ...job.preview.reading.jobs, ...job.draft.choices.jobs };
  function tick(place) {
    const isTicked = jobs[place.column] === TICKED_JOB[kind];
    return (
      <Chip
        key={place.column}
        role="checkbox"
        icon={isTicked ? 'checkbox' : 'square-outline'}
        label={place.name || placeText(place, text)}
        selected={isTicked}
        testID="import-tick"
        onPress={() => job.giveJob(place.column, isTicked ? 'skip' : TICKED_JOB[kind])}
      />
    );
  }
  return (
    <View style={layout.wrap}>
      <MoreList items={details.places} first={FIRST_CHIPS}>
        {tick}
      </MoreList>
    </View>
  );
}

function NameAnswers({ onAnswer }) {
  const text = useText();
  const { categories } = useHousehold();
  const [typed, setTyped] = useState('');
  const fault = nameFault(typed, MAX_CATEGORY_NAME_LENGTH);
  const submit = () => !fault && onAnswer(typed);
  return (
    <>
      <View style={layout.wrap}>
        <MoreList items={categories} first={FIRST_CHIPS}>
          {(each) => (
            <Chip
              key={each.id}
              label={text.name(each)}
              testID="import-answer"
              onPress={() => onAnswer(each.name)}
            />
          )}
        </MoreList>
      </View>
      <TextField
        label={text.t('importScreen.newCategoryName')}
        value={typed}
        error={typed && fault ? text.t(`categoryName.${fault}`) : undefined}
        onChange={setTyped}
        onSubmitEditing={submit}
      >
        {!fault && <Button small label={text.t('importScreen.useName')} onPress={submit} />}
      </TextField>
    </>
  );
}

function Ways({ job, doubt }) {
  const { kind, details, answers } = doubt;
  if (answers)
    return <Answers doubt={doubt} onAnswer={(answer) => job.choose({ [kind]: answer })} />;
  if (details.places) return <ColumnTicks job={job} doubt={doubt} />;
  if (kind !== 'name') return null;
  return <NameAnswers key={details.key} onAnswer={(name) => job.refile({ [details.key]: name })} />;
}

export function Question({ job, doubts }) {
  const text = useText();
  const title = text.t(`importScreen.questions.${doubts[0].kind}`);
  return (
    <Section title={title} style={{ marginTop: 0 }} testID="import-question">
      {doubts.map((doubt) => (
        <View key={doubt.kind} style={layout.close}>
          <Text role="alert" variant="small" tone="muted">
            {/* The ticks name the columns. */}
            {doubt.kind === 'columns' ? text.t('importScreen.tickColumns') : text.error(doubt)}
          </Text>
          <Ways job={job} doubt={doubt} />
        </View>
      ))}
    </Section>
  );
}
