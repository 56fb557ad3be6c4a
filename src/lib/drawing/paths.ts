import { createShear, formatCoordinate, type Point, type Transform } from './geometry';

/** In local coordinates, so `top` is greater than `bottom`. */
export interface Box {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

function formatPoint(point: Point): string {
  return `${formatCoordinate(point[0])} ${formatCoordinate(point[1])}`;
}

function joinPoints(points: Point[]): string {
  let path = '';
  for (const point of points) path += (path === '' ? 'M' : 'L') + formatPoint(point);
  return path;
}

export function traceLine(...points: Point[]): string {
  return joinPoints(points);
}

/**
 * List the points clockwise. Shapes of one paint share a path, and under the nonzero fill rule
 * the overlap of two opposite windings is a hole.
 */
export function tracePolygon(points: Point[]): string {
  return `${joinPoints(points)}Z`;
}

export function traceBox(transform: Transform, box: Box, cornerRadius = 0): string {
  const { left, right, bottom, top } = box;
  const formatAt = (x: number, y: number) => formatPoint(transform(x, y));
  const radius = Math.min(cornerRadius, (right - left) / 2, (top - bottom) / 2);
  if (radius <= 0) {
    return `M${formatAt(left, top)}L${formatAt(right, top)}L${formatAt(right, bottom)}L${formatAt(left, bottom)}Z`;
  }
  return (
    `M${formatAt(left, top - radius)}Q${formatAt(left, top)} ${formatAt(left + radius, top)}` +
    `L${formatAt(right - radius, top)}Q${formatAt(right, top)} ${formatAt(right, top - radius)}` +
    `L${formatAt(right, bottom + radius)}Q${formatAt(right, bottom)} ${formatAt(right - radius, bottom)}` +
    `L${formatAt(left + radius, bottom)}Q${formatAt(left, bottom)} ${formatAt(left, bottom + radius)}Z`
  );
}

export function traceRectangle(topLeft: Point, bottomRight: Point, cornerRadius = 0): string {
  const width = bottomRight[0] - topLeft[0];
  const height = bottomRight[1] - topLeft[1];
  const box = { left: 0, right: width, bottom: -height, top: 0 };
  return traceBox(createShear(topLeft, 0), box, cornerRadius);
}

export function tracePost(topLeft: Point, bottomRight: Point): string {
  const width = bottomRight[0] - topLeft[0];
  return traceRectangle(topLeft, bottomRight, Math.min(width * 0.14, 2));
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY: number): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 0 1 `;
  const start = formatPoint([x - radiusX, y]);
  return `M${start}${arc}${formatPoint([x + radiusX, y])}${arc}${start}Z`;
}
