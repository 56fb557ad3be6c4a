import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

export function ParagraphGroup({ title, paragraphs }: { title: string; paragraphs: string[] }) {
  return (
    <ListGroup title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
