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

const ACCESSIBILITY_ACTIONS = [
  { name: 'showMenu', label: 'More actions' },
  { name: 'delete', label: 'Delete' },
];

export function ProjectCard({ project, actions, onPress }: ProjectCardProps) {
  const { isCompact } = useContentSize();
  const { subtitle, counts, badge } = describeProject(project);
  const date = formatRelativeDate(project.updatedAt, useStartOfToday());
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
        <View style={[styles.row, isCompact && styles.wrappingRow]}>
          <Text variant="heading" numberOfLines={isCompact ? 3 : 2} style={styles.shrinking}>
            {project.name}
          </Text>
          {badge && <StatusBadge {...badge} />}
        </View>
        {subtitle !== '' && (
          <Text variant="detail" color="mutedText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        <View style={[styles.row, styles.wrappingRow, styles.footer]}>
          <Text variant="detailStrong" style={styles.shrinking}>
            {counts}
          </Text>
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
    rowGap: 2,
  },
  wrappingRow: { flexWrap: 'wrap' },
  footer: { marginTop: SPACING.xs },
  shrinking: { flexShrink: 1 },
});
