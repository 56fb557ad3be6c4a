import type { DataCounts } from '../database/deleteAllData';
import { formatCount } from './formatCount';

/** Lists what "Delete all data" removes, leaving out the kinds of record that the user has none of. */
export function describeDeleteAll(counts: DataCounts): string {
  const { projectCount, sectionCount, styleCount, ruleCount, hasBranding } = counts;
  const sections = sectionCount > 0 ? ` with ${formatCount(sectionCount, 'section')}` : '';
  const items = [
    projectCount > 0 && `${formatCount(projectCount, 'project')}${sections}`,
    styleCount > 0 && formatCount(styleCount, 'custom style'),
    ruleCount > 0 && formatCount(ruleCount, 'custom code rule'),
    hasBranding && 'Your branding and logo',
    'PDFs and backup files',
    'Quick Calc and your settings',
  ].filter((item) => item !== false);

  return [
    'This removes from Evenrail:',
    ...items.map((item) => `•  ${item}`),
    '',
    'It cannot be undone. To keep your jobs, first save a backup outside the app.',
  ].join('\n');
}
