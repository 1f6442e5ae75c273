// What the reader found or assumed about the file as a whole, each with its way to say otherwise.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { totalText } from '@/text/importReport';

function Finding({ kind = 'caution', message, action, onPress }) {
  return (
    <View>
      <Notice kind={kind} message={message} />
      {action && <Button kind="plain" small label={action} onPress={onPress} />}
    </View>
  );
}

export function Findings({ job }) {
  const text = useText();
  const { t } = text;
  const home = useHousehold().profile.currency;
  const { currency, payments, total } = job.preview.reading ?? {};
  return (
    <>
      {job.draft.isRecalled && (
        <Finding
          kind="done"
          message={t('importScreen.recalled')}
          action={t('importScreen.forgetChoices')}
          onPress={job.forgetChoices}
        />
      )}
      {currency && currency !== home && (
        <Finding message={t('importScreen.otherCurrency', { currency, home })} />
      )}
      {payments === 'negative' && (
        <Finding
          message={t('importing.negativePayments')}
          action={t('importScreen.reverseSign')}
          onPress={() => job.remap({ payments: 'positive' })}
        />
      )}
      {total && (
        <Finding kind={total.differing > 0 ? 'caution' : 'done'} message={totalText(total, text)} />
      )}
    </>
  );
}
