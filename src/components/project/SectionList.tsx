import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';
import { useSectionMenu } from '@/hooks/useSectionMenu';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { NotesGroup } from './NotesGroup';
import { SectionRow } from './SectionRow';

interface SectionListProps extends ProjectWithSections {
  /** Scrolls with the list, above its title. */
  header: ReactNode;
  onSplitRun: () => void;
}

export function SectionList({ project, sections, header, onSplitRun }: SectionListProps) {
  const styles = useStyles();
  const router = useRouter();
  const showSectionMenu = useSectionMenu();

  const openSection = (sectionId: string) =>
    router.navigate({ pathname: '/sections/[sectionId]', params: { sectionId } });
  const openReorder = () =>
    router.navigate({
      pathname: '/projects/[projectId]/reorder',
      params: { projectId: project.id },
    });

  return (
    <FlashList
      data={sections}
      keyExtractor={(section) => section.id}
      renderItem={({ item, index }) => (
        <SectionRow
          section={item}
          isFirst={index === 0}
          isLast={index === sections.length - 1}
          onPress={() => openSection(item.id)}
          onShowMenu={() => showSectionMenu(item)}
        />
      )}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{header}</View>
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading">
              Sections
            </Text>
            {sections.length > 1 && <TextButton label="Reorder" onPress={openReorder} />}
          </View>
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ListGroup>
            <ListRow
              icon="cut-outline"
              title="Split a long run"
              detail="Equal bays, with post marks"
              onPress={onSplitRun}
            />
          </ListGroup>
          <NotesGroup notes={project.notes} />
        </View>
      }
      // Otherwise a reorder scrolls the list to follow the row that was first.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(({ minTouchSize }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { gap: BLOCK_GAP },
  footer: { gap: BLOCK_GAP, paddingTop: BLOCK_GAP },
  titleRow: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
}));
