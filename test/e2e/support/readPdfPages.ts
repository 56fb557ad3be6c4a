import { extractText } from 'unpdf';

/** Resolves to the selectable text of each page. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}
