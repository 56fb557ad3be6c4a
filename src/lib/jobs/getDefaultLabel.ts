import { foldText } from './foldText';

/** Numbers the section by its position, skipping the numbers that are taken. */
export function getDefaultLabel(existingLabels: string[]): string {
  const foldedLabels = new Set(existingLabels.map(foldText));
  let sectionNumber = existingLabels.length + 1;
  while (foldedLabels.has(`section ${sectionNumber}`)) sectionNumber += 1;
  return `Section ${sectionNumber}`;
}
