import type { Page } from '@playwright/test';

/** Describes each text that leaves its sheet's margins or overlaps another, and each empty sheet. */
export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.$$eval('.page > svg', (sheets) =>
    sheets.flatMap((sheet, sheetIndex) => {
      const sheetBox = sheet.getBoundingClientRect();
      const margin = sheetBox.width * 0.06;
      const [, body, footer] = sheet.children;
      const defects = [];
      if (!body.textContent?.trim()) defects.push('the body is empty');
      if (body.getBoundingClientRect().bottom > footer.getBoundingClientRect().top) {
        defects.push('the body overlaps the footer');
      }

      // The bounding box of rotated text is much larger than the text.
      const texts = [...sheet.querySelectorAll('text:not([transform])')].map((element) => {
        const { left, right, top, height } = element.getBoundingClientRect();
        // Line boxes of fallback fonts overlap where the glyphs do not.
        return {
          text: element.textContent,
          left,
          right,
          top: top + height * 0.3,
          bottom: top + height * 0.7,
        };
      });
      texts.forEach((box, index) => {
        if (box.right === box.left) return;
        if (
          box.left < sheetBox.left + margin ||
          box.right > sheetBox.right - margin ||
          box.bottom > sheetBox.bottom
        ) {
          defects.push(`"${box.text}" is outside the margins`);
        }
        const overlapped = texts
          .slice(index + 1)
          .find(
            (other) =>
              other.left < box.right &&
              other.right > box.left &&
              other.top < box.bottom &&
              other.bottom > box.top,
          );
        if (overlapped) defects.push(`"${box.text}" overlaps "${overlapped.text}"`);
      });
      return defects.map((defect) => `Page ${sheetIndex + 1}: ${defect}`);
    }),
  );
}
