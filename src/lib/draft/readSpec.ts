import type { BalusterChoice, LayoutSpec } from '../catalog/types';
import type { LayoutField } from '../layout/errors';
import type { SectionInputs, Slope, Steps } from '../layout/inputs';
import { DEFAULT_NOSING_MM } from '../layout/limits';
import type { FieldReader } from './createFieldReader';
import type { LayoutDraft } from './layoutDraft';

type Reader = FieldReader<LayoutField>;

function readSteps(draft: LayoutDraft, reader: Reader): Steps {
  return {
    riseMm: reader.readLength('rise', draft.rise),
    treadMm: reader.readLength('tread', draft.tread),
    nosingMm: reader.readOptionalLength('nosing', draft.nosing) ?? DEFAULT_NOSING_MM,
  };
}

function readSlope(draft: LayoutDraft, reader: Reader): Slope {
  if (draft.angle !== null) {
    return { kind: 'angle', angleDeg: reader.readAngle('angle', draft.angle) };
  }
  return {
    kind: 'steps',
    ...readSteps(draft, reader),
    railClearanceMm: reader.readOptionalLength('railClearance', draft.railClearance),
  };
}

function readInputs(draft: LayoutDraft, reader: Reader): SectionInputs {
  const common = {
    postWidthMm: reader.readLength('postWidth', draft.postWidth),
    overrideCount: draft.overrideCount,
    markReference: draft.markReference,
  };
  if (draft.kind === 'treads') {
    const steps = readSteps(draft, reader);
    const treadCount = reader.readInteger('treadCount', draft.treadCount);
    return { kind: 'treads', ...common, ...steps, treadCount };
  }

  const run = {
    ...common,
    runLengthMm: reader.readLength('runLength', draft.runLength),
    runMode: draft.runMode,
    fixedOnCenterMm: reader.readOptionalLength('fixedOnCenter', draft.fixedOnCenter),
    bracketAllowanceMm: reader.readOptionalLength('bracketAllowance', draft.bracketAllowance) ?? 0,
  };
  return draft.kind === 'flat'
    ? { kind: 'flat', ...run }
    : { kind: 'rake', ...run, runAxis: draft.runAxis, slope: readSlope(draft, reader) };
}

function readBaluster(draft: LayoutDraft, reader: Reader): BalusterChoice {
  if (draft.styleId !== null) return { kind: 'style', styleId: draft.styleId };
  const widthMm = reader.readLength('balusterWidth', draft.balusterWidth);
  const narrowestWidthMm = reader.readOptionalLength('narrowestWidth', draft.narrowestWidth);
  return { kind: 'custom', widthMm, narrowestWidthMm: narrowestWidthMm ?? widthMm };
}

/** Reads only the fields that the draft's kind uses. */
export function readSpec(draft: LayoutDraft, reader: Reader): LayoutSpec {
  return {
    inputs: readInputs(draft, reader),
    baluster: readBaluster(draft, reader),
    codeRuleId: draft.codeRuleId,
  };
}
