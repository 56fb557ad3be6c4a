import { DEFAULT_RULE_ID, DEFAULT_STYLE_ID } from '../../src/lib/catalog/builtInCatalog';
import type { SectionFields } from '../../src/lib/jobs/types';
import type { SectionInputs } from '../../src/lib/layout/inputs';
import { MM_PER_INCH } from '../../src/lib/length/units';

export const SAMPLE_STYLE_ID = 'sample-style';
export const SAMPLE_RULE_ID = 'sample-rule';

const STYLE_IDS = [DEFAULT_STYLE_ID, 'aluminum-round-3-4', 'iron-square-1-2', SAMPLE_STYLE_ID];
const FLAT_LABELS = ['Front', 'Left side', 'Right side', 'Landing', 'Back', 'By the gate'];
const STEPS = { riseMm: 190.5, treadMm: 254, nosingMm: 25.4 };
const COMMON_INPUTS = { postWidthMm: 88.9, overrideCount: null, markReference: 'center' } as const;

/** The last section of every seventh project has too few balusters, and fails. */
export function createSampleSections(projectIndex: number, sectionCount: number): SectionFields[] {
  return Array.from({ length: sectionCount }, (_, sectionIndex) => {
    const isFailing = projectIndex % 7 === 2 && sectionIndex === sectionCount - 1;
    const inputs = createInputs(projectIndex, sectionIndex);
    const styleId = STYLE_IDS[projectIndex % STYLE_IDS.length] ?? DEFAULT_STYLE_ID;
    return {
      label: getLabel(inputs, sectionIndex),
      quantity: sectionIndex % 3 === 1 ? 2 : 1,
      balusterHeightMm: projectIndex % 2 === 0 ? 812.8 : null,
      postCount: inputs.kind === 'flat' ? null : 2,
      notes: sectionIndex === 0 ? 'Measured at the top rail. Check the corner post for plumb.' : '',
      inputs: isFailing ? { ...inputs, overrideCount: 1 } : inputs,
      baluster:
        projectIndex % 9 === 8
          ? { kind: 'custom', widthMm: 28.575, narrowestWidthMm: 28.575 }
          : { kind: 'style', styleId },
      codeRuleId: projectIndex % 11 === 5 ? SAMPLE_RULE_ID : DEFAULT_RULE_ID,
    };
  });
}

function createInputs(projectIndex: number, sectionIndex: number): SectionInputs {
  const eighthCount = (projectIndex * 131 + sectionIndex * 197) % 480;
  const runInputs = {
    ...COMMON_INPUTS,
    runLengthMm: (42 + eighthCount / 8) * MM_PER_INCH,
    runMode: projectIndex % 5 === 3 ? 'centerToCenter' : 'inside',
    fixedOnCenterMm: null,
    bracketAllowanceMm: 0,
  } as const;
  if (sectionIndex % 10 === 7) {
    return { kind: 'treads', ...COMMON_INPUTS, ...STEPS, treadCount: 4 + (projectIndex % 9) };
  }
  if (sectionIndex % 10 === 2) {
    const slope = { kind: 'steps', ...STEPS, railClearanceMm: 12.7 } as const;
    return { kind: 'rake', ...runInputs, runAxis: 'slope', slope };
  }
  return { kind: 'flat', ...runInputs };
}

function getLabel({ kind }: SectionInputs, sectionIndex: number): string {
  const flatLabel = FLAT_LABELS[sectionIndex % FLAT_LABELS.length] ?? 'Front';
  const label = { flat: flatLabel, rake: 'Stair', treads: 'Open stair' }[kind];
  return sectionIndex < FLAT_LABELS.length ? label : `${label} ${sectionIndex + 1}`;
}
