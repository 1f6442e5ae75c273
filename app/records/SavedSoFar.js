// What became of the bills before this one, while "Save and add another" keeps the editor open.
import { StyleSheet, View } from 'react-native';
import { Announced } from '@/components/Announced';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { questionAbout } from '@/core/month/questions';
import { BillQuestion } from '../month/BillQuestion';

const Line = ({ icon, tone, message, children }) => (
  <View style={layout.row} testID="bill-receipt">
    <Icon name={icon} size={16} tone={tone} />
    <Announced variant="caption" tone={tone} style={layout.fill}>
      {message}
    </Announced>
    {children}
  </View>
);

export function SavedSoFar({ saving: { queued, describe, retry } }) {
  const { t } = useText();
  const { categoriesById, currentPeriod } = useHousehold();
  const last = queued.at(-1);
  const asked = last?.question && categoriesById.get(last.bill.categoryId);
  const question = asked && questionAbout(asked, last.question.period, currentPeriod);
  // A card keeps the question with the saved bill, and apart from the one being typed.
  const Frame = question ? Card : View;
  return (
    <>
      {last?.state === 'saving' && (
        <Line icon="time-outline" tone="muted" message={t('editor.saving', describe(last.draft))} />
      )}
      {last?.state === 'stored' && (
        <Frame style={question && styles.asking}>
          <Line icon="checkmark-circle" tone="good" message={last.receipt} />
          {question && <BillQuestion question={question} />}
        </Frame>
      )}
      {queued.map(
        ({ draft, state }, at) =>
          state === 'failed' && (
            <Line
              key={at}
              icon="warning"
              tone="danger"
              message={t('editor.notSaved', describe(draft))}
            >
              <Button kind="danger" small label={t('common.retry')} onPress={() => retry(draft)} />
            </Line>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ asking: { padding: space.sm } });
