import { createCatalog } from '../catalog/builtInCatalog';
import type { BalusterStyle, Catalog, CodeRule } from '../catalog/types';
import { getSortKey } from '../jobs/foldText';
import type { SqlReader } from './types';

type CatalogRow<Entry> = Omit<Entry, 'builtIn'>;

const SELECT_STYLES = `
  SELECT id, name, material, profile, width_mm AS widthMm, narrowest_width_mm AS narrowestWidthMm,
    depth_mm AS depthMm, default_length_mm AS defaultLengthMm
  FROM custom_styles ORDER BY id`;

const SELECT_RULES = `
  SELECT id, name, citation, applies_to AS appliesTo, max_opening_mm AS maxOpeningMm,
    triangle_limit_mm AS triangleLimitMm, triangle_citation AS triangleCitation
  FROM custom_rules ORDER BY id`;

/** Custom entries are sorted by name. */
export async function readCatalog(database: SqlReader): Promise<Catalog> {
  // Both queries are queued together, so that no write runs between them.
  const [styles, rules] = await Promise.all([
    database.query<CatalogRow<BalusterStyle>>(SELECT_STYLES),
    database.query<CatalogRow<CodeRule>>(SELECT_RULES),
  ]);
  return createCatalog(toCustomEntries(styles), toCustomEntries(rules));
}

function toCustomEntries<Row extends { name: string }>(rows: Row[]) {
  return rows.map((row) => ({ ...row, builtIn: false })).sort(compareNames);
}

function compareNames(first: { name: string }, second: { name: string }): number {
  const firstKey = getSortKey(first.name);
  const secondKey = getSortKey(second.name);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}
