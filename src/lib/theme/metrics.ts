export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { tile: 10, field: 14, card: 16, result: 20, sheet: 28, round: 999 } as const;

/** Vertical distance between the blocks of a screen. */
export const BLOCK_GAP = 10;

/** The line that holds a field's value, so that text and keypad fields side by side line up. */
export const FIELD_VALUE_HEIGHT = 33;

/** On a tablet, content is one centered column of this width. */
export const MAX_CONTENT_WIDTH = 600;
