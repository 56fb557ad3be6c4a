import { toHorizontal } from '../layout/slope';
import type { RunSplit } from '../layout/splitRun';
import { formatTapeLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getElevationHeight } from './buildElevation';
import { createFill, createLabel, DIGIT_HEIGHT_EM, estimateLabelWidth } from './createShapes';
import { drawDimension, getDimensionDepth, getDimensionOffset } from './drawDimension';
import { drawTape, getTapeDepth, TAPE_GAP } from './drawTape';
import { clampValue, convertToRadians, createRotation, createShear, type Point } from './geometry';
import { traceBox } from './paths';
import type { Drawing, Shape } from './shapes';

export interface SplitElevationOptions {
  width: number;
  format: LengthFormat;
  angleDeg: number;
  /** False omits every length but the tape's, for an illustration. */
  hasDimensions: boolean;
}

/** Only the run is to scale. Sizes are in points. */
interface SplitFit {
  /** Points per millimetre. */
  scale: number;
  railHeight: number;
  /** The underside of the bottom rail at the outside face of the first post. */
  origin: Point;
}

const LABEL_SIZE = 12.5;
const NUMBER_SIZE = 10;
const POST_OVERHANG = 4;
const RAIL_THICKNESS = 3.5;
const MIN_POST_WIDTH = 6;
const MAX_POST_WIDTH = 20;
const RAKE_RAIL_HEIGHT_RATIO = 0.2;

/** Perpendicular to the rail. */
const DEPTH_ABOVE = POST_OVERHANG + getDimensionDepth(LABEL_SIZE) + 1;
const DEPTH_BELOW = POST_OVERHANG + TAPE_GAP + getTapeDepth(NUMBER_SIZE) + 1;

function fitSplit(overallMm: number, angleDeg: number, width: number, height: number): SplitFit {
  const angle = convertToRadians(angleDeg);
  const above = DEPTH_ABOVE * Math.cos(angle);
  const below = DEPTH_BELOW * Math.cos(angle);
  const margin = MIN_POST_WIDTH / 2 + DEPTH_BELOW * Math.sin(angle);
  const railHeight = angleDeg === 0 ? height - above - below : height * RAKE_RAIL_HEIGHT_RATIO;
  const maxRise = height - above - below - railHeight;
  const run = Math.min(width - 2 * margin, angleDeg === 0 ? Infinity : maxRise / Math.tan(angle));
  return {
    scale: run / toHorizontal(overallMm, angleDeg),
    railHeight,
    origin: [(width - run) / 2, height - below - (maxRise - run * Math.tan(angle)) / 2],
  };
}

function drawBays(split: RunSplit, fit: SplitFit, options: SplitElevationOptions): Shape[] {
  const { angleDeg, format, hasDimensions } = options;
  const { railHeight, scale } = fit;
  const transform = createShear(fit.origin, angleDeg);
  const centers = split.postMarksMm.map((markMm) => toHorizontal(markMm, angleDeg) * scale);
  const [first = 0, second = 0] = centers;
  const pitch = second - first;
  const postWidth = Math.min(clampValue(2 * first, MIN_POST_WIDTH, MAX_POST_WIDTH), pitch / 2);

  const rails = [0, railHeight - RAIL_THICKNESS].map((bottom) => {
    const right = first + pitch * split.bayCount;
    return traceBox(transform, { left: first, right, bottom, top: bottom + RAIL_THICKNESS });
  });
  const posts = centers.map((center) => {
    const edges = { left: center - postWidth / 2, right: center + postWidth / 2 };
    const box = { ...edges, bottom: -POST_OVERHANG, top: railHeight + POST_OVERHANG };
    return traceBox(transform, box, 1.5);
  });
  const frame = [...createFill('frame', rails), ...createFill('baluster', posts)];

  const label = formatTapeLength(split.insideRunMm, format);
  const isLabelWithinBay = estimateLabelWidth(label, LABEL_SIZE) < pitch - 2 * postWidth;
  if (!hasDimensions || !isLabelWithinBay) return frame;
  const labels = centers.slice(1).map((center) => {
    const bayCenter = createRotation(transform(center - pitch / 2, railHeight / 2), angleDeg);
    const baseline = bayCenter(0, (-LABEL_SIZE * DIGIT_HEIGHT_EM) / 2);
    return createLabel(label, baseline, { size: LABEL_SIZE, paint: 'dimension', angleDeg });
  });
  return [...frame, ...labels];
}

/** The posts and rails of a split run, over a tape with a pointer at each post's center. */
export function buildSplitElevation(split: RunSplit, options: SplitElevationOptions): Drawing {
  const { width, format, angleDeg, hasDimensions } = options;
  const height = getElevationHeight(angleDeg === 0 ? 'flat' : 'rake', width, 'full');
  const marksMm = split.postMarksMm;
  // Both end posts are half a post inside the run.
  const lengthMm = Math.min(...marksMm) + Math.max(...marksMm);
  const fit = fitSplit(lengthMm, angleDeg, width, height);
  const { scale } = fit;
  const bottomEdge = createRotation(fit.origin, angleDeg);
  const topEdge = createRotation(createShear(fit.origin, angleDeg)(0, fit.railHeight), angleDeg);

  const tapeOrigin = bottomEdge(0, -POST_OVERHANG - TAPE_GAP);
  const tape = drawTape(createRotation(tapeOrigin, angleDeg), {
    lengthMm,
    marksMm,
    units: format.units,
    scale,
    angleDeg,
    side: 'below',
    textSize: NUMBER_SIZE,
  });
  const dimensionOrigin = topEdge(0, POST_OVERHANG + getDimensionOffset(LABEL_SIZE));
  const dimension = drawDimension(createRotation(dimensionOrigin, angleDeg), {
    label: `${formatTapeLength(lengthMm, format)} overall`,
    length: lengthMm * scale,
    textSize: LABEL_SIZE,
    angleDeg,
  });

  const shapes = [...drawBays(split, fit, options), ...tape, ...(hasDimensions ? dimension : [])];
  return { width, height, shapes };
}
