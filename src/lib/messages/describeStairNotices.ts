import type { CodeRule, EvaluatedLayout } from '../catalog/types';
import type { RailResult } from '../layout/results';
import { formatExactLength, formatLength } from '../length/formatLength';
import { getStepBelow } from '../length/roundToStep';
import { getTapeStepMm, type LengthFormat } from '../length/units';
import type { Notice } from './types';

/** What a stair result leaves for the builder to check. Empty for a flat rail. */
export function describeStairNotices(
  { result, rule }: EvaluatedLayout,
  format: LengthFormat,
): Notice[] {
  if (result.inputs.kind === 'flat') return [];
  const notices: Notice[] =
    result.kind === 'treads'
      ? [
          {
            tone: 'warning',
            text: 'Check the gaps at the newels: they are not part of this layout',
          },
        ]
      : describeTriangle(result, format);
  return [...notices, ...describeHandrail(rule, format)];
}

function describeTriangle({ triangle }: RailResult, format: LengthFormat): Notice[] {
  switch (triangle.kind) {
    case 'notApplicable':
      return [
        { tone: 'warning', text: 'Stair triangle not checked: this rule sets no limit for it' },
      ];
    case 'needsSteps':
      return [
        {
          tone: 'warning',
          text: 'Stair triangle not checked: it needs the rise and tread, not an angle',
        },
      ];
    case 'needsClearance':
      return [
        {
          tone: 'warning',
          text: `Stair triangle not checked: ${describeClearance(triangle.maxClearanceMm, format)}`,
        },
      ];
    case 'checked':
      return triangle.status === 'pass'
        ? [{ tone: 'info', text: 'The stair triangle check holds for closed risers only' }]
        : [
            {
              tone: 'warning',
              text: `Stair triangle fails: ${describeClearance(triangle.maxClearanceMm, format)}`,
            },
          ];
  }
}

function describeClearance(maxClearanceMm: number, format: LengthFormat): string {
  const clearanceMm = getStepBelow(maxClearanceMm, getTapeStepMm(format));
  if (clearanceMm < 0) return 'no open triangle can pass under this rule, so close it in';
  if (clearanceMm === 0) return 'keep the bottom rail tight to the nosings';
  return `keep the bottom rail within ${formatExactLength(clearanceMm, format.units)} of the nosings`;
}

function describeHandrail({ handrail }: CodeRule, format: LengthFormat): Notice[] {
  if (!handrail) return [];
  const minHeight = formatLength(handrail.minHeightMm, format, 'up');
  const maxHeight = formatLength(handrail.maxHeightMm, format, 'down');
  return [
    {
      tone: 'info',
      text: `Handrail height: ${minHeight} to ${maxHeight} above the nosings (${handrail.citation})`,
    },
  ];
}
