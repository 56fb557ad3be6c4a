import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import type { Project } from '@/lib/jobs/types';
import { SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { RecordTitle } from '../ui/RecordTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ProjectInfo({ project: { name, clientName, siteAddress } }: { project: Project }) {
  const styles = useStyles();
  const router = useRouter();

  return (
    <View>
      <RecordTitle>{name}</RecordTitle>
      <View style={styles.details}>
        {clientName !== '' && (
          <Touchable
            aria-label={`All projects for ${clientName}`}
            onPress={() => router.navigate({ pathname: '/clients', params: { name: clientName } })}
            style={[styles.detail, styles.client]}
          >
            <Icon name="person-outline" size={16} />
            <Text variant="detailStrong" style={styles.text}>
              {clientName}
            </Text>
            <Icon name="chevron-forward" size={14} />
          </Touchable>
        )}
        {siteAddress !== '' && (
          <View style={styles.detail}>
            <Icon name="location-outline" size={16} color="mutedText" />
            <Text selectable variant="detail" color="mutedText" style={styles.text}>
              {siteAddress}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ minTouchSize }) => ({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  detail: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 2,
  },
  client: { minHeight: minTouchSize, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
}));
