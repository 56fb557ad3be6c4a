import { StyleSheet, View } from 'react-native';

import type { ExportChoices } from '@/hooks/useExportChoices';
import { usePacketPreview } from '@/hooks/usePacket';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';
import { useSettings } from '@/hooks/useSettings';
import { describeSelection, PAPER_NAMES } from '@/lib/messages/describeExport';
import { formatCount } from '@/lib/messages/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import { useServices } from '@/providers/ServicesProvider';

import { LoadingState, ReadErrorState } from '../ui/QueryStates';
import { Text } from '../ui/Text';
import { PreviewHint } from './PreviewHint';
import { ProblemNotice } from './ProblemNotice';

interface PacketPreviewProps extends ProjectWithSections {
  choices: ExportChoices;
}

export function PacketPreview({ project, sections, choices }: PacketPreviewProps) {
  const { HtmlPreview } = useServices();
  const { paperSize } = useSettings();
  const packet = usePacketPreview(project, choices);

  if (packet.isPending) return <LoadingState />;
  if (packet.isError) return <ReadErrorState onRetry={packet.refetch} />;

  const summary = [
    formatCount(packet.data.pageCount, 'page'),
    PAPER_NAMES[paperSize],
    describeSelection(choices.selectedSections.length, sections.length),
  ].join(' · ');

  return (
    <>
      <View style={styles.details}>
        <ProblemNotice sections={choices.selectedSections} />
        <View style={styles.caption}>
          <Text variant="detailStrong">{summary}</Text>
          <PreviewHint isBrandingIncluded={choices.includeBranding} />
        </View>
      </View>
      <View style={styles.pages}>
        <HtmlPreview html={packet.data.html} accessibilityLabel="PDF preview" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  pages: { flex: 1 },
});
