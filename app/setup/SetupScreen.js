// The set-up: the household's bills, what is about to change, and next month's total.
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FormScroll } from '@/components/fields/FormScroll';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { space } from '@/constants/theme';
import { TextProvider, useText } from '@/context/text';
import { BillsStep } from './BillsStep';
import { ChangesStep } from './ChangesStep';
import { TotalStep } from './TotalStep';
import { STEPS, useSetup } from './useSetup';

const PAGES = { bills: BillsStep, changes: ChangesStep, total: TotalStep };

export function SetupScreen() {
  const { t, language } = useText();
  const setup = useSetup();
  const { step, number } = setup;
  const Page = PAGES[step];
  return (
    <Screen
      back
      scrolls={false}
      title={t(`setup.titles.${step}`)}
      action={<Hint>{t('setup.stepOf', { number, all: STEPS.length })}</Hint>}
      footer={
        <>
          <Notice kind="error" message={setup.hasShownFault && t('setup.hasFault')} />
          <Button
            label={t(step === 'total' ? 'setup.finish' : 'setup.next')}
            busy={setup.busy}
            onPress={setup.next}
            testID="setup-next"
          />
        </>
      }
    >
      <FormScroll key={step} isReadOnly={step === 'total'} contentContainerStyle={styles.body}>
        <TextProvider language={language} currency={setup.values.currency}>
          <Page setup={setup} />
        </TextProvider>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
