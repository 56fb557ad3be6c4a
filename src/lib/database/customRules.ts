import type { CodeRule } from '../catalog/types';
import { ruleSchema } from '../jobs/catalogSchemas';
import { summarizeChanges } from '../jobs/snapshot';
import type { EditImpact, RuleFields, SectionUsage } from '../jobs/types';
import { readCatalog } from './catalog';
import {
  assertCustomEntry,
  assertDeletable,
  evaluateUsages,
  listUsages,
  recalculateUsages,
} from './catalogUsage';
import { parseInput } from './parseInput';
import type { Database, SqlReader } from './types';
import { insertRows, upsertRows, type Row } from './writeRows';

export function createRule(database: Database, fields: RuleFields): Promise<CodeRule> {
  return database.write(async (transaction) => {
    const rule = parseRule(transaction.createId(), fields);
    await insertRows(transaction, 'custom_rules', [toRuleRow(rule)]);
    return rule;
  });
}

export function previewRuleEdit(
  database: Database,
  id: string,
  fields: RuleFields,
): Promise<EditImpact> {
  const reference = { recordType: 'rule', id } as const;
  return database.read(async (reader) => {
    const catalog = await readCatalog(reader);
    assertCustomEntry(catalog, reference);
    const edited = { ...catalog, rules: [parseRule(id, fields)] };
    return summarizeChanges(await evaluateUsages(reader, reference, edited, database.getTime()));
  });
}

export function updateRule(
  database: Database,
  id: string,
  fields: RuleFields,
): Promise<EditImpact> {
  const reference = { recordType: 'rule', id } as const;
  return database.write(async (transaction) => {
    assertCustomEntry(await readCatalog(transaction), reference);
    await upsertRows(transaction, 'custom_rules', [toRuleRow(parseRule(id, fields))]);
    return recalculateUsages(transaction, reference);
  });
}

export function listSectionsUsingRule(database: SqlReader, id: string): Promise<SectionUsage[]> {
  return listUsages(database, { recordType: 'rule', id });
}

/** Deleting the default rule returns that setting to the region's rule. */
export function deleteRule(database: Database, id: string): Promise<void> {
  return database.write(async (transaction) => {
    await assertDeletable(transaction, { recordType: 'rule', id });
    await transaction.run('DELETE FROM custom_rules WHERE id = ?', [id]);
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

function parseRule(id: string, fields: RuleFields): CodeRule {
  return { ...parseInput(ruleSchema, fields), id, builtIn: false };
}
