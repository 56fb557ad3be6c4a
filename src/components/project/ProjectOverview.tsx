import { useRouter } from 'expo-router';

import { useContentSize } from '@/hooks/useContentSize';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';

import { CompactTotalsCard } from '../materials/CompactTotalsCard';
import { TotalsCard } from '../materials/TotalsCard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProjectInfo } from './ProjectInfo';

interface ProjectOverviewProps extends ProjectWithSections {
  onUnarchive: () => void;
}

/** Everything on a project's screen above its sections. */
export function ProjectOverview({ project, sections, onUnarchive }: ProjectOverviewProps) {
  const router = useRouter();
  const Totals = useContentSize().isCompact ? CompactTotalsCard : TotalsCard;
  const openMaterials = () =>
    router.navigate({
      pathname: '/projects/[projectId]/materials',
      params: { projectId: project.id },
    });

  return (
    <>
      <ProjectInfo project={project} />
      {project.archivedAt !== null && (
        <ListGroup>
          <ListRow
            icon="archive-outline"
            title="Archived project"
            detail="Tap to make it active again"
            trailing={null}
            onPress={onUnarchive}
          />
        </ListGroup>
      )}
      {sections.length > 0 && <Totals sections={sections} onPress={openMaterials} />}
    </>
  );
}
