/** A colour role. The screen resolves it from the theme and the PDF from its print palette. */
export type Paint =
  | 'frame'
  | 'step'
  | 'baluster'
  | 'markedBaluster'
  | 'pendingBaluster'
  | 'currentMark'
  | 'failingOpening'
  | 'dimension'
  | 'tape'
  | 'tapeInk'
  | 'pointer';

export type Palette = Record<Paint, string>;

export type Shape =
  | { kind: 'fill'; path: string; paint: Paint }
  | { kind: 'stroke'; path: string; paint: Paint; width: number }
  /** Centered on x, with the baseline at y, rotated clockwise around that point. */
  | {
      kind: 'text';
      text: string;
      x: number;
      y: number;
      size: number;
      rotationDeg: number;
      paint: Paint;
    };

/** Coordinates are points from the top left corner. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}
