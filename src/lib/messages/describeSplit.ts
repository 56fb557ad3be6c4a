import type { RunSplit, SplitInput } from '../layout/splitRun';
import { formatExactLength, formatLength, formatTapeLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { formatCount } from './formatCount';

export interface SplitDescription {
  /** Example: `4 bays of 1507.5 mm on 5 posts`. */
  summary: string;
  insideRun: string;
  /** Each is rounded on its own. */
  postMarks: string[];
  /** Where `postMarks` are measured from. */
  originLabel: string;
  /** The split as text, for the notes of its section. */
  notes: string;
}

export function describeSplit(
  input: SplitInput,
  split: RunSplit,
  format: LengthFormat,
): SplitDescription {
  const insideRun = formatTapeLength(split.insideRunMm, format);
  const summary = `${formatCount(split.bayCount, 'bay')} of ${insideRun} on ${split.postCount} posts`;
  const postMarks = split.postMarksMm.map((markMm) => formatLength(markMm, format));
  const originLabel = input.rake
    ? 'along the slope from the outside of the lowest post'
    : 'from the outside of the first post';
  const overall = formatExactLength(input.overallLengthMm, format.units);
  const axis = input.rake?.runAxis === 'horizontal' ? ', measured level' : '';

  const notes = [
    `Split from ${overall} overall${axis}: ${summary}.`,
    `Post centers, ${originLabel}: ${postMarks.join(', ')}.`,
  ].join('\n');
  return { summary, insideRun, postMarks, originLabel, notes };
}
