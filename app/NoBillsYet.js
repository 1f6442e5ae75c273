// The empty state of a screen that needs bills, with the two ways to get some.
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useText } from '@/context/text';

export function NoBillsYet(props) {
  const { navigate } = useNavigation();
  const { t } = useText();
  return (
    <EmptyState {...props}>
      <Button icon="add" label={t('editor.add')} onPress={() => navigate('BillSheet')} />
      <Button
        kind="soft"
        icon="download-outline"
        label={t('importScreen.title')}
        onPress={() => navigate('Import')}
      />
    </EmptyState>
  );
}
