import { renderElement } from './svg/elements';

export interface Logo {
  width: number;
  height: number;
  /** Goes once in the document, so that the image is not repeated for each page. */
  definition: string;
  /** Draws the logo at the origin. */
  svg: string;
}

const MAX_WIDTH = 110;
const MAX_HEIGHT = 38;
const LOGO_ID = 'logo';
/** 32 base64 characters hold the signature and the header chunk up to the height. */
const PNG_HEADER = /^data:image\/png;base64,(iVBORw0KGgo[A-Za-z0-9+/]{21})/;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function readPngAspectRatio(dataUri: string): number | null {
  const base64 = PNG_HEADER.exec(dataUri)?.[1];
  if (base64 === undefined) return null;
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const header = new DataView(bytes.buffer);
  const width = header.getUint32(PNG_WIDTH_OFFSET);
  const height = header.getUint32(PNG_HEIGHT_OFFSET);
  return width > 0 && height > 0 ? width / height : null;
}

/** An image whose size cannot be read is fitted, undistorted, into a square. */
export function createLogo(dataUri: string): Logo {
  const aspectRatio = readPngAspectRatio(dataUri) ?? 1;
  const width = Math.min(MAX_HEIGHT * aspectRatio, MAX_WIDTH);
  const height = width / aspectRatio;
  return {
    width,
    height,
    definition: renderElement('image', { id: LOGO_ID, width, height, href: dataUri }),
    svg: renderElement('use', { href: `#${LOGO_ID}` }),
  };
}
