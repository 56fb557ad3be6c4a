import { BUILT_IN_RULES, BUILT_IN_STYLES } from '../catalog/builtInCatalog';
import { findMissingReference } from '../jobs/findMissingReference';
import type { Backup } from './backupSchema';
import { BackupError } from './errors';
import { getRecordLocation } from './getRecordLocation';

/** Throws when two records of a type share an id, or a referenced style or rule is absent. */
export function checkReferences(backup: Backup): void {
  function registerIds(usedIds: Set<string>, records: { id: string }[], path: PropertyKey[]) {
    records.forEach(({ id }, index) => {
      if (usedIds.has(id)) {
        const location = getRecordLocation(backup, [...path, index]);
        throw new BackupError({ code: 'duplicateId', location });
      }
      usedIds.add(id);
    });
  }

  registerIds(new Set(BUILT_IN_STYLES.map(({ id }) => id)), backup.styles, ['styles']);
  const ruleIds = new Set(BUILT_IN_RULES.map(({ id }) => id));
  registerIds(ruleIds, backup.rules, ['rules']);
  registerIds(new Set(), backup.projects, ['projects']);

  const { defaultCodeRuleId } = backup.settings;
  if (defaultCodeRuleId !== null && !ruleIds.has(defaultCodeRuleId)) {
    const location = getRecordLocation(backup, ['settings']);
    throw new BackupError({ code: 'missingReference', location, recordType: 'rule' });
  }

  const catalog = {
    styles: [...BUILT_IN_STYLES, ...backup.styles],
    rules: [...BUILT_IN_RULES, ...backup.rules],
  };
  const sectionIds = new Set<string>();
  backup.projects.forEach(({ sections }, projectIndex) => {
    const path = ['projects', projectIndex, 'sections'];
    registerIds(sectionIds, sections, path);
    sections.forEach((section, index) => {
      const missing = findMissingReference(section, catalog);
      if (!missing) return;
      const location = getRecordLocation(backup, [...path, index]);
      throw new BackupError({ code: 'missingReference', location, recordType: missing.recordType });
    });
  });
}
