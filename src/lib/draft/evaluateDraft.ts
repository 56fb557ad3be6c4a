import { evaluateSpec } from '../catalog/evaluateSpec';
import type { Catalog, EvaluatedLayout, LayoutSpec } from '../catalog/types';
import type { LayoutField } from '../layout/errors';
import type { LengthFormat } from '../length/units';
import { describeLayoutError } from '../messages/describeLayoutError';
import { createFieldReader, type FieldErrors } from './createFieldReader';
import { getFormField } from './getFormField';
import type { LayoutDraft } from './layoutDraft';
import { readSpec } from './readSpec';

export type DraftEvaluation =
  | { state: 'valid'; spec: LayoutSpec; layout: EvaluatedLayout }
  /** A required field is empty, which is not an error. */
  | { state: 'incomplete'; field: LayoutField }
  /** `field` is the first key of `errors`. */
  | { state: 'invalid'; field: LayoutField; errors: FieldErrors<LayoutField> };

export function evaluateDraft(
  draft: LayoutDraft,
  catalog: Catalog,
  format: LengthFormat,
): DraftEvaluation {
  const reader = createFieldReader<LayoutField>();
  const spec = readSpec(draft, reader);

  const [unreadableField] = Object.keys(reader.errors) as LayoutField[];
  if (unreadableField) return { state: 'invalid', field: unreadableField, errors: reader.errors };
  const [emptyField] = reader.emptyFields;
  if (emptyField) return { state: 'incomplete', field: emptyField };

  const evaluation = evaluateSpec(spec, catalog);
  if (evaluation.ok) return { state: 'valid', spec, layout: evaluation.layout };

  const field = getFormField(draft, evaluation.error.field);
  const errors = { [field]: describeLayoutError(evaluation.error, format) };
  return { state: 'invalid', field, errors };
}
