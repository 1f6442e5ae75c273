// A category's one-off bills, newest first and a few at a time.
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Screen';
import { useText } from '@/context/text';
import { isOneOff } from '@/core/plan/ledger';
import { patchForUsual } from '@/core/plan/patches';
import { usePlanChange } from '@/hooks/usePlanChange';
import { Removable } from './Removable';

const AT_A_TIME = 10;

export function OneOffs({ category }) {
  const text = useText();
  const { t } = text;
  const change = usePlanChange();
  const [count, setCount] = useState(AT_A_TIME);
  const bills = category.bills.filter(isOneOff).reverse();
  if (bills.length === 0) return null;
  return (
    <Section title={t('about.oneOffs')}>
      {bills.slice(0, count).map((bill) => {
        const period = text.period(bill.period);
        const remarks = [t(`editor.roles.${bill.role}`), bill.note && text.isolate(bill.note)];
        return (
          <Removable
            key={bill.id}
            label={`${text.money(bill.amountMinor)} · ${period}`}
            detail={remarks.filter(Boolean).join(' · ')}
            removal={t('about.removeOneOff', { period })}
            onRemove={() =>
              change(
                category,
                (stored) => patchForUsual(stored.category, bill),
                t('about.oneOffRemoved'),
              )
            }
            testID="one-off"
          />
        );
      })}
      {bills.length > count && (
        <Button
          kind="plain"
          small
          label={t('detail.earlier')}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </Section>
  );
}
