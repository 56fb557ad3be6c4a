import type { Page } from '@playwright/test';

import { evaluateSpec } from '@/lib/catalog/evaluateSpec';
import { describeMarks } from '@/lib/messages/describeMarks';
import type { PacketOptions } from '@/lib/pdf/types';

import { readPdfPages } from './readPdfPages';

export async function printPages(page: Page): Promise<string[]> {
  const pages = await readPdfPages(await page.pdf({ preferCSSPageSize: true }));
  return pages.map((text) => text.replace(/\s+/g, ' '));
}

/** Each mark with its number, as the grid prints it. */
export function listMarks({
  sections,
  catalog,
  format,
}: Pick<PacketOptions, 'sections' | 'catalog' | 'format'>): string[] {
  return sections.flatMap((section) => {
    const evaluation = evaluateSpec(section, catalog);
    const marks = evaluation.ok ? describeMarks(evaluation.layout, format).marks : [];
    return marks.map(({ text }, index) => `${index + 1} ${text}`);
  });
}
