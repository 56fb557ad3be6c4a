import type { SavedSection, SectionStatus } from '../jobs/types';
import type { StoredBranding } from '../pdf/readPacketBranding';
import type { PaperSize } from '../settings/types';
import { isDiskFullError } from '../storage/isDiskFullError';
import { describeSaveError } from './describeStorageError';
import { formatCount } from './formatCount';

export type ExportStep = 'render' | 'save' | 'print';

export const PAPER_NAMES: Record<PaperSize, string> = { letter: 'Letter', a4: 'A4' };

export function describeExportError(step: ExportStep, error: unknown) {
  const message = 'Your choices are kept.';
  if (step === 'save' || isDiskFullError(error))
    return { title: describeSaveError(error), message };
  return step === 'render'
    ? {
        title: 'Could not make the PDF',
        message: `${message} Try again, or choose fewer sections.`,
      }
    : { title: 'Could not print', message: `${message} Try again, or share the PDF instead.` };
}

export function describeSelection(selectedCount: number, totalCount: number): string {
  const total = formatCount(totalCount, 'section');
  return selectedCount === totalCount ? total : `${selectedCount} of ${total}`;
}

/** Null when every section passes. */
export function describeProblemSections(
  sections: SavedSection[],
): { tone: 'error' | 'warning'; text: string } | null {
  const countStatus = (status: SectionStatus) =>
    sections.filter(({ snapshot }) => snapshot.status === status).length;
  const failingCount = countStatus('fail');
  const invalidCount = countStatus('invalid');
  const problems = [
    failingCount > 0 && formatCount(failingCount, 'section fails', 'sections fail'),
    invalidCount > 0 && `${formatCount(invalidCount, 'section')} could not be laid out`,
  ].filter(Boolean);

  if (problems.length === 0) return null;
  return {
    tone: failingCount > 0 ? 'error' : 'warning',
    text: `${problems.join(' and ')}. This is flagged in the PDF.`,
  };
}

export function describeBranding({ isLogoMissing, logoDataUri, ...text }: StoredBranding): string {
  if (isLogoMissing) return 'Your logo is missing, and is left out';
  const firstLine = text.companyName || text.licenseLine || text.contactLine;
  return firstLine || (logoDataUri === null ? 'Add your logo and company details' : 'Logo only');
}
