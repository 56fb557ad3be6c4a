import { evaluateSpec } from '../catalog/evaluateSpec';
import type { Catalog, EvaluatedLayout } from '../catalog/types';
import type { SectionFields } from '../jobs/types';
import type { Status } from '../layout/results';

export interface Piece {
  /** A tread baluster is cut at the saw angle on top and square at the bottom. */
  piece: 'topRail' | 'bottomRail' | 'baluster' | 'treadBaluster';
  /** For all copies of the section. */
  quantity: number;
  /** Null for a baluster with a custom width and no height. */
  lengthMm: number | null;
  /** Off square; 0 on a flat rail. */
  sawAngleDeg: number;
}

export interface CutListRow extends Piece {
  sectionIndex: number;
  sectionLabel: string;
  sectionStatus: Status;
}

/** Invalid sections have no rows. */
export function calculateCutList(sections: SectionFields[], catalog: Catalog): CutListRow[] {
  return sections.flatMap((section, sectionIndex) => {
    const evaluation = evaluateSpec(section, catalog);
    if (!evaluation.ok) return [];
    return listPieces(section, evaluation.layout).map((piece) => ({
      ...piece,
      sectionIndex,
      sectionLabel: section.label,
      sectionStatus: evaluation.layout.result.status,
    }));
  });
}

/** A section on treads has no rails here: its handrail length depends on where the newels stand. */
export function listPieces(section: SectionFields, { result, style }: EvaluatedLayout): Piece[] {
  const { quantity } = section;
  const sawAngleDeg = result.layout.angleDeg;
  const balusterLengthMm = section.balusterHeightMm ?? style?.defaultLengthMm ?? null;

  if (result.kind === 'treads') {
    return result.layout.extraLengthsMm.map((extraLengthMm) => ({
      piece: 'treadBaluster',
      quantity: result.inputs.treadCount * quantity,
      lengthMm: balusterLengthMm === null ? null : balusterLengthMm + extraLengthMm,
      sawAngleDeg,
    }));
  }

  const pieces: Piece[] = [
    { piece: 'topRail', quantity, lengthMm: result.railCutLengthMm, sawAngleDeg },
    { piece: 'bottomRail', quantity, lengthMm: result.railCutLengthMm, sawAngleDeg },
    {
      piece: 'baluster',
      quantity: result.balusterCount * quantity,
      lengthMm: balusterLengthMm,
      sawAngleDeg,
    },
  ];
  return pieces.filter((piece) => piece.quantity > 0);
}
