import { useNavigation, useRouter } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useProjectWithSections } from '@/hooks/useProjectWithSections';
import type { Section } from '@/lib/jobs/types';
import { createSectionSubject } from '@/lib/marking/markingSubject';

import { MarkingScreen } from './MarkingScreen';

interface SectionMarkingProps {
  initialSection: Section;
  indexParam: string | undefined;
}

/** Moves through the project's sections within one screen, so the modal stays presented. */
export function SectionMarking({ initialSection, indexParam }: SectionMarkingProps) {
  const router = useRouter();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const [section, setSection] = useState(initialSection);
  const subject = useMemo(() => createSectionSubject(section, catalog), [section, catalog]);
  const { projectId } = section;
  const sections = useProjectWithSections(projectId).data?.sections;
  const next = sections?.find(({ sortOrder }) => sortOrder > section.sortOrder);

  /** Also updates the section route below this one, so that going back opens `nextSection`. */
  function selectSection(nextSection: Section) {
    setSection(nextSection);
    const routeBelow = navigation.getState()?.routes.at(-2);
    if (routeBelow?.name !== 'sections/[sectionId]') return;
    const action = CommonActions.setParams({ sectionId: nextSection.id });
    navigation.dispatch({ ...action, source: routeBelow.key });
  }

  return (
    <MarkingScreen
      subject={subject}
      indexParam={indexParam}
      nextSection={next && { label: next.label, onSelect: () => selectSection(next) }}
      onDone={() => router.dismissTo({ pathname: '/projects/[projectId]', params: { projectId } })}
    />
  );
}
