import type { EvaluatedLayout } from '../catalog/types';
import { formatAngle, formatTapeLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { formatCount } from './formatCount';

/** The inside run along the rail, as the drawing dimensions it: `72"`, `12 treads · 36.9°`. */
export function describeRun({ result }: EvaluatedLayout, format: LengthFormat): string {
  const run =
    result.kind === 'treads'
      ? formatCount(result.inputs.treadCount, 'tread')
      : formatTapeLength(result.layout.insideRunMm, format);
  return result.inputs.kind === 'flat' ? run : `${run} · ${formatAngle(result.layout.angleDeg)}`;
}
