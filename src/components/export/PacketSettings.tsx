import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useBranding } from '@/hooks/useBranding';
import type { ExportChoices } from '@/hooks/useExportChoices';
import { useSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { updateSettings } from '@/lib/database/settings';
import { describeBranding, PAPER_NAMES } from '@/lib/messages/describeExport';
import { BLOCK_GAP } from '@/lib/theme/metrics';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const PAPER_SEGMENTS = [
  { value: 'letter', label: PAPER_NAMES.letter },
  { value: 'a4', label: PAPER_NAMES.a4 },
] as const;

export function PacketSettings({ choices }: { choices: ExportChoices }) {
  const router = useRouter();
  const { paperSize } = useSettings();
  const { data: branding } = useBranding();
  const { runWrite: saveSettings } = useWrite(updateSettings);

  return (
    <ListGroup>
      <View style={styles.paperRow}>
        <Text variant="bodyStrong" style={styles.paperLabel}>
          Paper
        </Text>
        <SegmentedControl
          accessibilityLabel="Paper"
          segments={PAPER_SEGMENTS}
          value={paperSize}
          onChange={(value) => saveSettings({ paperSize: value })}
          style={styles.paperControl}
        />
      </View>
      <SwitchRow
        title="Include notes"
        value={choices.includeNotes}
        onChange={choices.setIncludeNotes}
      />
      <SwitchRow
        title="Include branding"
        value={choices.includeBranding}
        onChange={choices.setIncludeBranding}
      />
      <ListRow
        title="Edit branding"
        detail={branding && describeBranding(branding)}
        onPress={() => router.navigate('/branding')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  paperRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BLOCK_GAP,
    paddingHorizontal: 14,
    paddingVertical: BLOCK_GAP,
  },
  paperLabel: { flexGrow: 1 },
  paperControl: { width: '60%' },
});
