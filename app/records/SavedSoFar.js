// What became of the bills before this one, while "Save and add another" keeps the editor open.
import { StyleSheet, View } from 'react-native';
import { Announced } from '@/components/Announced';
import { BillQuestion } from '@/components/BillQuestion';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { planOf } from '@/core/plan/plan';
import { isAboutBill, questionFor } from '@/core/questions';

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
  const { categoriesById, forecast } = useHousehold();
  const last = queued.at(-1);
  const category = last?.question && categoriesById.get(last.bill.categoryId);
  const asked = category && questionFor(planOf(category, forecast.calendar), forecast.calendar);
  const question = asked && isAboutBill(asked, last.bill) ? asked : null;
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
