import type { EvaluatedLayout } from '../catalog/types';
import type { LengthFormat } from '../length/units';
import type { MarkingSubject } from '../marking/markingSubject';
import { describeMarks } from './describeMarks';
import { describePassCaveat } from './describePassCaveat';
import { describeResult } from './describeResult';
import type { MarksDescription } from './types';

export interface Marking extends MarksDescription {
  layout: EvaluatedLayout;
  /** Example: `Center, from the left post face`. */
  caption: string;
  /** Null when the layout passes. */
  failureReason: string | null;
  passCaveat: string | null;
  /** Null unless the marks repeat on several treads. */
  treadNotice: string | null;
  finishTitle: string;
  finishMessage: string;
}

/** Returns null when the subject has no layout. */
export function describeMarking(subject: MarkingSubject, format: LengthFormat): Marking | null {
  const { layout, balusterHeightMm, quantity } = subject;
  if (!layout) return null;

  const description = describeMarks(layout, format, balusterHeightMm);
  const { status, reason } = describeResult(layout, format);
  const { inputs } = layout.result;
  const markCount = description.marks.length;
  const treadCount = inputs.kind === 'treads' ? inputs.treadCount : 0;
  const finishSentences = [
    inputs.kind !== 'treads' && 'Mark again for the second rail.',
    treadCount > 1 && `Repeat on each of the ${treadCount} treads.`,
    quantity > 1 && `This job has ${quantity} of this section.`,
  ];

  return {
    ...description,
    layout,
    caption: `${description.referenceLabel}, ${description.originLabel}`,
    failureReason: status === 'fail' ? reason : null,
    passCaveat: describePassCaveat(layout, format),
    treadNotice: treadCount > 1 ? `Same marks on all ${treadCount} treads` : null,
    finishTitle: describeFinishTitle(markCount),
    finishMessage: finishSentences.filter(Boolean).join(' '),
  };
}

function describeFinishTitle(markCount: number): string {
  if (markCount === 1) return 'Mark made';
  return markCount === 2 ? 'Both marks made' : `All ${markCount} marks made`;
}

export function describePosition(index: number, markCount: number): string {
  return `Mark ${index + 1} of ${markCount}`;
}

/** What a screen reader says at `index`. An index past the last mark is the finish. */
export function describeStep({ marks, finishTitle }: Marking, index: number): string {
  const mark = marks[index];
  if (!mark) return finishTitle;
  const detail = mark.detail === null ? '' : `, ${mark.detail}`;
  return `${describePosition(index, marks.length)}: ${mark.text}${detail}`;
}
