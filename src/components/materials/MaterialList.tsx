import { StyleSheet } from 'react-native';

import { useMaterials } from '@/hooks/useMaterials';
import { useSettings } from '@/hooks/useSettings';
import type { SectionFields } from '@/lib/jobs/types';
import { formatExactLength, formatTapeLength } from '@/lib/length/formatLength';
import { formatCount } from '@/lib/messages/formatCount';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BalusterOrderRow } from './BalusterOrderRow';
import { CutListGroup } from './CutListGroup';
import { TotalsFigures } from './TotalsFigures';

interface MaterialListProps {
  projectName: string;
  sections: SectionFields[];
}

export function MaterialList({ projectName, sections }: MaterialListProps) {
  const { bill, description } = useMaterials(sections);
  const format = useSettings();
  const rails = bill.rails.map(({ lengthMm, count }) => ({
    length: formatTapeLength(lengthMm, format),
    quantity: `${count} top, ${count} bottom`,
  }));
  const posts = bill.posts.map(({ widthMm, count }) => ({
    length: formatExactLength(widthMm, format.units),
    quantity: formatCount(count, 'post'),
  }));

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
      <CutListGroup title="Rails" dimension="long" rows={rails} />
      <CutListGroup title="Posts" dimension="wide" rows={posts} />
      <Text variant="detail" color="mutedText" style={styles.note}>
        Lengths include no spares or waste. A section has two posts, and one more for each repeat.
        Where two sections share a post, lower the post count on one of them.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
