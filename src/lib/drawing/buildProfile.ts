import type { BalusterStyle } from '../catalog/types';
import { formatExactLength } from '../length/formatLength';
import type { Units } from '../length/units';
import { createFill, createLabel, createStroke, estimateLabelWidth } from './createShapes';
import { drawDimension } from './drawDimension';
import { clampValue, createRotation, type Point } from './geometry';
import { traceEllipse, traceLine, traceRectangle } from './paths';
import type { Drawing, Shape } from './shapes';
import { getNarrowestHeightRatio, traceSilhouette } from './silhouette';

type CrossSection = Pick<BalusterStyle, 'profile' | 'widthMm' | 'narrowestWidthMm' | 'depthMm'>;
type ProfiledStyle = CrossSection & Pick<BalusterStyle, 'defaultLengthMm'>;

interface ProfileOptions {
  width: number;
  height: number;
  units: Units;
}

const TEXT_SIZE = 14;
const TEXT_STYLE = { size: TEXT_SIZE, paint: 'dimension' } as const;
const DIMENSION_OFFSET = 14;
const MIN_DRAWN_SIDE = 2;
/** A cross-section this large fills the space that it is given. */
const FULL_SIZE_MM = 76;

/** Grows with the square root of the size, so that 1/2" iron and 4" glass both stay readable. */
function getDrawnSides(style: CrossSection, maxSide: number): Point {
  const sideMm = Math.max(style.widthMm, style.depthMm);
  const scale = (maxSide * clampValue(Math.sqrt(sideMm / FULL_SIZE_MM), 0.3, 1)) / sideMm;
  return [
    Math.max(style.widthMm * scale, MIN_DRAWN_SIDE),
    Math.max(style.depthMm * scale, MIN_DRAWN_SIDE),
  ];
}

function traceCrossSection(style: CrossSection, [x, y]: Point, [width, depth]: Point): string {
  if (style.profile === 'round') return traceEllipse([x, y], width / 2, depth / 2);
  const cornerRadius = Math.min(width, depth) * (style.profile === 'flat' ? 0.3 : 0.09);
  return traceRectangle(
    [x - width / 2, y - depth / 2],
    [x + width / 2, y + depth / 2],
    cornerRadius,
  );
}

export function buildCrossSection(style: CrossSection, size: number): Drawing {
  const path = traceCrossSection(style, [size / 2, size / 2], getDrawnSides(style, size * 0.72));
  return { width: size, height: size, shapes: createFill('baluster', [path]) };
}

function createLabelRightOf(text: string, [x, y]: Point): Shape {
  const centerX = x + 6 + estimateLabelWidth(text, TEXT_SIZE) / 2;
  return createLabel(text, [centerX, y + TEXT_SIZE * 0.35], TEXT_STYLE);
}

function drawSideView(style: ProfiledStyle, { width, height, units }: ProfileOptions): Shape[] {
  const centerX = width * 0.22;
  const bottom = height - 1;
  const length = height - 2;
  // Twice the true proportion: at true scale a baluster is too slender to show its turnings.
  const drawnWidth = clampValue(
    (2 * length * style.widthMm) / style.defaultLengthMm,
    4,
    width * 0.12,
  );
  const silhouette = traceSilhouette(style, drawnWidth, (offset, ratio) => [
    centerX + offset,
    bottom - ratio * length,
  ]);
  const shapes = [
    ...createFill('baluster', [silhouette]),
    ...drawDimension(
      createRotation([centerX - drawnWidth / 2 - DIMENSION_OFFSET - 4, bottom], 90),
      {
        label: formatExactLength(style.defaultLengthMm, units),
        length,
        textSize: TEXT_SIZE,
        angleDeg: 90,
      },
    ),
  ];
  if (style.narrowestWidthMm >= style.widthMm) return shapes;

  const y = bottom - getNarrowestHeightRatio(style) * length;
  const leaderStart = centerX + (drawnWidth * style.narrowestWidthMm) / style.widthMm / 2 + 3;
  const leaderEnd: Point = [leaderStart + DIMENSION_OFFSET, y];
  return [
    ...shapes,
    ...createStroke('dimension', 1, [traceLine([leaderStart, y], leaderEnd)]),
    createLabelRightOf(formatExactLength(style.narrowestWidthMm, units), leaderEnd),
  ];
}

function drawEndView(style: CrossSection, { width, height, units }: ProfileOptions): Shape[] {
  const [x, y] = [width * 0.62, height * 0.55];
  const [drawnWidth, drawnDepth] = getDrawnSides(style, Math.min(width * 0.27, height * 0.55));
  const [left, right] = [x - drawnWidth / 2, x + drawnWidth / 2];
  const [top, bottom] = [y - drawnDepth / 2, y + drawnDepth / 2];
  const lineY = top - DIMENSION_OFFSET;
  const lineX = right + DIMENSION_OFFSET;
  const lines = [
    traceLine([left, lineY], [right, lineY]),
    ...[left, right].map((tickX) => traceLine([tickX, lineY - 3.5], [tickX, lineY + 3.5])),
    traceLine([lineX, top], [lineX, bottom]),
    ...[top, bottom].map((tickY) => traceLine([lineX - 3.5, tickY], [lineX + 3.5, tickY])),
  ];
  return [
    ...createFill('baluster', [traceCrossSection(style, [x, y], [drawnWidth, drawnDepth])]),
    ...createStroke('dimension', 1, lines),
    createLabel(formatExactLength(style.widthMm, units), [x, lineY - 8], TEXT_STYLE),
    createLabelRightOf(formatExactLength(style.depthMm, units), [lineX + 3, y]),
  ];
}

export function buildStyleProfile(style: ProfiledStyle, options: ProfileOptions): Drawing {
  const shapes = [...drawSideView(style, options), ...drawEndView(style, options)];
  return { width: options.width, height: options.height, shapes };
}
