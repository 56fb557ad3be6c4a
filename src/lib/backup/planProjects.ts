import { getCopyName } from '../jobs/getCopyName';
import type { Project, Section } from '../jobs/types';
import type { BackupProject, BackupSection } from './backupSchema';
import { hasSameValues } from './hasSameValues';
import type { CatalogPlan } from './planCatalog';
import type { RecordOutcome } from './types';

interface CatalogPlans {
  styles: CatalogPlan;
  rules: CatalogPlan;
}

export interface ProjectsPlan {
  outcomes: RecordOutcome[];
  additions: Project[];
  sectionAdditions: Section[];
}

/** Archiving or re-saving a project changes nothing that a copy would bring back. */
const IGNORED_PROJECT_KEYS = ['id', 'name', 'archivedAt', 'updatedAt', 'sections'];
const IGNORED_SECTION_KEYS = ['id', 'updatedAt', 'baluster', 'codeRuleId'];

export function planProjects(
  incomingProjects: BackupProject[],
  localProjects: BackupProject[],
  plans: CatalogPlans,
  createId: () => string,
): ProjectsPlan {
  const localById = new Map(localProjects.map((project) => [project.id, project]));
  const localByCopyKey = groupByCopyKey(localProjects);
  const localSectionIds = new Set(
    localProjects.flatMap(({ sections }) => sections.map(({ id }) => id)),
  );
  const additions: Project[] = [];
  const sectionAdditions: Section[] = [];

  function planProject(incoming: BackupProject): RecordOutcome {
    const original = localById.get(incoming.id);
    const copyName = getCopyName(incoming.name, 'restored');
    const copies = localByCopyKey.get(getCopyKey(incoming.createdAt, copyName)) ?? [];
    const candidates = original?.name === incoming.name ? [original, ...copies] : copies;
    if (candidates.some((local) => isSameProject(local, incoming, plans))) return 'unchanged';

    const { sections, ...fields } = incoming;
    const project = original ? { ...fields, id: createId(), name: copyName } : fields;
    additions.push(project);
    sections.forEach((section, sortOrder) => {
      // A section that was moved since the backup holds its id in another project.
      const id = original || localSectionIds.has(section.id) ? createId() : section.id;
      const references = getTargetReferences(section, plans);
      sectionAdditions.push({ ...section, ...references, id, projectId: project.id, sortOrder });
    });
    return original ? 'copied' : 'added';
  }

  return { outcomes: incomingProjects.map(planProject), additions, sectionAdditions };
}

/** A restored copy has an id of its own, but keeps the creation time of its original. */
function getCopyKey(createdAt: number, name: string): string {
  return `${createdAt} ${name}`;
}

function groupByCopyKey(projects: BackupProject[]): Map<string, BackupProject[]> {
  const groups = new Map<string, BackupProject[]>();
  for (const project of projects) {
    const key = getCopyKey(project.createdAt, project.name);
    groups.set(key, [...(groups.get(key) ?? []), project]);
  }
  return groups;
}

function isSameProject(local: BackupProject, incoming: BackupProject, plans: CatalogPlans) {
  return (
    hasSameValues(local, incoming, IGNORED_PROJECT_KEYS) &&
    local.sections.length === incoming.sections.length &&
    incoming.sections.every((section, index) => {
      const localSection = local.sections[index];
      return localSection !== undefined && isSameSection(localSection, section, plans);
    })
  );
}

function isSameSection(local: BackupSection, incoming: BackupSection, plans: CatalogPlans) {
  const hasSameBaluster =
    local.baluster.kind === 'style' && incoming.baluster.kind === 'style'
      ? plans.styles.isEquivalent(local.baluster.styleId, incoming.baluster.styleId)
      : hasSameValues(local.baluster, incoming.baluster);
  return (
    hasSameBaluster &&
    plans.rules.isEquivalent(local.codeRuleId, incoming.codeRuleId) &&
    hasSameValues(local, incoming, IGNORED_SECTION_KEYS)
  );
}

function getTargetReferences({ baluster, codeRuleId }: BackupSection, plans: CatalogPlans) {
  return {
    baluster:
      baluster.kind === 'style'
        ? { ...baluster, styleId: plans.styles.getTargetId(baluster.styleId) }
        : baluster,
    codeRuleId: plans.rules.getTargetId(codeRuleId),
  };
}
