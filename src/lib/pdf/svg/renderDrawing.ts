import type { Drawing, Palette, Shape } from '../../drawing/shapes';
import { renderElement } from './elements';
import { escapeMarkup } from './escapeMarkup';

function renderShape(shape: Shape, palette: Palette): string {
  const color = palette[shape.paint];
  switch (shape.kind) {
    case 'fill':
      return renderElement('path', { d: shape.path, fill: color });
    case 'stroke':
      return renderElement('path', {
        d: shape.path,
        fill: 'none',
        stroke: color,
        'stroke-width': shape.width,
      });
    case 'text': {
      const { x, y, rotationDeg } = shape;
      const attributes = {
        x,
        y,
        class: 'display',
        fill: color,
        'font-size': shape.size,
        'text-anchor': 'middle',
        transform: rotationDeg === 0 ? undefined : `rotate(${rotationDeg} ${x} ${y})`,
      };
      return renderElement('text', attributes, escapeMarkup(shape.text));
    }
  }
}

export function renderDrawing(drawing: Drawing, palette: Palette, label: string): string {
  const shapes = drawing.shapes.map((shape) => renderShape(shape, palette));
  return renderElement('g', { role: 'img', 'aria-label': label }, shapes.join(''));
}
