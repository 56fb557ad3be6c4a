import { StyleSheet } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import { describeResult } from '@/lib/messages/describeResult';
import { BLOCK_GAP } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { ResultSummary } from './ResultSummary';

/** A saved result, with no step buttons. */
export function ResultCard({ layout }: { layout: EvaluatedLayout }) {
  const description = describeResult(layout, useSettings());
  return (
    <Card variant="result" style={styles.card}>
      <ResultSummary layout={layout} description={description} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: BLOCK_GAP } });
