import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useContentSize } from '@/hooks/useContentSize';
import { useSectionLayout } from '@/hooks/useSectionLayout';
import { useSettings } from '@/hooks/useSettings';
import type { SavedSection } from '@/lib/jobs/types';
import { describePassCaveat } from '@/lib/messages/describePassCaveat';
import { describeSectionSummary } from '@/lib/messages/describeProject';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SectionThumbnail } from './SectionThumbnail';
import { SectionTitle } from './SectionTitle';

interface SectionRowProps {
  section: SavedSection;
  /** The list is virtualized, so each row draws its own part of the card. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onShowMenu: () => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'showMenu', label: 'More actions' }];

export function SectionRow({ section, isFirst, isLast, onPress, onShowMenu }: SectionRowProps) {
  const styles = useStyles();
  const { isCompact } = useContentSize();
  const layout = useSectionLayout(section);
  const format = useSettings();
  const summary = describeSectionSummary(layout, section.quantity, format);
  const caveat = describePassCaveat(layout, format);
  const status = layout?.result.status ?? 'invalid';
  const badge = <StatusBadge status={status} />;
  const quantityLabel = section.quantity > 1 && `quantity ${section.quantity}`;

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <Touchable
        aria-label={[section.label, quantityLabel, summary, caveat, status]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onShowMenu}
        onPress={onPress}
        onLongPress={onShowMenu}
        style={styles.row}
      >
        <SectionThumbnail layout={layout} />
        <View style={styles.text}>
          <SectionTitle section={section} />
          <Text variant="detail" color="mutedText">
            {summary}
          </Text>
          {caveat !== null && (
            <Text variant="label" color="warningText">
              {caveat}
            </Text>
          )}
          {isCompact && <View style={styles.stackedBadge}>{badge}</View>}
        </View>
        {!isCompact && badge}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth }) => ({
  frame: {
    borderWidth,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    borderTopWidth: borderWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastFrame: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  stackedBadge: { alignItems: 'flex-start', marginTop: SPACING.xs },
}));
