import type { Backup } from './backupSchema';
import { planCatalog } from './planCatalog';
import { planProjects } from './planProjects';
import type { LocalData } from './readLocalData';
import type { PreferenceOutcome, RecordCounts, RecordOutcome, RestoreSummary } from './types';

export type RestorePlan = ReturnType<typeof planRestore>;

/** Decides what restoring `backup` adds to `local`, and writes nothing. */
export function planRestore(
  backup: Backup,
  local: LocalData,
  localWorksiteDefault: boolean | null,
  createId: () => string,
) {
  const styles = planCatalog(backup.styles, local.catalog.styles, createId);
  const rules = planCatalog(backup.rules, local.catalog.rules, createId);
  const projects = planProjects(backup.projects, local.projects, { styles, rules }, createId);

  const { defaultCodeRuleId } = backup.settings;
  const settings = planPreferences(
    {
      ...backup.settings,
      defaultCodeRuleId: defaultCodeRuleId && rules.getTargetId(defaultCodeRuleId),
    },
    { ...local.settings, worksiteDefault: localWorksiteDefault },
  );
  const branding = planPreferences(backup.branding, {
    ...local.branding,
    logoPngBase64: local.branding.logoPath,
  });

  const summary: RestoreSummary = {
    createdAt: backup.createdAt,
    projects: countOutcomes(projects.outcomes),
    styles: countOutcomes(styles.outcomes),
    rules: countOutcomes(rules.outcomes),
    sectionCount: backup.projects.reduce((total, { sections }) => total + sections.length, 0),
    addedSectionCount: projects.sectionAdditions.length,
    branding: branding.outcome,
    settings: settings.outcome,
    hasChanges:
      [projects, styles, rules].some(({ additions }) => additions.length > 0) ||
      [branding, settings].some(({ outcome }) => outcome === 'restored'),
  };
  return { summary, styles, rules, projects, settings, branding };
}

/** Selects each value that is set in `incoming` and unset in `local`. */
function planPreferences<Values extends object>(
  incoming: Values,
  local: Record<keyof Values, unknown>,
): { outcome: PreferenceOutcome; changes: Partial<Values> } {
  const setKeys = (Object.keys(incoming) as (keyof Values)[]).filter((key) => isSet(incoming[key]));
  const changedKeys = setKeys.filter((key) => !isSet(local[key]));
  const changes: Partial<Values> = {};
  for (const key of changedKeys) changes[key] = incoming[key];

  if (setKeys.length === 0) return { outcome: 'absent', changes };
  return { outcome: changedKeys.length > 0 ? 'restored' : 'kept', changes };
}

function isSet(value: unknown): boolean {
  return value !== null && value !== '';
}

function countOutcomes(outcomes: RecordOutcome[]): RecordCounts {
  const countOutcome = (expected: RecordOutcome) =>
    outcomes.filter((outcome) => outcome === expected).length;
  return {
    totalCount: outcomes.length,
    addedCount: countOutcome('added'),
    copiedCount: countOutcome('copied'),
    unchangedCount: countOutcome('unchanged'),
  };
}
