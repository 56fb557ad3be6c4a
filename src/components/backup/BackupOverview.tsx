import { StyleSheet } from 'react-native';

import { useBackUp } from '@/hooks/useBackUp';
import { useContentSize } from '@/hooks/useContentSize';
import { SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BackupStatus } from './BackupStatus';

interface BackupOverviewProps {
  /** Why the last chosen file was rejected. */
  errorMessage?: string;
  isReading: boolean;
  onChooseFile: () => void;
}

export function BackupOverview({ errorMessage, isReading, onChooseFile }: BackupOverviewProps) {
  const { shareBackup, isPending: isBackingUp } = useBackUp();
  const { isCompact } = useContentSize();

  return (
    <>
      <BackupStatus />
      <Card style={styles.card}>
        <Text role="heading" variant="heading">
          Keep a copy off this phone
        </Text>
        <Text variant="detail" color="mutedText">
          One file holds your projects, custom styles and rules, branding and settings. Email it to
          yourself, or save it to a drive.
        </Text>
        <Button
          label={isBackingUp ? 'Backing up…' : 'Back up now'}
          icon="share-outline"
          isBusy={isBackingUp}
          isDisabled={isReading}
          onPress={shareBackup}
          style={styles.button}
        />
      </Card>
      <Card style={styles.card}>
        <Text role="heading" variant="heading">
          Restore from a backup
        </Text>
        {errorMessage === undefined ? (
          <Text variant="detail" color="mutedText">
            Adds what is missing, and never deletes or overwrites. You see what will change first.
          </Text>
        ) : (
          <Notice tone="error">{errorMessage}</Notice>
        )}
        <Button
          label={isReading ? 'Checking the file…' : 'Choose a backup file'}
          icon={isCompact ? undefined : 'folder-open-outline'}
          variant="secondary"
          isBusy={isReading}
          isDisabled={isBackingUp}
          onPress={onChooseFile}
          style={styles.button}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  button: { marginTop: SPACING.xs },
});
