// Backs up everything to one file, or replaces everything from one.
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Stage } from '@/components/Stage';
import { useText } from '@/context/text';
import { useBackup } from './useBackup';
import { useLastBackup } from './useLastBackup';

export function BackupScreen() {
  const { t } = useText();
  const backup = useBackup();
  const lastBackup = useLastBackup();
  return (
    <Screen title={t('backupScreen.title')} back>
      <Card>
        <Text variant="strong" testID="last-backup">
          {lastBackup ?? ' '}
        </Text>
        <Text variant="small">{t('backupScreen.backUpHint')}</Text>
        <Button
          icon="archive-outline"
          label={t('backupScreen.backUp')}
          busy={backup.isBackingUp}
          onPress={backup.backUp}
        />
        <Stage stage={backup.backUpStage} />
      </Card>
      <Card>
        <Text variant="small">{t('backupScreen.restoreHint')}</Text>
        <Button
          kind="soft"
          icon="folder-open-outline"
          label={t('backupScreen.restore')}
          busy={backup.isRestoring}
          onPress={backup.restore}
        />
        <Stage stage={backup.restoreStage} />
        <Notice kind="error" message={backup.failure} />
      </Card>
    </Screen>
  );
}
