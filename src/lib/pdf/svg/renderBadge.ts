import type { SectionStatus } from '../../jobs/types';
import { renderAt, renderElement, renderPanel } from './elements';
import { COLORS } from './printColors';

export const BADGE_WIDTH = 58;
export const BADGE_HEIGHT = 20;

/** Within a circle of radius 5.5 around the origin. */
const ICON_PATHS = {
  pass: 'M-2.6 0.2L-0.8 2L2.6 -1.9',
  fail: 'M-2.1 -2.1L2.1 2.1M2.1 -2.1L-2.1 2.1',
  invalid: 'M0 -2.8V0.5M0 2.7V2.8',
} satisfies Record<SectionStatus, string>;

/** FAIL is light on dark and the others dark on light, so they differ in black and white too. */
const BADGES = {
  pass: { word: 'PASS', color: COLORS.pass, fill: COLORS.passTint },
  fail: { word: 'FAIL', color: COLORS.paper, fill: COLORS.fail },
  invalid: { word: 'CHECK', color: COLORS.ink, fill: COLORS.accent },
} satisfies Record<SectionStatus, object>;

export function renderStatusIcon(status: SectionStatus, color: string, glyphColor: string): string {
  const glyph = renderElement('path', {
    d: ICON_PATHS[status],
    fill: 'none',
    stroke: glyphColor,
    'stroke-width': 1.4,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
  return renderElement('circle', { r: 5.5, fill: color }) + glyph;
}

export function renderBadge(status: SectionStatus): string {
  const { word, color, fill } = BADGES[status];
  const wordAttributes = {
    x: 36.5,
    y: 13.5,
    class: 'display',
    fill: color,
    'font-size': 9.5,
    'text-anchor': 'middle',
  };
  return (
    renderPanel(BADGE_WIDTH, BADGE_HEIGHT, { fill, radius: 6 }) +
    renderAt(12, BADGE_HEIGHT / 2, renderStatusIcon(status, color, fill)) +
    renderElement('text', wordAttributes, word)
  );
}
