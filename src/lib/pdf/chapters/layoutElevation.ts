import type { EvaluatedLayout } from '../../catalog/types';
import { buildElevation, type ElevationOptions } from '../../drawing/buildElevation';
import { getPrintPalette } from '../svg/printColors';
import { renderDrawing } from '../svg/renderDrawing';
import type { Fragment } from '../svg/text';

export function layoutElevation(layout: EvaluatedLayout, options: ElevationOptions): Fragment {
  const drawing = buildElevation(layout, options);
  const palette = getPrintPalette(layout.style?.material ?? 'wood');
  return { height: drawing.height, svg: renderDrawing(drawing, palette, 'Railing drawing') };
}
