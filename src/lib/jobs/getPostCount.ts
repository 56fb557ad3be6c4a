import type { SectionFields } from './types';

/** By default, the copies of a section stand in a row and share their inner posts. */
export function getPostCount(section: Pick<SectionFields, 'quantity' | 'postCount'>): number {
  return section.postCount ?? section.quantity + 1;
}
