import type { Drawing, Paint } from '@/lib/drawing/shapes';

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
  centerX: number;
}

export function listPoints(path: string): [x: number, y: number][] {
  const withoutArcRadii = path.replace(/A\S+ \S+ 0 0 1 /g, ' ');
  const pairs = withoutArcRadii.matchAll(/([^\sMLQZ]+) ([^\sMLQZ]+)/g);
  return [...pairs].map(([, x, y]) => [Number(x), Number(y)]);
}

function getBounds(path: string): Bounds {
  const points = listPoints(path);
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  return {
    left,
    right,
    top: Math.min(...ys),
    bottom: Math.max(...ys),
    centerX: (left + right) / 2,
  };
}

/** The separate outlines and lines of one paint, in drawing order. */
export function listSubpaths(drawing: Drawing, paint: Paint): string[] {
  return drawing.shapes.flatMap((shape) =>
    shape.kind !== 'text' && shape.paint === paint ? shape.path.split(/(?=M)/) : [],
  );
}

export function listBounds(drawing: Drawing, paint: Paint): Bounds[] {
  return listSubpaths(drawing, paint).map(getBounds);
}

export function listTexts(drawing: Drawing, paint?: Paint): string[] {
  return drawing.shapes.flatMap((shape) =>
    shape.kind === 'text' && (paint ?? shape.paint) === shape.paint ? [shape.text] : [],
  );
}

/** Includes points that are not finite. */
export function listPointsOutside(drawing: Drawing): [number, number][] {
  const tolerance = 1;
  const isWithin = (value: number, max: number) => value >= -tolerance && value <= max + tolerance;
  return drawing.shapes
    .flatMap((shape): [number, number][] =>
      shape.kind === 'text' ? [[shape.x, shape.y]] : listPoints(shape.path),
    )
    .filter(([x, y]) => !isWithin(x, drawing.width) || !isWithin(y, drawing.height));
}
