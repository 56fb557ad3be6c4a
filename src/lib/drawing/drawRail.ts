import { createFill } from './createShapes';
import { drawBalusters, getVisibleWidth } from './drawBalusters';
import { drawRailAnnotations } from './drawRailAnnotations';
import { drawStair, type Stair } from './drawStair';
import type { Canvas, RailModel } from './elevationTypes';
import { fitRail, type RailFit } from './fitRail';
import { createShear, type Transform } from './geometry';
import { traceBox, tracePost } from './paths';
import { getRakeStair, getTreadY, traceStairTriangles } from './rakeStair';
import type { Shape } from './shapes';
import { traceSilhouette } from './silhouette';

function traceFailingOpenings(model: RailModel, fit: RailFit, transform: Transform): string[] {
  return model.failingOpeningIndexes.map((index) =>
    traceBox(transform, {
      left: (model.centersMm[index - 1] ?? 0) * fit.scale,
      right: (model.centersMm[index] ?? model.runMm) * fit.scale,
      bottom: fit.railThickness,
      top: fit.railHeight - fit.railThickness,
    }),
  );
}

function traceFrame(run: number, fit: RailFit, transform: Transform, stair: Stair | null) {
  const { postWidth, postOverhang, railHeight, railThickness } = fit;
  // Rails run into the posts, so that no seam shows between them.
  const overlap = 0.5;
  const rails = [0, railHeight - railThickness].map((bottom) =>
    traceBox(transform, {
      left: -overlap,
      right: run + overlap,
      bottom,
      top: bottom + railThickness,
    }),
  );
  const posts = [0, run].map((faceX) => {
    const [x, topY] = transform(faceX, railHeight + postOverhang);
    const left = faceX === 0 ? x - postWidth : x;
    const bottomY = stair ? getTreadY(stair, left) + 1 : fit.origin[1] + postOverhang;
    return tracePost([left, topY], [left + postWidth, bottomY]);
  });
  return [...rails, ...posts];
}

function drawRailBalusters(model: RailModel, fit: RailFit, transform: Transform, canvas: Canvas) {
  const { baluster, centersMm } = model;
  const pitch = (model.runMm * fit.scale) / (centersMm.length + 1);
  const getWidth = (markIndex: number) =>
    getVisibleWidth(baluster.widthMm * fit.scale, pitch, markIndex === canvas.currentIndex);
  const inset = fit.railThickness * 0.4;
  const height = fit.railHeight - 2 * inset;
  const balusters = centersMm.map((centerMm, markIndex) => ({
    markIndex,
    path: traceSilhouette(baluster, getWidth(markIndex), (offset, ratio) =>
      transform(centerMm * fit.scale + offset, inset + ratio * height),
    ),
  }));
  return drawBalusters(balusters, canvas.currentIndex);
}

export function drawRail(model: RailModel, canvas: Canvas): Shape[] {
  const fit = fitRail(model, canvas);
  const transform = createShear(fit.origin, model.angleDeg);
  const run = model.runMm * fit.scale;
  const stair = getRakeStair(model, fit, transform);
  const tints = traceFailingOpenings(model, fit, transform);
  if (stair && model.stair?.isTriangleFailing)
    tints.push(traceStairTriangles(stair, run, transform));

  const balusters = drawRailBalusters(model, fit, transform, canvas);
  const frame = createFill('frame', traceFrame(run, fit, transform, stair));
  const isFaceMounted = model.baluster.profile === 'flat';
  return [
    ...createFill('failingOpening', tints),
    ...(stair ? drawStair(stair) : []),
    ...(isFaceMounted ? [...frame, ...balusters] : [...balusters, ...frame]),
    ...(canvas.annotations ? drawRailAnnotations(model, fit, canvas.annotations) : []),
  ];
}
