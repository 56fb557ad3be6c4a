import type { BalusterChoice, LayoutSpec } from '../catalog/types';
import type { BalusterSize, SectionInputs, Slope, Steps } from '../layout/inputs';
import { createDefaultDraft, type LayoutDraft } from './layoutDraft';
import { createLengthDraft } from './lengthDraft';

export function getSizeFields({ widthMm, narrowestWidthMm }: BalusterSize): Partial<LayoutDraft> {
  return {
    balusterWidth: createLengthDraft(widthMm),
    narrowestWidth: createLengthDraft(narrowestWidthMm < widthMm ? narrowestWidthMm : null),
  };
}

function getBalusterFields(baluster: BalusterChoice): Partial<LayoutDraft> {
  return baluster.kind === 'style'
    ? { styleId: baluster.styleId }
    : { styleId: null, ...getSizeFields(baluster) };
}

function getStepFields(steps: Steps): Partial<LayoutDraft> {
  return {
    rise: createLengthDraft(steps.riseMm),
    tread: createLengthDraft(steps.treadMm),
    nosing: createLengthDraft(steps.nosingMm),
  };
}

function getSlopeFields(slope: Slope): Partial<LayoutDraft> {
  return slope.kind === 'angle'
    ? { angle: String(slope.angleDeg) }
    : { ...getStepFields(slope), railClearance: createLengthDraft(slope.railClearanceMm) };
}

function getGeometryFields(inputs: SectionInputs): Partial<LayoutDraft> {
  if (inputs.kind === 'treads') {
    return { ...getStepFields(inputs), treadCount: String(inputs.treadCount) };
  }
  return {
    runMode: inputs.runMode,
    runLength: createLengthDraft(inputs.runLengthMm),
    fixedOnCenter: createLengthDraft(inputs.fixedOnCenterMm),
    bracketAllowance: createLengthDraft(inputs.bracketAllowanceMm || null),
    ...(inputs.kind === 'rake' && { runAxis: inputs.runAxis, ...getSlopeFields(inputs.slope) }),
  };
}

/** The inverse of `evaluateDraft`: an unedited draft evaluates to the same spec. */
export function createDraftFromSpec({ inputs, baluster, codeRuleId }: LayoutSpec): LayoutDraft {
  return {
    ...createDefaultDraft(codeRuleId),
    ...getGeometryFields(inputs),
    ...getBalusterFields(baluster),
    kind: inputs.kind,
    postWidth: createLengthDraft(inputs.postWidthMm),
    overrideCount: inputs.overrideCount,
    markReference: inputs.markReference,
  };
}
