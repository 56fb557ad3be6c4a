import type { Material, Profile } from '../catalog/types';
import { styleSchema } from '../jobs/catalogSchemas';
import { getCopyName } from '../jobs/getCopyName';
import type { StyleFields } from '../jobs/types';
import type { Units } from '../length/units';
import { createFieldReader } from './createFieldReader';
import { createLengthDraft, EMPTY_LENGTH, type LengthDraft } from './lengthDraft';
import { type EntryEvaluation, validateEntry } from './validateEntry';

/** The style form as typed, under the keys of `StyleFields`. */
export interface StyleDraft {
  name: string;
  material: Material;
  profile: Profile;
  widthMm: LengthDraft;
  /** Empty selects the width. */
  narrowestWidthMm: LengthDraft;
  /** Empty selects the width, except for a flat profile, which requires a depth. */
  depthMm: LengthDraft;
  defaultLengthMm: LengthDraft;
}

const TRAILING_SIZE_PATTERN = / \d[\d /]*(?:"| mm)$/;
const INITIAL_LENGTH_MM: Record<Units, number> = { imperial: 914.4, metric: 900 };

export function createEmptyStyleDraft(units: Units): StyleDraft {
  return {
    name: '',
    material: 'wood',
    profile: 'square',
    widthMm: EMPTY_LENGTH,
    narrowestWidthMm: EMPTY_LENGTH,
    depthMm: EMPTY_LENGTH,
    defaultLengthMm: createLengthDraft(INITIAL_LENGTH_MM[units]),
  };
}

/** The inverse of `evaluateStyleDraft`: an unedited draft evaluates to the same fields. */
export function createStyleDraft(style: StyleFields): StyleDraft {
  const { name, material, profile, widthMm, narrowestWidthMm, depthMm } = style;
  return {
    name,
    material,
    profile,
    widthMm: createLengthDraft(widthMm),
    narrowestWidthMm: createLengthDraft(narrowestWidthMm === widthMm ? null : narrowestWidthMm),
    depthMm: createLengthDraft(depthMm === widthMm && profile !== 'flat' ? null : depthMm),
    defaultLengthMm: createLengthDraft(style.defaultLengthMm),
  };
}

/** Drops the size from the end of the name, since the copy is about to get another size. */
export function createStyleCopyDraft(style: StyleFields): StyleDraft {
  const name = getCopyName(style.name.replace(TRAILING_SIZE_PATTERN, ''), 'copy');
  return createStyleDraft({ ...style, name });
}

export function evaluateStyleDraft(draft: StyleDraft): EntryEvaluation<StyleFields> {
  const reader = createFieldReader<keyof StyleFields>();
  const widthMm = reader.readLength('widthMm', draft.widthMm);
  const readDepth = draft.profile === 'flat' ? reader.readLength : reader.readOptionalLength;
  const narrowestWidthMm = reader.readOptionalLength('narrowestWidthMm', draft.narrowestWidthMm);
  const depthMm = readDepth('depthMm', draft.depthMm);

  const fields: StyleFields = {
    ...draft,
    widthMm,
    narrowestWidthMm: narrowestWidthMm ?? widthMm,
    depthMm: depthMm ?? widthMm,
    defaultLengthMm: reader.readLength('defaultLengthMm', draft.defaultLengthMm),
  };
  const { errors } = validateEntry(styleSchema, fields, reader);
  // An empty field inherits the width, and must not repeat its error.
  if (narrowestWidthMm === null) delete errors.narrowestWidthMm;
  if (depthMm === null) delete errors.depthMm;
  return { fields, errors };
}

/** The fields once every size is valid, with or without a name. */
export function getStylePreview(draft: StyleDraft): StyleFields | null {
  const { fields, errors } = evaluateStyleDraft(draft);
  return Object.keys(errors).every((field) => field === 'name') ? fields : null;
}
