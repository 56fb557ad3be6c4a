import type { CodeRule } from '../catalog/types';
import { ruleSchema } from '../jobs/catalogSchemas';
import type { RuleFields } from '../jobs/types';
import {
  createEntry,
  deleteEntry,
  previewEntryEdit,
  updateEntry,
  type EntryType,
} from './customEntries';
import type { Database } from './types';
import type { Row } from './writeRows';

const RULE_TYPE: EntryType<RuleFields> = {
  recordType: 'rule',
  table: 'custom_rules',
  catalogKey: 'rules',
  schema: ruleSchema,
  toRow: toRuleRow,
};

export function createRule(database: Database, fields: RuleFields): Promise<CodeRule> {
  return createEntry(database, RULE_TYPE, fields);
}

export function previewRuleEdit(database: Database, id: string, fields: RuleFields) {
  return previewEntryEdit(database, RULE_TYPE, id, fields);
}

export function updateRule(database: Database, id: string, fields: RuleFields) {
  return updateEntry(database, RULE_TYPE, id, fields);
}

/** Deleting the default rule returns that setting to the region's rule. */
export function deleteRule(database: Database, id: string): Promise<void> {
  return database.write(async (transaction) => {
    await deleteEntry(transaction, RULE_TYPE, id);
    await transaction.run(
      'UPDATE settings SET default_code_rule_id = NULL WHERE default_code_rule_id = ?',
      [id],
    );
  });
}

export function toRuleRow(rule: CodeRule): Row {
  return {
    id: rule.id,
    name: rule.name,
    citation: rule.citation,
    applies_to: rule.appliesTo,
    max_opening_mm: rule.maxOpeningMm,
    triangle_limit_mm: rule.triangleLimitMm,
    triangle_citation: rule.triangleCitation,
  };
}
