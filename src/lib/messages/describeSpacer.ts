import { measureRailOpenings, measureTreadOpenings } from '../layout/openings';
import type { RailResult, TreadResult, ValidSectionResult } from '../layout/results';
import { toAlongRail, toHorizontal } from '../layout/slope';
import { formatExactLength } from '../length/formatLength';
import { roundToStep } from '../length/roundToStep';
import { isBelow } from '../length/tolerance';
import { getTapeStepMm, type LengthFormat } from '../length/units';
import { formatOpening, roundOpening } from './formatOpening';

/** The horizontal openings left by stepping along with a block cut to a displayed gap. */
interface SpacerSimulation {
  blockMm: number;
  openingsMm: number[];
}

/** Warns when the rounding of a spacer block would bring a passing layout to the limit. */
export function describeSpacer(result: ValidSectionResult, format: LengthFormat): string | null {
  const { status, maxOpeningMm } = result.layout;
  if (status === 'fail' || result.balusterCount === 0) return null;

  const simulations =
    result.kind === 'treads'
      ? [simulateTreadSpacer(result, format)]
      : simulateRailSpacers(result, format);
  for (const { blockMm, openingsMm } of simulations) {
    const widestMm = Math.max(...openingsMm);
    if (isBelow(widestMm, maxOpeningMm)) continue;
    const block = formatExactLength(blockMm, format.units);
    const opening = formatOpening(widestMm, maxOpeningMm, format);
    const location =
      widestMm === openingsMm[openingsMm.length - 1] ? 'at the end' : 'between balusters';
    return `Use the marks: a ${block} block leaves ${opening} ${location}`;
  }
  return null;
}

/** A rake displays two gaps, so a block may be cut to the level one or to the one along the rail. */
function simulateRailSpacers(
  { inputs, layout }: RailResult,
  format: LengthFormat,
): SpacerSimulation[] {
  const { angleDeg, clearGapMm } = layout;
  const widthMm = toAlongRail(layout.balusterWidthMm, angleDeg);
  const simulateBlock = (blockMm: number, gapMm: number) => {
    const firstGapMm = inputs.fixedOnCenterMm === null ? gapMm : layout.endGapMm;
    const centersMm = layout.centerMarksMm.map(
      (_, index) => firstGapMm + widthMm / 2 + index * (gapMm + widthMm),
    );
    return { blockMm, openingsMm: measureRailOpenings(layout, centersMm) };
  };

  const levelBlockMm = roundOpening(
    toHorizontal(clearGapMm, angleDeg),
    layout.maxOpeningMm,
    format,
  );
  const levelSimulation = simulateBlock(levelBlockMm, toAlongRail(levelBlockMm, angleDeg));
  if (inputs.kind === 'flat') return [levelSimulation];
  const slopedBlockMm = roundToStep(clearGapMm, getTapeStepMm(format));
  return [levelSimulation, simulateBlock(slopedBlockMm, slopedBlockMm)];
}

function simulateTreadSpacer({ layout }: TreadResult, format: LengthFormat): SpacerSimulation {
  const blockMm = roundOpening(layout.clearGapMm, layout.maxOpeningMm, format);
  const centersMm = layout.centerMarksMm.map(
    (_, index) => index * (blockMm + layout.balusterWidthMm),
  );
  return { blockMm, openingsMm: measureTreadOpenings(layout, centersMm) };
}
