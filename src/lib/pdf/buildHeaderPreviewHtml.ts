import { layoutHeader } from './layoutHeader';
import { renderDocument, renderScalableSvg } from './renderDocument';
import { renderAt } from './svg/elements';
import { COLORS } from './svg/printColors';
import type { FontFace, PacketBranding } from './types';

/** About the width of the branded side of a page's header, so that lines wrap as in print. */
const CONTENT_WIDTH = 340;
const PADDING = 16;

const CSS = `
html{height:100%;background:${COLORS.paper}}
body{height:100%;overflow:hidden}
body>svg:last-child{height:100%}`;

/** Shows the branded side of the header, centered and scaled to fit a view of any size. */
export function buildHeaderPreviewHtml(
  branding: PacketBranding,
  fontFaces: FontFace[] = [],
): string {
  const header = layoutHeader(branding, null, CONTENT_WIDTH);
  const body = renderScalableSvg(
    CONTENT_WIDTH + 2 * PADDING,
    Math.ceil(header.height) + 2 * PADDING,
    renderAt(PADDING, PADDING, header.svg),
  );
  return renderDocument({
    title: 'PDF header',
    css: CSS,
    definitions: header.definitions,
    body,
    fontFaces,
  });
}
