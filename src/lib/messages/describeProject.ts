import type { EvaluatedLayout } from '../catalog/types';
import type { ProjectSummary, SectionStatus } from '../jobs/types';
import type { LengthFormat } from '../length/units';
import type { BillOfMaterials } from '../materials/types';
import { describeRun } from './describeRun';
import { formatCount } from './formatCount';

export interface ProjectDescription {
  /** Example: `Sample Client · 14 Example Road`. Empty when the project has neither. */
  subtitle: string;
  /** Example: `4 sections · 85 balusters`. */
  counts: string;
  /** The worst status of its sections. Null when it has none. */
  badge: { status: SectionStatus; label: string } | null;
}

export function describeProject(project: ProjectSummary): ProjectDescription {
  const { clientName, siteAddress, sectionCount, balusterCount } = project;
  return {
    subtitle: [clientName, siteAddress].filter(Boolean).join(' · '),
    counts:
      sectionCount === 0
        ? 'No sections yet'
        : `${formatCount(sectionCount, 'section')} · ${formatCount(balusterCount, 'baluster')}`,
    badge: describeBadge(project),
  };
}

function describeBadge(project: ProjectSummary): ProjectDescription['badge'] {
  const { sectionCount, failingCount, invalidCount } = project;
  if (failingCount > 0)
    return { status: 'fail', label: formatCount(failingCount, 'FAILS', 'FAIL') };
  if (invalidCount > 0) return { status: 'invalid', label: `${invalidCount} TO CHECK` };
  return sectionCount > 0 ? { status: 'pass', label: 'PASS' } : null;
}

export function describeProjectDeletion(sectionCount: number): string {
  const records =
    sectionCount === 0
      ? 'This project'
      : `This project and its ${formatCount(sectionCount, 'section')}`;
  return `${records} will be deleted. This cannot be undone.`;
}

/** Example: `13 balusters each · 72"`. `layout` is null for an invalid section. */
export function describeSectionSummary(
  layout: EvaluatedLayout | null,
  quantity: number,
  format: LengthFormat,
): string {
  if (!layout) return 'Could not be laid out';
  const balusters = formatCount(layout.result.balusterCount, 'baluster');
  // No-break spaces keep a stair's run and angle on one line.
  const run = describeRun(layout, format).replace(' · ', '\u00A0·\u00A0');
  return `${balusters}${quantity > 1 ? ' each' : ''} · ${run}`;
}

/** Counts the sections that the full bill of materials names. */
export function describeTotalsWarnings(bill: BillOfMaterials): string[] {
  const failingCount = bill.failingSectionLabels.length;
  const invalidCount = bill.invalidSectionLabels.length;
  return [
    ...(failingCount > 0 ? [`Includes ${formatCount(failingCount, 'failing section')}`] : []),
    ...(invalidCount > 0 ? [`Leaves out ${formatCount(invalidCount, 'section')} until fixed`] : []),
  ];
}
