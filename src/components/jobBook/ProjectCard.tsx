import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import type { ProjectActions } from '@/hooks/useProjectActions';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import type { ProjectSummary } from '@/lib/jobs/types';
import { describeProject } from '@/lib/messages/describeProject';
import { formatRelativeDate } from '@/lib/messages/formatRelativeDate';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ProjectCardProps {
  project: ProjectSummary;
  actions: ProjectActions;
  onPress: () => void;
}

/** Below this width, at normal text size, a badge beside the name would break its words. */
const MIN_TITLE_ROW_WIDTH = 260;

const ACCESSIBILITY_ACTIONS = [
  { name: 'showMenu', label: 'More actions' },
  { name: 'delete', label: 'Delete' },
];

export function ProjectCard({ project, actions, onPress }: ProjectCardProps) {
  const { isCompact, contentWidth, textScale } = useContentSize();
  const isBadgeInFooter = contentWidth / textScale < MIN_TITLE_ROW_WIDTH;
  const { subtitle, counts, badge } = describeProject(project);
  const date = formatRelativeDate(project.updatedAt, useStartOfToday());
  const statusBadge = badge && <StatusBadge {...badge} />;
  const labelParts = [project.name, subtitle, counts, badge?.label, `updated ${date}`];

  function showMenu() {
    actions.showProjectMenu(project, {
      label: 'Edit project',
      icon: 'create-outline',
      onSelect: () => actions.editProject(project.id),
    });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'delete') void actions.confirmAndDeleteProject(project);
    else showMenu();
  }

  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        onLongPress={showMenu}
        style={styles.content}
      >
        <View style={styles.row}>
          <Text variant="heading" numberOfLines={isCompact ? 3 : 2} style={styles.shrinking}>
            {project.name}
          </Text>
          {!isBadgeInFooter && statusBadge}
        </View>
        {subtitle !== '' && (
          <Text variant="detail" color="mutedText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        <View style={[styles.row, styles.footer]}>
          <Text
            variant="detailStrong"
            style={isBadgeInFooter ? styles.fullWidth : styles.shrinking}
          >
            {counts}
          </Text>
          {isBadgeInFooter && statusBadge}
          <Text variant="detail" color="mutedText">
            {date}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: 6,
  },
  footer: { flexWrap: 'wrap', alignItems: 'center', marginTop: SPACING.xs },
  fullWidth: { width: '100%' },
  shrinking: { flexShrink: 1 },
});
