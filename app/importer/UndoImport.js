// The button that takes the last import back. Nothing is drawn when there is none.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';

export function UndoImport({ job: { lastImport: last, isUndoing, undo }, showsFile }) {
  const { t, date } = useText();
  if (!last) return null;
  const facts = `${t('common.bills', { count: last.count || last.replacedCount })} · ${date(new Date(last.createdAt))}`;
  return (
    <View>
      <Button
        kind="plain"
        icon="arrow-undo-outline"
        label={t('importScreen.undo.label')}
        busy={isUndoing}
        testID="import-undo"
        onPress={undo}
      />
      {showsFile && <Hint style={layout.centered}>{`${last.fileName}\n${facts}`}</Hint>}
    </View>
  );
}
