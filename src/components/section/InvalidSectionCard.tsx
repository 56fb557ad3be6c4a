import { StyleSheet } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { describePending } from '@/lib/draft/describePending';
import type { LayoutError } from '@/lib/layout/errors';
import { describeLayoutError } from '@/lib/messages/describeLayoutError';
import { SPACING } from '@/lib/theme/metrics';

import { ResultHeadline } from '../result/ResultHeadline';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

/** Stands in for the result of a saved section that has none. */
export function InvalidSectionCard({ error, onEdit }: { error: LayoutError; onEdit: () => void }) {
  const format = useSettings();
  return (
    <Card variant="result" style={styles.card}>
      <ResultHeadline
        badge={<StatusBadge status="invalid" variant="large" />}
        title={describePending({ state: 'invalid', field: error.field, errors: {} })}
        detail={describeLayoutError(error, format)}
      />
      <Text variant="detail" color="cardMutedText">
        This section’s baluster style or code rule has changed. Until you fix it, it has no marks
        and is left out of the material totals.
      </Text>
      <Button label="Edit section" icon="create-outline" onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
