import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

/** A card of rows with a divider between each two, under an optional title. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

export function GroupTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="detailStrong" color="mutedText" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
