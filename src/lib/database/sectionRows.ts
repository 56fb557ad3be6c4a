import type { BalusterChoice, Catalog } from '../catalog/types';
import { foldText } from '../jobs/foldText';
import { createSnapshot } from '../jobs/snapshot';
import type { ResultSnapshot, SavedSection, Section } from '../jobs/types';
import type { SectionInputs } from '../layout/inputs';
import type { SqlValue } from '../storage/types';
import { StorageError } from './errors';
import type { SqlReader } from './types';
import type { Row } from './writeRows';

type BalusterColumns =
  | { styleId: string; widthMm: null; narrowestWidthMm: null }
  | { styleId: null; widthMm: number; narrowestWidthMm: number };

type SectionRow = Omit<Section, 'inputs' | 'baluster'> &
  Omit<ResultSnapshot, 'centerMarksMm'> &
  BalusterColumns & { inputsJson: string; centerMarksJson: string };

const SELECT_SECTIONS = `
  SELECT id, project_id AS projectId, sort_order AS sortOrder, updated_at AS updatedAt, label,
    quantity, baluster_height_mm AS balusterHeightMm, post_count AS postCount, notes,
    inputs_json AS inputsJson, style_id AS styleId, custom_width_mm AS widthMm,
    custom_narrowest_width_mm AS narrowestWidthMm, code_rule_id AS codeRuleId, status, reason,
    baluster_count AS balusterCount, clear_gap_mm AS clearGapMm, on_center_mm AS onCenterMm,
    center_marks_json AS centerMarksJson, computed_at AS computedAt
  FROM sections`;

/** `condition` is SQL text and must never come from input. */
export async function selectSections(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<SavedSection[]> {
  const rows = await reader.query<SectionRow>(
    `${SELECT_SECTIONS} WHERE ${condition} ORDER BY project_id, sort_order`,
    parameters,
  );
  return rows.map(toSection);
}

export async function requireSection(reader: SqlReader, id: string): Promise<SavedSection> {
  const [section] = await selectSections(reader, 'id = ?', [id]);
  if (!section) throw new StorageError({ code: 'notFound', recordType: 'section', id });
  return section;
}

export function attachSnapshot(section: Section, catalog: Catalog, time: number): SavedSection {
  return { ...section, snapshot: createSnapshot(section, catalog, time) };
}

export function toSectionRow(section: SavedSection): Row {
  const { baluster, snapshot } = section;
  return {
    id: section.id,
    project_id: section.projectId,
    sort_order: section.sortOrder,
    updated_at: section.updatedAt,
    label: section.label,
    search_text: foldText(section.label),
    quantity: section.quantity,
    baluster_height_mm: section.balusterHeightMm,
    post_count: section.postCount,
    notes: section.notes,
    inputs_json: JSON.stringify(section.inputs),
    style_id: baluster.kind === 'style' ? baluster.styleId : null,
    custom_width_mm: baluster.kind === 'custom' ? baluster.widthMm : null,
    custom_narrowest_width_mm: baluster.kind === 'custom' ? baluster.narrowestWidthMm : null,
    code_rule_id: section.codeRuleId,
    status: snapshot.status,
    reason: snapshot.reason,
    baluster_count: snapshot.balusterCount,
    clear_gap_mm: snapshot.clearGapMm,
    on_center_mm: snapshot.onCenterMm,
    center_marks_json: JSON.stringify(snapshot.centerMarksMm),
    computed_at: snapshot.computedAt,
  };
}

function toSection(row: SectionRow): SavedSection {
  return {
    id: row.id,
    projectId: row.projectId,
    sortOrder: row.sortOrder,
    updatedAt: row.updatedAt,
    label: row.label,
    quantity: row.quantity,
    balusterHeightMm: row.balusterHeightMm,
    postCount: row.postCount,
    notes: row.notes,
    inputs: JSON.parse(row.inputsJson) as SectionInputs,
    baluster: toBalusterChoice(row),
    codeRuleId: row.codeRuleId,
    snapshot: {
      status: row.status,
      reason: row.reason,
      balusterCount: row.balusterCount,
      clearGapMm: row.clearGapMm,
      onCenterMm: row.onCenterMm,
      centerMarksMm: JSON.parse(row.centerMarksJson) as number[],
      computedAt: row.computedAt,
    },
  };
}

function toBalusterChoice(row: BalusterColumns): BalusterChoice {
  return row.styleId === null
    ? { kind: 'custom', widthMm: row.widthMm, narrowestWidthMm: row.narrowestWidthMm }
    : { kind: 'style', styleId: row.styleId };
}
