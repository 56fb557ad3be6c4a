import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { useExportChoices } from '@/hooks/useExportChoices';
import { usePacketExport } from '@/hooks/usePacketExport';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ExportOptions } from './ExportOptions';
import { PacketPreview } from './PacketPreview';

const VIEW_SEGMENTS = [
  { value: 'preview', label: 'Preview' },
  { value: 'options', label: 'Options' },
] as const;

export function PacketExport({ project, sections }: ProjectWithSections) {
  const [view, setView] = useState<'preview' | 'options'>('preview');
  const choices = useExportChoices(sections);
  const { pendingTask, sharePacket, printPacket } = usePacketExport(project, choices);
  const { isCompact } = useContentSize();
  const hasSelection = choices.selectedSections.length > 0;

  const header = (
    <ScreenHeader title="Export PDF" exit="back">
      <Button
        label="Print"
        icon={isCompact ? undefined : 'print-outline'}
        variant="secondary"
        shape="pill"
        isBusy={pendingTask === 'print'}
        isDisabled={!hasSelection || pendingTask === 'save'}
        onPress={printPacket}
      />
    </ScreenHeader>
  );
  const footer = (
    <Button
      label={pendingTask === 'save' ? 'Making the PDF…' : 'Share PDF'}
      icon="share-outline"
      isBusy={pendingTask === 'save'}
      isDisabled={!hasSelection || pendingTask === 'print'}
      onPress={sharePacket}
    />
  );

  return (
    <Screen presentation="stack" header={header} footer={footer} isScrollable={false}>
      <SegmentedControl
        accessibilityLabel="View"
        segments={VIEW_SEGMENTS}
        value={view}
        onChange={setView}
        style={styles.viewControl}
      />
      {view === 'options' && <ExportOptions sections={sections} choices={choices} />}
      {view === 'preview' && hasSelection && (
        <PacketPreview project={project} sections={sections} choices={choices} />
      )}
      {view === 'preview' && !hasSelection && (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="document-outline"
            title="No sections chosen"
            message="A PDF needs at least one."
          >
            <Button
              label="Choose sections"
              variant="secondary"
              onPress={() => setView('options')}
            />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { marginHorizontal: SPACING.lg, marginBottom: BLOCK_GAP },
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
