import type { LayoutField } from '../layout/errors';
import type { DraftEvaluation } from './evaluateDraft';

export type PendingEvaluation = Exclude<DraftEvaluation, { state: 'valid' }>;

const FIELD_NOUNS: Record<LayoutField, string> = {
  runLength: 'run',
  postWidth: 'post width',
  balusterWidth: 'baluster width',
  narrowestWidth: 'narrowest width',
  rise: 'rise',
  tread: 'tread',
  angle: 'angle',
  nosing: 'nosing',
  railClearance: 'rail clearance',
  treadCount: 'number of treads',
  fixedOnCenter: 'spacing',
  bracketAllowance: 'bracket allowance',
  count: 'count',
  codeRule: 'code rule',
};

/** What the user has to do before there is a result. */
export function describePending({ state, field }: PendingEvaluation): string {
  return `${state === 'incomplete' ? 'Enter' : 'Check'} the ${FIELD_NOUNS[field]}`;
}
