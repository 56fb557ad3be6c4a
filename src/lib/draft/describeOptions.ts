import { DEFAULT_NOSING_MM } from '../layout/limits';
import { formatExactLength } from '../length/formatLength';
import { isSameLength } from '../length/tolerance';
import type { Units } from '../length/units';
import type { LayoutDraft } from './layoutDraft';
import { type LengthDraft, parseLengthDraft } from './lengthDraft';

/** The stair triangle needs a rise and a tread. */
export function hasTriangleOptions(draft: LayoutDraft): boolean {
  return draft.kind === 'rake' && draft.angle === null;
}

/** Lists the optional inputs that differ from their defaults, or else the available ones. */
export function describeOptions(draft: LayoutDraft, units: Units): string {
  function describeOption(label: string, option: LengthDraft, defaultMm?: number): string[] {
    const parsed = parseLengthDraft(option);
    if (!parsed.ok) return [];
    if (defaultMm !== undefined && isSameLength(parsed.lengthMm, defaultMm)) return [];
    return [`${label} ${formatExactLength(parsed.lengthMm, units)}`];
  }

  const options = [
    ...describeOption('Spacing', draft.fixedOnCenter),
    ...describeOption('Brackets', draft.bracketAllowance, 0),
  ];
  if (hasTriangleOptions(draft)) {
    options.push(
      ...describeOption('Nosing', draft.nosing, DEFAULT_NOSING_MM),
      ...describeOption('Rail clearance', draft.railClearance),
    );
  }

  if (options.length > 0) return options.join(' · ');
  return draft.kind === 'rake'
    ? 'Stair triangle, fixed spacing, brackets'
    : 'Fixed spacing, brackets';
}
