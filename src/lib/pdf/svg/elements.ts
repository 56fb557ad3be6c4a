import { formatCoordinate } from '../../drawing/geometry';
import { escapeMarkup } from './escapeMarkup';
import { COLORS } from './printColors';

type Attributes = Record<string, string | number | undefined>;

/** Escapes attribute values. `content` is markup, so the caller escapes any text in it. */
export function renderElement(name: string, attributes: Attributes, content = ''): string {
  let markup = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value === undefined) continue;
    markup += ` ${key}="${typeof value === 'number' ? formatCoordinate(value) : escapeMarkup(value)}"`;
  }
  return `${markup}>${content}</${name}>`;
}

export function renderAt(x: number, y: number, content: string): string {
  if (content === '' || (x === 0 && y === 0)) return content;
  return `<g transform="translate(${formatCoordinate(x)} ${formatCoordinate(y)})">${content}</g>`;
}

export function renderPanel(
  width: number,
  height: number,
  style: { fill: string; stroke?: string; strokeWidth?: number; radius?: number },
): string {
  const { fill, stroke, strokeWidth, radius = 8 } = style;
  return renderElement('rect', {
    width,
    height,
    rx: radius,
    fill,
    stroke,
    'stroke-width': strokeWidth,
  });
}

export function renderRule(
  y: number,
  width: number,
  color: string = COLORS.border,
  thickness = 0.6,
): string {
  return renderElement('rect', { y: y - thickness / 2, width, height: thickness, fill: color });
}
