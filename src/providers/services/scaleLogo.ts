import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_LOGO_SIZE_PX = 512;

interface ScaledLogo {
  pngBase64: string;
  /** A temporary file with the same image, for the caller to delete. */
  uri: string;
}

/** Resolves to a PNG of at most `MAX_LOGO_SIZE_PX` a side. Never scales up. */
export async function scaleLogo(sourceUri: string): Promise<ScaledLogo> {
  // The decoded size accounts for EXIF rotation; the picker's reported size may not.
  const source = await ImageManipulator.manipulate(sourceUri).renderAsync();
  const scale = Math.min(1, MAX_LOGO_SIZE_PX / Math.max(source.width, source.height));
  const scaled = await ImageManipulator.manipulate(sourceUri)
    .resize({
      width: Math.max(1, Math.round(source.width * scale)),
      height: Math.max(1, Math.round(source.height * scale)),
    })
    .renderAsync();
  source.release();

  const { base64, uri } = await scaled.saveAsync({ format: SaveFormat.PNG, base64: true });
  scaled.release();
  if (!base64) throw new Error(`saveAsync returned no base64 data for ${sourceUri}`);
  return { pngBase64: base64, uri };
}
