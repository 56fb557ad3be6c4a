import type { EditImpact } from '../jobs/types';
import { formatCount } from './formatCount';

function formatClause(count: number, singularVerb: string, pluralVerb: string): string[] {
  if (count === 0) return [];
  return [formatCount(count, `section ${singularVerb}`, `sections ${pluralVerb}`)];
}

/** The question before saving an edit of a custom style or rule that changes saved sections. */
export function describeEditImpact(impact: EditImpact): { title: string; message: string } {
  const clauses = [
    ...formatClause(impact.countChangedCount, 'changes baluster count', 'change baluster count'),
    ...formatClause(impact.statusChangedCount, 'changes status', 'change status'),
    ...formatClause(impact.newlyFailingCount, 'will fail', 'will fail'),
    ...formatClause(impact.newlyInvalidCount, 'will have no layout', 'will have no layout'),
  ];
  const effects = clauses.length > 0 ? clauses : ['No count or status changes'];
  return {
    title: `Recalculate ${formatCount(impact.changedCount, 'saved section')}?`,
    message: `${effects.join('.\n')}.\n\nGaps and tape marks can move. Check any rail you have marked and any PDF you have sent.`,
  };
}
