import { formatAngle, formatTapeLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import type { CutListRow, Piece } from '../materials/calculateCutList';

export interface CutListRowDescription {
  section: string;
  piece: string;
  quantity: string;
  length: string;
  /** The saw setting off square. Examples: `Square`, `36.9°`, `36.9° top only`. */
  cut: string;
}

const PIECE_LABELS: Record<Piece['piece'], string> = {
  topRail: 'Top rail',
  bottomRail: 'Bottom rail',
  baluster: 'Baluster',
  treadBaluster: 'Baluster',
};

export function describeCutListRow(row: CutListRow, format: LengthFormat): CutListRowDescription {
  const angle = row.sawAngleDeg === 0 ? 'Square' : formatAngle(row.sawAngleDeg);
  return {
    section: row.sectionLabel,
    piece: PIECE_LABELS[row.piece],
    quantity: String(row.quantity),
    length: row.lengthMm === null ? 'No height set' : formatTapeLength(row.lengthMm, format),
    cut: row.piece === 'treadBaluster' ? `${angle} top only` : angle,
  };
}
