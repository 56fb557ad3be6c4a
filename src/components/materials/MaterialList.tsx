import { StyleSheet } from 'react-native';

import { useMaterials } from '@/hooks/useMaterials';
import type { SectionFields } from '@/lib/jobs/types';
import type { LabeledValue } from '@/lib/messages/types';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BalusterOrderRow } from './BalusterOrderRow';
import { TotalsFigures } from './TotalsFigures';

interface MaterialListProps {
  projectName: string;
  sections: SectionFields[];
}

export function MaterialList({ projectName, sections }: MaterialListProps) {
  const { bill, description } = useMaterials(sections);

  return (
    <>
      <Card variant="result" style={styles.totals}>
        <Text variant="bodyStrong" color="cardText">
          {projectName}
        </Text>
        <TotalsFigures totals={description.totals} />
      </Card>
      {description.notices.map(({ tone, text }) => (
        <Notice key={text} tone={tone}>
          {text}
        </Notice>
      ))}
      {description.balusters.length > 0 && (
        <ListGroup title="Balusters">
          {description.balusters.map((row, index) => (
            <BalusterOrderRow
              key={index}
              description={row}
              style={bill.balusters[index]?.style ?? null}
              hasLength={bill.balusters[index]?.lengthMm !== null}
            />
          ))}
        </ListGroup>
      )}
      <QuantityGroup title="Rails" rows={description.rails} />
      <QuantityGroup title="Posts" rows={description.posts} />
      <Text variant="detail" color="mutedText" style={styles.note}>
        Lengths include no spares or waste. Each section counts one post more than its quantity, so
        set its post count where two sections share a post.
      </Text>
    </>
  );
}

function QuantityGroup({ title, rows }: { title: string; rows: LabeledValue[] }) {
  if (rows.length === 0) return null;
  return (
    <ListGroup title={title}>
      {rows.map(({ label, value }, index) => (
        <ListRow
          key={index}
          accessible
          title={label}
          trailing={<Text variant="heading">{value}</Text>}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
