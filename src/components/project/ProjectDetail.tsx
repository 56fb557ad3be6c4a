import { useRouter } from 'expo-router';

import { useGoBack } from '@/hooks/useGoBack';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';

import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { NoSectionsState } from './NoSectionsState';
import { NotesGroup } from './NotesGroup';
import { ProjectFooter } from './ProjectFooter';
import { ProjectOverview } from './ProjectOverview';
import { SectionList } from './SectionList';

export function ProjectDetail({ project, sections }: ProjectWithSections) {
  const router = useRouter();
  const actions = useProjectActions({ onDeleted: useGoBack() });
  const target = { ...project, sectionCount: sections.length };
  const params = { projectId: project.id };

  const addSection = () => router.navigate({ pathname: '/edit/section', params });
  const splitRun = () => router.navigate({ pathname: '/edit/split-run', params });
  const showMenu = () =>
    actions.showProjectMenu(target, {
      label: 'Split a long run',
      icon: 'cut-outline',
      onSelect: splitRun,
    });

  const header = (
    <ScreenHeader exit="back">
      <IconButton
        icon="create-outline"
        accessibilityLabel="Edit project"
        onPress={() => actions.editProject(project.id)}
      />
      <IconButton icon="ellipsis-horizontal" accessibilityLabel="Project menu" onPress={showMenu} />
    </ScreenHeader>
  );
  const overview = (
    <ProjectOverview
      project={project}
      sections={sections}
      onUnarchive={() => actions.toggleArchived(target)}
    />
  );
  const footer = <ProjectFooter projectId={project.id} onAddSection={addSection} />;

  return sections.length === 0 ? (
    <Screen presentation="stack" header={header}>
      {overview}
      <NoSectionsState onAddSection={addSection} onSplitRun={splitRun} />
      <NotesGroup notes={project.notes} />
    </Screen>
  ) : (
    <Screen presentation="stack" header={header} footer={footer} isScrollable={false}>
      <SectionList project={project} sections={sections} header={overview} onSplitRun={splitRun} />
    </Screen>
  );
}
