import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { useGoBack } from '@/hooks/useGoBack';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import type { SavedSection } from '@/lib/jobs/types';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { LayoutPreview } from './LayoutPreview';

interface SavedToProjectProps {
  section: SavedSection;
  projectName: string;
  layout: EvaluatedLayout;
}

export function SavedToProject({ section, projectName, layout }: SavedToProjectProps) {
  const router = useRouter();
  const goBack = useGoBack();
  const { isShort } = useContentSize();
  const message = `“${section.label}” is now in “${projectName}”.`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  // On iOS, a card pushed from this modal would appear as another modal.
  const openProject = () =>
    router.replace({ pathname: '/projects/[projectId]', params: { projectId: section.projectId } });

  const footer = (
    <>
      <Button label="Done" onPress={goBack} />
      <Button label="Open project" variant="secondary" onPress={openProject} />
    </>
  );

  return (
    <Screen presentation="modal" header={<ScreenHeader exit="close" />} footer={footer}>
      <LayoutPreview layout={layout} />
      <EmptyState
        icon={isShort ? undefined : 'checkmark'}
        title="Section saved"
        message={message}
      />
    </Screen>
  );
}
