import type { Material } from '../catalog/types';
import type { Palette } from '../drawing/shapes';

export interface ThemeColors {
  background: string;
  surface: string;
  /** Tracks, the search field and the keypad. */
  sunken: string;
  /** A selected segment or a key on `sunken`. */
  raised: string;
  /** Behind an icon in a row. */
  tile: string;
  border: string;
  /** Of a secondary button, whose fill equals that of a card behind it. */
  buttonBorder: string;
  sheet: string;
  scrim: string;
  shadow: string;
  text: string;
  mutedText: string;
  placeholder: string;
  accent: string;
  onAccent: string;
  /** Behind field text that the next key replaces. */
  selection: string;
  fractionKey: string;
  eighthKey: string;
  functionKey: string;
  switchTrack: string;
  switchThumb: string;
  currentMark: string;

  card: string;
  cardBorder: string;
  cardControl: string;
  cardText: string;
  cardMutedText: string;
  cardAccent: string;

  pass: string;
  onPass: string;
  fail: string;
  onFail: string;
  passTint: string;
  passText: string;
  failTint: string;
  failText: string;
  warningTint: string;
  warningText: string;
}

export type ColorRole = keyof ThemeColors;

/** The background of a drawing: the result card, or the screen and its surfaces. */
export type DrawingBackground = 'card' | 'surface';

export interface DrawingColors {
  palette: Palette;
  materials: Record<Material, string>;
}

export interface Theme {
  colors: ThemeColors;
  drawing: Record<DrawingBackground, DrawingColors>;
  borderWidth: number;
  /** Outline of filled controls, which only the high-contrast theme has. */
  outlineWidth: number;
  typeScale: number;
  minTouchSize: number;
  /** Colour scheme of the status bar icons. */
  barContentStyle: 'light' | 'dark';
  keyboardAppearance: 'light' | 'dark';
}
