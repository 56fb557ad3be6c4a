import { formatExactLength, formatTapeLength } from '../length/formatLength';
import { getTapeStepMm, type LengthFormat } from '../length/units';
import type { MarkedSplit } from '../split/planSplit';
import { formatCount } from './formatCount';

export const REMEASURE_ADVICE = 'Measure each bay again once the posts are set.';

export interface SplitDescription {
  /** Example: `4 bays of 1507.5 mm on 5 posts`. */
  summary: string;
  insideRun: string;
  postMarks: string[];
  /** Where `postMarks` are measured from. */
  originLabel: string;
  /** Shown above `postMarks` when the step was refined. */
  stepNotice: string | null;
  /** Why there are more bays or balusters than the exact lengths need. */
  countNotices: string[];
  /** The split as text, for the notes of its section. */
  notes: string;
}

export function describeSplit(markedSplit: MarkedSplit, format: LengthFormat): SplitDescription {
  const { input, split } = markedSplit;
  const { stepMm, marksMm } = markedSplit.postMarks;
  const insideRun = formatTapeLength(split.insideRunMm, format);
  const summary = `${formatCount(split.bayCount, 'bay')} of ${insideRun} on ${split.postCount} posts`;
  const postMarks = marksMm.map((markMm) => formatExactLength(markMm, format.units));
  const originLabel = input.rake
    ? 'along the slope from the outside of the lowest post'
    : 'from the outside of the first post';
  const stepNotice =
    stepMm < getTapeStepMm(format)
      ? `Posts are marked to ${formatExactLength(stepMm, format.units)} so that no bay or gap ends up too wide.`
      : null;
  const countNotices = describeExtraCounts(markedSplit);
  const overall = formatExactLength(input.overallLengthMm, format.units);
  const axis = input.rake?.runAxis === 'horizontal' ? ', measured level' : '';

  const notes = [
    `Split from ${overall} overall${axis}: ${summary}.`,
    `Post centers, ${originLabel}: ${postMarks.join(', ')}.`,
    stepNotice,
    ...countNotices,
    REMEASURE_ADVICE,
  ]
    .filter((line) => line !== null)
    .join('\n');
  return { summary, insideRun, postMarks, originLabel, stepNotice, countNotices, notes };
}

function describeExtraCounts({ hasExtraBay, hasExtraBaluster }: MarkedSplit): string[] {
  return [
    hasExtraBay && 'One extra bay: with fewer, the tape marks would leave an opening too long.',
    hasExtraBaluster &&
      'One extra baluster a bay: with fewer, the tape marks would open a gap to the limit.',
  ].filter((notice) => notice !== false);
}
