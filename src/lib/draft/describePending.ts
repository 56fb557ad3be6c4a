import type { LayoutField, SplitField } from '../layout/errors';
import type { DraftEvaluation } from './evaluateDraft';
import type { PendingSplit } from './evaluateSplitDraft';

export type PendingEvaluation = Exclude<DraftEvaluation, { state: 'valid' }>;

const FIELD_NOUNS: Record<LayoutField | SplitField, string> = {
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
  overallLength: 'overall length',
  maxOpening: 'longest opening',
};

/** What the user has to do before there is a result. */
export function describePending({ state, field }: PendingEvaluation | PendingSplit): string {
  return `${state === 'incomplete' ? 'Enter' : 'Check'} the ${FIELD_NOUNS[field]}`;
}
