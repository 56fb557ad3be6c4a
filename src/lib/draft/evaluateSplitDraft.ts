import type { SplitField } from '../layout/errors';
import { getStepAngleDeg, type Rake } from '../layout/slope';
import { type RunSplit, type SplitInput, splitRun } from '../layout/splitRun';
import type { LengthFormat } from '../length/units';
import { describeSplitError } from '../messages/describeSplitError';
import { createFieldReader, type FieldErrors, type FieldReader } from './createFieldReader';
import { describePending } from './describePending';
import type { LayoutDraft } from './layoutDraft';
import type { SplitDraft } from './splitDraft';

type SplitDraftField = SplitField | 'rise' | 'tread';

export type PendingSplit = {
  state: 'incomplete' | 'invalid';
  field: SplitDraftField;
  errors: FieldErrors<SplitDraftField>;
};

export type SplitEvaluation = { state: 'valid'; input: SplitInput; split: RunSplit } | PendingSplit;

function readRake(layout: LayoutDraft, reader: FieldReader<SplitDraftField>): Rake {
  const angleDeg =
    layout.angle === null
      ? getStepAngleDeg({
          riseMm: reader.readLength('rise', layout.rise),
          treadMm: reader.readLength('tread', layout.tread),
        })
      : reader.readAngle('angle', layout.angle);
  return { angleDeg, runAxis: layout.runAxis };
}

export function evaluateSplitDraft(draft: SplitDraft, format: LengthFormat): SplitEvaluation {
  const { layout } = draft;
  const reader = createFieldReader<SplitDraftField>();
  const input: SplitInput = {
    overallLengthMm: reader.readLength('overallLength', draft.overallLength),
    postWidthMm: reader.readLength('postWidth', layout.postWidth),
    maxOpeningMm: reader.readLength('maxOpening', draft.maxOpening),
    rake: layout.kind === 'flat' ? undefined : readRake(layout, reader),
  };

  const [unreadableField] = Object.keys(reader.errors) as SplitDraftField[];
  if (unreadableField) return { state: 'invalid', field: unreadableField, errors: reader.errors };
  const [emptyField] = reader.emptyFields;
  if (emptyField) return { state: 'incomplete', field: emptyField, errors: {} };

  const result = splitRun(input);
  if (result.ok) return { state: 'valid', input, split: result.split };

  // As in the layout form, the rise reports an angle that comes from the steps.
  const { error } = result;
  const field = error.field === 'angle' && layout.angle === null ? 'rise' : error.field;
  return { state: 'invalid', field, errors: { [field]: describeSplitError(error, format) } };
}

export function getSplitErrors(
  evaluation: SplitEvaluation,
  areEmptyFieldsErrors: boolean,
): FieldErrors<SplitDraftField> {
  if (evaluation.state === 'valid') return {};
  return evaluation.state === 'incomplete' && areEmptyFieldsErrors
    ? { [evaluation.field]: describePending(evaluation) }
    : evaluation.errors;
}
