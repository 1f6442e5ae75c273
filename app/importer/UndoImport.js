// The button that takes the last import back. Nothing is drawn when there is none.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useImportUndo } from './useImportUndo';

export function UndoImport({ showsFile, onUndone }) {
  const { t, date } = useText();
  const { last, busy, undo } = useImportUndo(onUndone);
  if (!last) return null;
  const facts = `${t('common.bills', { count: last.count })} · ${date(new Date(last.createdAt))}`;
  return (
    <View>
      <Button
        kind="plain"
        icon="arrow-undo-outline"
        label={t('importScreen.undo.label')}
        busy={busy}
        testID="import-undo"
        onPress={undo}
      />
      {showsFile && <Hint style={layout.centered}>{`${last.fileName}\n${facts}`}</Hint>}
    </View>
  );
}
