import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useGoBack } from '@/hooks/useGoBack';
import { useProject } from '@/hooks/useProject';
import { useSectionMenu } from '@/hooks/useSectionMenu';
import { useSettings } from '@/hooks/useSettings';
import { evaluateSpec } from '@/lib/catalog/evaluateSpec';
import type { SavedSection } from '@/lib/jobs/types';
import { hasTapeMarks } from '@/lib/messages/describeTightness';

import { NotesGroup } from '../project/NotesGroup';
import { LayoutAidNote } from '../result/LayoutAidNote';
import { WorksiteButton } from '../shell/WorksiteButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RecordTitle } from '../ui/RecordTitle';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { InvalidSectionCard } from './InvalidSectionCard';
import { SectionResult } from './SectionResult';

export function SectionDetail({ section }: { section: SavedSection }) {
  const router = useRouter();
  const goBack = useGoBack();
  const showSectionMenu = useSectionMenu();
  const catalog = useCatalog();
  const format = useSettings();
  const project = useProject(section.projectId).data;
  const evaluation = useMemo(() => evaluateSpec(section, catalog), [section, catalog]);

  const editSection = () =>
    router.navigate({ pathname: '/edit/section', params: { sectionId: section.id } });
  const startMarking = (index: number) =>
    router.navigate({ pathname: '/marking/[sectionId]', params: { sectionId: section.id, index } });

  const header = (
    <ScreenHeader exit="back">
      <WorksiteButton />
      <IconButton icon="create-outline" accessibilityLabel="Edit" onPress={editSection} />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Section menu"
        onPress={() => showSectionMenu(section, { onDeleted: goBack })}
      />
    </ScreenHeader>
  );
  const footer = evaluation.ok && hasTapeMarks(evaluation.layout.result, format) && (
    <Button label="Start marking" icon="play" onPress={() => startMarking(0)} />
  );

  return (
    // Marking can replace the section, and the key then scrolls back to its label.
    <Screen key={section.id} presentation="stack" header={header} footer={footer}>
      <View>
        <RecordTitle>{section.label}</RecordTitle>
        <Text variant="detail" color="mutedText">
          {[project?.name, `Quantity ${section.quantity}`].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {evaluation.ok ? (
        <SectionResult
          section={section}
          layout={evaluation.layout}
          onEdit={editSection}
          onPressMark={startMarking}
        />
      ) : (
        <InvalidSectionCard error={evaluation.error} onEdit={editSection} />
      )}
      <NotesGroup notes={section.notes} />
      <LayoutAidNote />
    </Screen>
  );
}
