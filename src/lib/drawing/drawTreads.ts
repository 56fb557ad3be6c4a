import { createFill } from './createShapes';
import { drawBalusters, getVisibleWidth, type TracedBaluster } from './drawBalusters';
import { drawStair, type Stair } from './drawStair';
import { drawTreadAnnotations } from './drawTreadAnnotations';
import type { Canvas, TreadModel } from './elevationTypes';
import { fitTreads, type TreadFit } from './fitTreads';
import { createShear, type Point } from './geometry';
import { traceBox, tracePolygon, tracePost } from './paths';
import type { Shape } from './shapes';
import { traceSilhouette } from './silhouette';

function traceBalusters(
  model: TreadModel,
  fit: TreadFit,
  stair: Stair,
  currentIndex: number | null,
): TracedBaluster[] {
  const nosingLine = createShear(fit.origin, model.angleDeg);
  const pitch = stair.tread / model.centersMm.length;
  const trueWidth = model.baluster.widthMm * fit.scale;
  const treadIndexes = Array.from({ length: fit.visibleTreadCount }, (_, index) => index);
  return treadIndexes.flatMap((treadIndex) =>
    model.centersMm.map((centerMm, markIndex) => {
      const centerX = treadIndex * stair.tread + centerMm * fit.scale;
      const footY = fit.origin[1] - treadIndex * stair.rise;
      const getPoint = (offset: number, ratio: number): Point => {
        const [x, topY] = nosingLine(centerX + offset, fit.railHeight - fit.railThickness / 2);
        return [x, footY + (topY - footY) * ratio];
      };
      const width = getVisibleWidth(trueWidth, pitch, markIndex === currentIndex);
      return { markIndex, path: traceSilhouette(model.baluster, width, getPoint) };
    }),
  );
}

/** `run` is horizontal, from the first nosing to the upper end of the handrail. */
function traceFrame(model: TreadModel, fit: TreadFit, stair: Stair, run: number): string[] {
  const { postWidth, railHeight } = fit;
  const nosingLine = createShear(fit.origin, model.angleDeg);
  const startX = -postWidth / 3;
  const traceNewel = (left: number, faceX: number, bottomY: number) => {
    const topY = nosingLine(faceX, railHeight + fit.postOverhang)[1];
    const x = fit.origin[0] + left;
    return tracePost([x, topY], [x + postWidth, bottomY]);
  };
  const handrail = {
    left: startX - 1,
    right: run,
    bottom: railHeight - fit.railThickness,
    top: railHeight,
  };
  const paths = [
    traceBox(nosingLine, handrail),
    traceNewel(startX - postWidth, startX, stair.floorY),
  ];
  if (fit.visibleTreadCount < model.treadCount) return paths;
  return [...paths, traceNewel(run - 1, run, fit.origin[1] - model.treadCount * stair.rise + 1)];
}

function traceOpenings(model: TreadModel, fit: TreadFit, stair: Stair, run: number): string {
  const nosingLine = createShear(fit.origin, model.angleDeg);
  const top = fit.railHeight - fit.railThickness;
  const profile: Point[] = [];
  for (let index = 0; index < fit.visibleTreadCount; index += 1) {
    const x = fit.origin[0] + index * stair.tread + stair.nosing;
    const y = fit.origin[1] - index * stair.rise;
    profile.unshift([Math.min(x + stair.tread, fit.origin[0] + run), y], [x, y]);
  }
  return tracePolygon([nosingLine(stair.nosing, top), nosingLine(run, top), ...profile]);
}

export function drawTreads(model: TreadModel, canvas: Canvas): Shape[] {
  const fit = fitTreads(model, canvas);
  const tread = model.treadMm * fit.scale;
  const nosing = Math.min(model.nosingMm * fit.scale, tread / 4);
  const run = fit.visibleTreadCount * tread + nosing;
  const stair: Stair = {
    origin: fit.origin,
    rise: model.riseMm * fit.scale,
    tread,
    nosing,
    treadCount: fit.visibleTreadCount + 1,
    endX: fit.origin[0] + (fit.visibleTreadCount + 0.5) * tread,
    floorY: fit.origin[1] + fit.baseHeight,
    stringerDepth: Infinity,
  };
  return [
    ...createFill('failingOpening', model.isFailing ? [traceOpenings(model, fit, stair, run)] : []),
    ...drawStair(stair),
    ...drawBalusters(traceBalusters(model, fit, stair, canvas.currentIndex), canvas.currentIndex),
    ...createFill('frame', traceFrame(model, fit, stair, run)),
    ...(canvas.annotations ? drawTreadAnnotations(model, fit, run, canvas.annotations) : []),
  ];
}
