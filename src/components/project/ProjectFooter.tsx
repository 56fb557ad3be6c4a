import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { BLOCK_GAP } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { ExportButton } from './ExportButton';

interface ProjectFooterProps {
  projectId: string;
  onAddSection: () => void;
}

/** Stays on one line where space is short, to leave the height to the list. */
export function ProjectFooter({ projectId, onAddSection }: ProjectFooterProps) {
  const { isCompact } = useContentSize();
  return (
    <View style={styles.row}>
      <Button
        label="Add section"
        icon={isCompact ? undefined : 'add'}
        variant="secondary"
        onPress={onAddSection}
        style={styles.flexible}
      />
      <ExportButton
        projectId={projectId}
        isAbbreviated={isCompact}
        style={!isCompact && styles.flexible}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: BLOCK_GAP },
  flexible: { flex: 1 },
});
