import { useRouter } from 'expo-router';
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
  const catalog = useCatalog();
  const [section, setSection] = useState(initialSection);
  const subject = useMemo(() => createSectionSubject(section, catalog), [section, catalog]);
  const { projectId } = section;
  const sections = useProjectWithSections(projectId).data?.sections;
  const next = sections?.find(({ sortOrder }) => sortOrder > section.sortOrder);

  return (
    <MarkingScreen
      subject={subject}
      indexParam={indexParam}
      nextSection={next && { label: next.label, onSelect: () => setSection(next) }}
      onDone={() => router.dismissTo({ pathname: '/projects/[projectId]', params: { projectId } })}
    />
  );
}
