// Merges a category into another, once it has said what that will do.
import { Sheet } from '@/components/Sheet';
import { useText } from '@/context/text';
import { mergeCategories } from '@/storage/regroup';
import { ofCategory } from '../ofCategory';
import { Confirm, OtherCategory, Preview } from './Parts';
import { useRegroup } from './useRegroup';

function MergeForm({ category }) {
  const { t } = useText();
  const form = useRegroup(category, { job: mergeCategories, doneKey: 'regroup.merged' });
  const leadKey = category.billCount > 0 ? 'regroup.merges' : 'regroup.mergesEmpty';
  return (
    <Sheet
      title={t('regroup.mergeTitle', { name: form.names.from })}
      footer={<Confirm label={t('regroup.merge')} form={form} />}
    >
      <OtherCategory label={t('regroup.mergeInto')} form={form} />
      <Preview leadKey={leadKey} form={form} />
    </Sheet>
  );
}

export const MergeSheet = ofCategory(MergeForm);
