import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import type { MarkReference } from '@/lib/layout/inputs';
import { describeMarks, MARK_REFERENCE_LABELS } from '@/lib/messages/describeMarks';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { memoizeControl } from '../ui/memoizeControl';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { MarkGrid } from './MarkGrid';

interface TapeMarksProps {
  layout: EvaluatedLayout;
  balusterHeightMm?: number | null;
  onChangeReference: (markReference: MarkReference) => void;
  onPressMark: (index: number) => void;
}

const REFERENCE_SEGMENTS = (['nearEdge', 'center', 'farEdge'] as const).map((value) => ({
  value,
  label: MARK_REFERENCE_LABELS[value],
}));

export const TapeMarks = memoizeControl(function TapeMarks({
  layout,
  balusterHeightMm = null,
  onChangeReference,
  onPressMark,
}: TapeMarksProps) {
  const description = describeMarks(layout, useSettings(), balusterHeightMm);
  const { marks, originLabel, firstCenter, stepNotice, spacerNotice, emptyReason } = description;

  return (
    <View style={styles.container}>
      <View>
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            Tape marks
          </Text>
          {firstCenter !== null && (
            <Text variant="detail" color="mutedText">{`First center ${firstCenter}`}</Text>
          )}
        </View>
        <Text variant="detail" color="mutedText">{`Measured ${originLabel}`}</Text>
      </View>
      <SegmentedControl
        accessibilityLabel="Mark to"
        segments={REFERENCE_SEGMENTS}
        value={layout.result.inputs.markReference}
        onChange={onChangeReference}
      />
      {stepNotice !== null && <Notice tone="info">{stepNotice}</Notice>}
      {emptyReason !== null && <Notice tone="info">{emptyReason}</Notice>}
      {marks.length > 0 && <MarkGrid marks={marks} onPressMark={onPressMark} />}
      {spacerNotice !== null && <Notice tone="warning">{spacerNotice}</Notice>}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: BLOCK_GAP, marginTop: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
