import { renderElement } from './svg/elements';
import { escapeMarkup } from './svg/escapeMarkup';
import { COLORS } from './svg/printColors';
import type { FontFace } from './types';

interface HtmlDocument {
  title: string;
  css: string;
  /** SVG that the sheets refer to by id. */
  definitions: string;
  body: string;
  fontFaces: FontFace[];
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";
const FALLBACK_FONTS = 'Helvetica,Roboto,Arial,sans-serif';

const BASE_CSS = `
html,body{margin:0}
svg{display:block;width:100%;height:auto;fill:${COLORS.ink};font-family:Barlow,${FALLBACK_FONTS}}
text{white-space:pre;word-spacing:.05em;font-variant-ligatures:none;text-rendering:geometricPrecision}
.bold{font-weight:600}
.display{font-family:'Barlow Semi Condensed',${FALLBACK_FONTS};font-weight:600}
.definitions{position:absolute;width:0;height:0}`;

/** Without `swap`, a page printed before the font is decoded would have invisible text. */
function renderFontFace({ family, weight, base64 }: FontFace): string {
  return `@font-face{font-family:'${family}';font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${base64})}`;
}

/** The result scales with the width of its container, and its text with it. */
export function renderScalableSvg(width: number, height: number, content: string): string {
  return renderElement('svg', { viewBox: `0 0 ${width} ${height}` }, content);
}

export function renderDocument({ title, css, definitions, body, fontFaces }: HtmlDocument): string {
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    '<meta name="format-detection" content="telephone=no, address=no, email=no, date=no">',
    `<title>${escapeMarkup(title)}</title>`,
    `<style>${fontFaces.map(renderFontFace).join('')}${BASE_CSS}${css}</style></head><body>`,
    `<svg class="definitions" aria-hidden="true"><defs>${definitions}</defs></svg>`,
    body,
    '</body></html>',
  ].join('');
}
