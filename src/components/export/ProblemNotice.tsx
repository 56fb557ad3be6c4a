import type { SavedSection } from '@/lib/jobs/types';
import { describeProblemSections } from '@/lib/messages/describeExport';

import { Notice } from '../ui/Notice';

export function ProblemNotice({ sections }: { sections: SavedSection[] }) {
  const problem = describeProblemSections(sections);
  return problem && <Notice tone={problem.tone}>{problem.text}</Notice>;
}
